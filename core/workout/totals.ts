import type {MonthTotal} from '../api/progress';
import type {ListedWorkout, WorkoutSummary} from '../api/workouts';
import type {LocalDate} from '../calendar';
import {sum} from '../numbers';
import type {Activity} from './activity';

export interface Totals {
  count: number;
  distanceM: number;
  movingS: number;
}

/** What one workout, or a month of one type, adds to a total. */
export interface Tally extends Totals {
  date: LocalDate;
  type: Activity;
}

/** A locked workout is counted, but its figures are not known. */
export function tallyOf(workout: ListedWorkout | WorkoutSummary): Tally {
  const {date, type} = workout;
  const {distanceM, movingS} =
    'movingS' in workout ? workout : {distanceM: 0, movingS: 0};
  return {date, type, count: 1, distanceM: distanceM ?? 0, movingS};
}

export function tallyOfMonth({month, ...totals}: MonthTotal): Tally {
  return {...totals, date: month};
}

/** Takes a tally out of a total again. */
export function reversed(tally: Tally): Tally {
  const {count, distanceM, movingS} = tally;
  return {...tally, count: -count, distanceM: -distanceM, movingS: -movingS};
}

export function addUp(parts: readonly Totals[]): Totals {
  const total = (field: keyof Totals) =>
    Math.max(0, sum(parts.map(part => part[field])));
  return {
    count: total('count'),
    distanceM: total('distanceM'),
    movingS: total('movingS'),
  };
}
