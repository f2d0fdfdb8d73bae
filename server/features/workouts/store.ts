import type {ResponseOf} from '@stridekin/core/api/endpoint';
import type {uploadWorkout} from '@stridekin/core/api/workouts';
import {findMatch, type Match} from '@stridekin/core/workout/duplicates';
import {haveSameRoute} from '@stridekin/core/workout/routed';
import type {Database} from '../../db/database';
import type {PreparedWorkout} from './prepare';
import {findWorkout} from './queries';
import {
  longestRecordingOf,
  recordingsLike,
  rememberRecording,
} from './recordings';
import {withRoute} from './routeStorage';
import type {RouteWork} from './RouteWork';
import {insertWorkout, updateWorkout, withWorkoutsLocked} from './rows';

export type Stored = ResponseOf<typeof uploadWorkout>;

async function joinMatch(
  db: Database,
  routeWork: RouteWork,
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
  // A copy of the stored route has nothing to add, so both are left packed.
  const isCopy = haveSameRoute(stored, workout);
  const merged = await routeWork.merge(
    isCopy
      ? {workout: stored, deflatedRoute: null}
      : await withRoute(db, stored),
    {workout, deflatedRoute: isCopy ? null : deflatedRoute},
    await longestRecordingOf(db, stored.id),
  );
  if (!merged) {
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
  routeWork: RouteWork,
  prepared: PreparedWorkout,
): Promise<Stored> {
  const {workout, byHand, statedType} = prepared;
  const known = await recordingsLike(db, workout);
  const match = findMatch({...workout, byHand, statedType}, known);
  if (!match) {
    await insertWorkout(db, prepared);
    return {outcome: 'imported', workoutId: workout.id};
  }
  const outcome = await joinMatch(db, routeWork, match, prepared);
  if (!known.some(({id}) => id === workout.id)) {
    await rememberRecording(db, prepared, match.workoutId);
  }
  return {outcome, workoutId: match.workoutId};
}

export function storeWorkout(
  database: Database,
  routeWork: RouteWork,
  prepared: PreparedWorkout,
): Promise<Stored> {
  return withWorkoutsLocked(database, prepared.workout.userId, db =>
    admitWorkout(db, routeWork, prepared),
  );
}
