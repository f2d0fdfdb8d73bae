// Everything that visits each point of a route. `RouteWork` picks the thread.
import {isDeepStrictEqual} from 'node:util';
import type {User} from '@stridekin/core/api/account';
import type {WorkoutEdit, WorkoutUpload} from '@stridekin/core/api/workouts';
import {splitsOf, zonesOf} from '@stridekin/core/workout/analysis';
import {applyEdit, editRefusal} from '@stridekin/core/workout/edit';
import {mergeWorkouts} from '@stridekin/core/workout/merge';
import {
  fittedRoute,
  revise,
  type RoutedWorkout,
} from '@stridekin/core/workout/routed';
import {badRequest} from '../../http/errors';
import type {Caller} from '../auth/accessTokens';
import {toGpx} from '../imports/toGpx';
import {prepareWorkout} from './prepare';
import {deflateRoute, inflateRoute, type PackedWorkout} from './routeStorage';
import {arrivalOf} from './upload';

function unpack({workout, deflatedRoute}: PackedWorkout): RoutedWorkout {
  return {workout, route: deflatedRoute ? inflateRoute(deflatedRoute) : []};
}

/** Packs the route only if it has changed. */
function packChange(
  before: RoutedWorkout,
  {workout, route}: RoutedWorkout,
): PackedWorkout {
  const isSame = workout.routeId === before.workout.routeId;
  return {workout, deflatedRoute: isSame ? null : deflateRoute(route)};
}

export function prepareUpload(upload: WorkoutUpload, caller: Caller) {
  return prepareWorkout(arrivalOf(upload, caller));
}

/** Null when the newcomer adds nothing. */
export function mergePacked(
  stored: PackedWorkout,
  newcomer: PackedWorkout,
  longestRecorded: {durationS: number},
): PackedWorkout | null {
  const before = unpack(stored);
  const merged = mergeWorkouts(before, unpack(newcomer), longestRecorded);
  // A stored route is rounded, so what is read off it again may differ a little.
  const isSame = isDeepStrictEqual(merged.workout, revise(before, {}).workout);
  return isSame ? null : packChange(before, merged);
}

export function editPacked(stored: PackedWorkout, edit: WorkoutEdit) {
  const before = unpack(stored);
  const refusal = editRefusal(before, edit);
  if (refusal) {
    throw badRequest(refusal);
  }
  return packChange(before, applyEdit(before, edit));
}

export function analysePacked(stored: PackedWorkout, user: User) {
  const routed = unpack(stored);
  return {
    splits: splitsOf(routed, user.units),
    hrZonesS: zonesOf(routed, user).seconds,
  };
}

export function packedToGpx(stored: PackedWorkout): Uint8Array {
  return Buffer.from(toGpx(stored.workout, fittedRoute(unpack(stored))));
}
