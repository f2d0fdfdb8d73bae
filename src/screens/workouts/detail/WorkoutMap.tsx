import {routeLines} from '@stridekin/core/track/lines';
import type {Split} from '@stridekin/core/track/splits';
import type {Route} from '@stridekin/core/track/types';
import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {MapCard} from '../../../components/map/MapCard';
import {splitMarkers} from '../../../components/map/splitMarkers';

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
        // The last split ends at the finish.
        ...splitMarkers(splits.slice(0, -1)),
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
