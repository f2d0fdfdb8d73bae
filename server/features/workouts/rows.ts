import type {Workout} from '@stridekin/core/api/workouts';
import type {RoutedWorkout} from '@stridekin/core/workout/routed';
import {withLock, type Database} from '../../db/database';
import {conflict} from '../../http/errors';
import type {PreparedWorkout} from './prepare';
import {addBestEfforts, recountAround, replaceBestEfforts} from './rollups';
import {deflateRoute, saveRoute} from './routeStorage';

/** Every write below runs inside this, one at a time for each athlete. */
export function withWorkoutsLocked<Result>(
  db: Database,
  userId: string,
  work: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return withLock(db, `workouts:${userId}`, work);
}

export const idTaken = () =>
  conflict('That id is in use. Send the workout with a new one.');

const toRow = (workout: Workout) => ({
  ...workout,
  exercises: JSON.stringify(workout.exercises),
  steps: workout.steps && JSON.stringify(workout.steps),
  bestEfforts: JSON.stringify(workout.bestEfforts),
});

export async function insertWorkout(
  db: Database,
  {workout, deflatedRoute}: PreparedWorkout,
): Promise<void> {
  await db
    .insertInto('workouts')
    .values(toRow(workout))
    .onConflict(known => known.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(idTaken);
  await saveRoute(db, workout.id, deflatedRoute);
  await addBestEfforts(db, workout);
  await recountAround(db, workout);
}

export async function updateWorkout(
  db: Database,
  before: Workout,
  {workout, route}: RoutedWorkout,
): Promise<void> {
  await db
    .updateTable('workouts')
    .set(toRow(workout))
    .where('id', '=', before.id)
    .execute();
  if (workout.routeId !== before.routeId) {
    await saveRoute(db, workout.id, deflateRoute(route));
  }
  await replaceBestEfforts(db, workout);
  await recountAround(db, workout);
  if (workout.date !== before.date) {
    await recountAround(db, before);
  }
}

export async function removeWorkout(db: Database, workout: Workout) {
  await db.deleteFrom('workouts').where('id', '=', workout.id).execute();
  await recountAround(db, workout);
}
