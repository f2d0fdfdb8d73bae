import type {Split} from '@stridekin/core/track/splits';
import type {MapMarker} from '../../device/views';

const MOST_MARKERS = 12;
const SPACINGS = [1, 2, 5, 10, 25, 50, 100];

/** A marker where each split ends, or every few splits on a long route. */
export function splitMarkers(splits: Split[]): MapMarker[] {
  const spacing =
    SPACINGS.find(each => splits.length / each <= MOST_MARKERS) ?? Infinity;
  return splits
    .filter(({index}) => index % spacing === 0)
    .flatMap(({index, end}) =>
      end ? {...end, kind: 'split', label: String(index)} : [],
    );
}
