import {workoutSchema, type Workout} from '@stridekin/core/api/workouts';
import type {LocalDate} from '@stridekin/core/calendar';
import type {Database} from '../../db/database';

// These ignore the history lock. To show a workout, go through historyLock.ts.

const WORKOUT_COLUMNS = workoutSchema.keyof().options;

const workoutsOf = (db: Database, userId: string) =>
  db
    .selectFrom('workouts')
    .select(WORKOUT_COLUMNS)
    .where('userId', '=', userId);

/** The id of any recording merged into the workout finds it too. */
export function findWorkout(
  db: Database,
  userId: string,
  id: string,
): Promise<Workout | undefined> {
  const holder = db
    .selectFrom('recordings')
    .select('workoutId')
    .where('recordings.id', '=', id);
  return workoutsOf(db, userId).where('id', '=', holder).executeTakeFirst();
}

/** By local date, both ends included, oldest first. */
export function workoutsBetween(
  db: Database,
  userId: string,
  from: LocalDate,
  to: LocalDate,
): Promise<Workout[]> {
  return workoutsOf(db, userId)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .orderBy('date')
    .orderBy('startAt')
    .execute();
}
