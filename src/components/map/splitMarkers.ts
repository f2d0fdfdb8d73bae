import {metresBetween} from '@stridekin/core/track/geo';
import type {Split} from '@stridekin/core/track/splits';
import type {MapMarker} from '../../device/views';

const MOST_MARKERS = 12;
const CLOSEST_M = 100;
const SPACINGS = [1, 2, 5, 10, 25, 50, 100];

/** A marker where each split ends, or every few splits on a long route. */
export function splitMarkers(splits: Split[]): MapMarker[] {
  const spacing =
    SPACINGS.find(each => splits.length / each <= MOST_MARKERS) ?? Infinity;
  const markers = splits
    .filter(({index}) => index % spacing === 0)
    .flatMap(({index, end}): MapMarker | [] =>
      end ? {...end, kind: 'split', label: String(index)} : [],
    );
  // On laps of a track, later splits would cover the first.
  return markers.filter((marker, at) =>
    markers
      .slice(0, at)
      .every(other => metresBetween(marker, other) > CLOSEST_M),
  );
}
