import type {Units} from '@stridekin/core/units';
import {splitMarkers} from '../../../components/map/splitMarkers';
import type {MapMarker} from '../../../device/views';
import type {LiveRecording} from '../../../tasks/recording/types';

export function liveMarkers(
  recording: LiveRecording,
  units: Units,
): MapMarker[] {
  const {lines, splits, position, signal} = recording;
  const markers = splitMarkers(splits[units]);
  const start = lines[0]?.[0];
  if (start) {
    markers.push({...start, kind: 'start'});
  }
  const lastKnown = position ?? lines.at(-1)?.at(-1);
  if (lastKnown) {
    const isStale = !position || signal === 'lost' || signal === 'weak';
    markers.push({...lastKnown, kind: isStale ? 'stalePosition' : 'position'});
  }
  return markers;
}
