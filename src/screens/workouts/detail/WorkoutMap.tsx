import {routeLines} from '@stridekin/core/track/lines';
import type {Split} from '@stridekin/core/track/splits';
import type {Route} from '@stridekin/core/track/types';
import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {MapCard} from '../../../components/map/MapCard';
import type {MapMarker} from '../../../device/views';

const MOST_SPLIT_MARKERS = 12;
const MARKER_SPACINGS = [1, 2, 5, 10, 25, 50, 100];

function splitMarkers(splits: Split[]): MapMarker[] {
  const spacing =
    MARKER_SPACINGS.find(each => splits.length / each <= MOST_SPLIT_MARKERS) ??
    Infinity;
  // The last split ends at the finish, which has a marker of its own.
  return splits
    .slice(0, -1)
    .filter(({index}) => index % spacing === 0)
    .flatMap(({index, end}) =>
      end ? {...end, kind: 'split', label: String(index)} : [],
    );
}

/** Draws nothing for a workout without positions. */
export function WorkoutMap({
  route,
  splits = [],
}: {
  route: Route;
  splits?: Split[];
}) {
  const lines = useMemo(() => routeLines(route), [route]);
  const places = lines.flat();
  const start = places[0];
  const finish = places[places.length - 1];
  if (!start || !finish) {
    return null;
  }
  return (
    <MapCard
      label="Map of the route"
      lines={lines}
      markers={[
        ...splitMarkers(splits),
        {...finish, kind: 'finish'},
        {...start, kind: 'start'},
      ]}
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({
  map: {height: 210},
});
