import {isDeepStrictEqual} from 'node:util';
import type {ResponseOf} from '@stridekin/core/api/endpoint';
import type {uploadWorkout} from '@stridekin/core/api/workouts';
import {findMatch, type Match} from '@stridekin/core/workout/duplicates';
import {mergeWorkouts} from '@stridekin/core/workout/merge';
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
  const merged = mergeWorkouts(
    await withRoute(db, stored),
    {workout, route: deflatedRoute ? inflateRoute(deflatedRoute) : []},
    await longestRecordingOf(db, stored.id),
  );
  if (isDeepStrictEqual(merged.workout, stored)) {
    return 'duplicate';
  }
  await updateWorkout(db, stored, merged);
  return 'merged';
}

/** The one way in for a workout, whether from a phone, a watch or a file. */
export function storeWorkout(
  database: Database,
  prepared: PreparedWorkout,
): Promise<Stored> {
  const {workout, byHand} = prepared;
  return withWorkoutsLocked(database, workout.userId, async db => {
    const known = await recordingsLike(db, workout);
    const match = findMatch({...workout, byHand}, known);
    if (!match) {
      await insertWorkout(db, prepared);
      await rememberRecording(db, workout, workout.id);
      return {outcome: 'imported', workoutId: workout.id};
    }
    const outcome = await joinMatch(db, match, prepared);
    if (!known.some(({id}) => id === workout.id)) {
      await rememberRecording(db, workout, match.workoutId);
    }
    return {outcome, workoutId: match.workoutId};
  });
}
