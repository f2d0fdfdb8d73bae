import type {Workout} from '@stridekin/core/api/workouts';
import type {QueryCreator} from 'kysely';
import {withLock, type Database} from '../../db/database';
import type {Tables} from '../../db/tables';
import type {PreparedWorkout} from './prepare';
import {rememberRecording} from './recordings';
import {bestEffortsInsert, recountAround, replaceBestEfforts} from './rollups';
import {routeUpsert, type PackedWorkout} from './routeStorage';

/** Every write below runs inside this, one at a time for each athlete. */
export function withWorkoutsLocked<Result>(
  db: Database,
  userId: string,
  work: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return withLock(db, `workouts:${userId}`, work);
}

const toRow = (workout: Workout) => ({
  ...workout,
  exercises: JSON.stringify(workout.exercises),
  steps: workout.steps && JSON.stringify(workout.steps),
  bestEfforts: JSON.stringify(workout.bestEfforts),
});

/**
 * All the rows go in one round trip. Every workout has a recording with its
 * id, so a taken id fails there, and that rolls the rest back.
 */
export async function insertWorkout(
  db: Database,
  prepared: PreparedWorkout,
): Promise<void> {
  const {workout, deflatedRoute} = prepared;
  const writes = {
    workout: db
      .insertInto('workouts')
      .values(toRow(workout))
      .onConflict(known => known.doNothing()),
    route: deflatedRoute && routeUpsert(db, workout.id, deflatedRoute),
    efforts: bestEffortsInsert(db, workout),
  };
  let withWrites: QueryCreator<Tables> = db;
  for (const [name, write] of Object.entries(writes)) {
    if (write) {
      // Nothing selects from these, so the type need not learn their names.
      const extended: unknown = withWrites.with(name, () => write);
      withWrites = extended as QueryCreator<Tables>;
    }
  }
  await rememberRecording(withWrites, prepared, workout.id);
  await recountAround(db, workout);
}

/** Without a route, the stored one stays. */
export async function updateWorkout(
  db: Database,
  before: Workout,
  {workout, deflatedRoute}: PackedWorkout,
): Promise<void> {
  await db
    .updateTable('workouts')
    .set(toRow(workout))
    .where('id', '=', before.id)
    .execute();
  if (deflatedRoute) {
    await routeUpsert(db, workout.id, deflatedRoute).execute();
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
