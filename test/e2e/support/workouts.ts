import {DAY_MS, HOUR_MS, isoAt} from '../../../core/clock';
import {addWorkout} from '../../support/workouts';
import {timeZone} from './fixtures';

/** Gives the athlete a workout from two hours ago, or some days before that. */
export function recordWorkout(athlete, {daysAgo = 0, ...fields} = {}) {
  const startAt = isoAt(Date.now() - 2 * HOUR_MS - daysAgo * DAY_MS);
  return addWorkout(athlete, {startAt, timeZone, ...fields});
}
