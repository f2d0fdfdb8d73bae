import {isDeepStrictEqual} from 'node:util';
import type {ResponseOf} from '@stridekin/core/api/endpoint';
import type {uploadWorkout} from '@stridekin/core/api/workouts';
import {findMatch, type Match} from '@stridekin/core/workout/duplicates';
import {mergeWorkouts} from '@stridekin/core/workout/merge';
import {haveSameRoute, revise} from '@stridekin/core/workout/routed';
import type {Database} from '../../db/database';
import type {PreparedWorkout} from './prepare';
import {findWorkout, withRoute} from './queries';
import {
  longestRecordingOf,
  recordingsLike,
  rememberRecording,
} from './recordings';
import {inflateRoute} from './routeStorage';
import {insertWorkout, updateWorkout, withWorkoutsLocked} from './rows';

export type Stored = ResponseOf<typeof uploadWorkout>;

async function joinMatch(
  db: Database,
  {workoutId, isRepeat}: Match,
  {workout, deflatedRoute}: PreparedWorkout,
): Promise<Stored['outcome']> {
  const stored =
    workoutId && (await findWorkout(db, workout.userId, workoutId));
  if (!stored) {
    return 'deleted';
  }
  if (isRepeat) {
    return 'duplicate';
  }
  // Unpacking a long route holds up other requests, so a copy is left packed.
  const needsRoutes = !haveSameRoute(stored, workout);
  const before = needsRoutes
    ? await withRoute(db, stored)
    : {workout: stored, route: []};
  const route = needsRoutes && deflatedRoute ? inflateRoute(deflatedRoute) : [];
  const longest = await longestRecordingOf(db, stored.id);
  const merged = mergeWorkouts(before, {workout, route}, longest);
  // A stored route is rounded, so what is read off it again may differ a little.
  if (isDeepStrictEqual(merged.workout, revise(before, {}).workout)) {
    return 'duplicate';
  }
  await updateWorkout(db, stored, merged);
  return 'merged';
}

/**
 * The one way in for a workout, whether from a phone, a watch or a file. It
 * runs inside `withWorkoutsLocked`.
 */
export async function admitWorkout(
  db: Database,
  prepared: PreparedWorkout,
): Promise<Stored> {
  const {workout, byHand, statedType} = prepared;
  const known = await recordingsLike(db, workout);
  const match = findMatch({...workout, byHand, statedType}, known);
  if (!match) {
    await insertWorkout(db, prepared);
    return {outcome: 'imported', workoutId: workout.id};
  }
  const outcome = await joinMatch(db, match, prepared);
  if (!known.some(({id}) => id === workout.id)) {
    await rememberRecording(db, prepared, match.workoutId);
  }
  return {outcome, workoutId: match.workoutId};
}

export function storeWorkout(
  database: Database,
  prepared: PreparedWorkout,
): Promise<Stored> {
  return withWorkoutsLocked(database, prepared.workout.userId, db =>
    admitWorkout(db, prepared),
  );
}
