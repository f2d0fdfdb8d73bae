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
  if (position) {
    const isStale = signal === 'lost' || signal === 'weak';
    markers.push({...position, kind: isStale ? 'stalePosition' : 'position'});
  }
  return markers;
}
