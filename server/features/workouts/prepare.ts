import type {Workout} from '@stridekin/core/api/workouts';
import {workoutFrom, type Arrival} from '@stridekin/core/workout/arrival';
import {deflateRoute} from './routeStorage';

/** Plain data, so that it can come from a worker thread. */
export interface PreparedWorkout extends Pick<
  Arrival,
  'byHand' | 'statedType'
> {
  workout: Workout;
  deflatedRoute: Uint8Array | null;
}

/** Does the work per point, which needs neither the database nor its lock. */
export function prepareWorkout(arrival: Arrival): PreparedWorkout {
  const {workout, route} = workoutFrom(arrival);
  const {byHand, statedType} = arrival;
  return {workout, deflatedRoute: deflateRoute(route), byHand, statedType};
}
