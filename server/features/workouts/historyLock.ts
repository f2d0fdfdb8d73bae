import type {User} from '@stridekin/core/api/account';
import type {Workout} from '@stridekin/core/api/workouts';
import type {LocalDate} from '@stridekin/core/calendar';
import {isDateLocked, oldestOpenDate} from '@stridekin/core/tiers';
import {localDateAt} from '@stridekin/core/timeZone';
import {lockExplanation} from '@stridekin/core/workout/lock';
import type {Database} from '../../db/database';
import {notFound, upgradeNeeded} from '../../http/errors';
import {findWorkout, workoutsBetween} from './queries';

/** Null when the athlete's tier opens every date. */
export function oldestOpenDateFor(user: User, now: number): LocalDate | null {
  return oldestOpenDate(user.tier, localDateAt(now, user.timeZone));
}

/** The athlete's own workout, or a refusal that names the tier to open it. */
export async function openWorkout(
  db: Database,
  user: User,
  id: string,
  now: number,
): Promise<Workout> {
  const workout = await findWorkout(db, user.id, id);
  if (!workout) {
    throw notFound('workout');
  }
  const today = localDateAt(now, user.timeZone);
  if (isDateLocked(workout.date, user.tier, today)) {
    throw upgradeNeeded(lockExplanation(workout.date, user.tier, today));
  }
  return workout;
}

/** Leaves out the workouts that are locked. */
export function openWorkoutsBetween(
  db: Database,
  user: User,
  from: LocalDate,
  to: LocalDate,
  now: number,
): Promise<Workout[]> {
  const oldest = oldestOpenDateFor(user, now) ?? from;
  return workoutsBetween(db, user.id, from < oldest ? oldest : from, to);
}
