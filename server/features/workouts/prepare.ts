import {workoutFrom, type Arrival} from '@stridekin/core/workout/arrival';
import {deflateRoute, type PackedWorkout} from './routeStorage';

export type PreparedWorkout = PackedWorkout &
  Pick<Arrival, 'byHand' | 'statedType'>;

/** Does the work per point, which needs neither the database nor its lock. */
export function prepareWorkout(arrival: Arrival): PreparedWorkout {
  const {workout, route} = workoutFrom(arrival);
  const {byHand, statedType} = arrival;
  return {workout, deflatedRoute: deflateRoute(route), byHand, statedType};
}
