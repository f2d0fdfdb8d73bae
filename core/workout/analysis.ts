import type {User} from '../api/account';
import {maxHeartRate, secondsInZones} from '../track/heartRateZones';
import {evenSplits, routeSplits, type Split} from '../track/splits';
import type {Units} from '../units';
import {fittedRoute, type RoutedWorkout} from './routed';

export function splitsOf(routed: RoutedWorkout, units: Units): Split[] {
  const {distanceM, movingS} = routed.workout;
  if (!distanceM) {
    return [];
  }
  return routed.route.length > 0
    ? routeSplits(fittedRoute(routed), units)
    : evenSplits({distanceM, movingS}, units);
}

/** Worked out at each read, so correcting the maximum corrects every workout. */
export function zonesOf(
  {workout, route}: RoutedWorkout,
  {maxHr, birthYear}: Pick<User, 'maxHr' | 'birthYear'>,
) {
  const age = birthYear && new Date(workout.date).getUTCFullYear() - birthYear;
  const maximum = maxHeartRate({maxHr, age});
  return {maximum, seconds: secondsInZones(route, maximum.bpm)};
}
