import {
  getProgress,
  getYearTotals,
  type PersonalBest,
} from '@stridekin/core/api/progress';
import type {Period} from '@stridekin/core/workout/periods';
import {fastestOf, streakWeeks} from '@stridekin/core/workout/records';
import {
  reversed,
  tallyOf,
  tallyOfMonth,
  type Tally,
} from '@stridekin/core/workout/totals';
import {useToday} from '../hooks/useTime';
import type {Loadable} from './snapshots';
import {useServerQuery} from './useServerQuery';
import {changesIn, outcomeOf} from './workoutOverlay';

interface Records {
  bestEfforts: PersonalBest[];
  streakWeeks: number;
}

/** All-time bests and the streak, with unsynced workouts counted in. */
export function useRecords(): Loadable<Records> {
  const {data, writes, ...read} = useServerQuery(getProgress, {});
  const today = useToday();
  const {touches, workouts} = outcomeOf(writes);
  const unsyncedDates = workouts.map(workout => workout.date);
  const unsyncedBests = workouts.flatMap(({id, date, bestEfforts}) =>
    bestEfforts.map(best => ({...best, workoutId: id, date})),
  );
  return {
    ...read,
    data: data && {
      streakWeeks: streakWeeks(data.streak, unsyncedDates, today),
      bestEfforts: fastestOf([
        ...data.bestEfforts.filter(best => !touches(best.workoutId)),
        ...unsyncedBests,
      ]),
    },
  };
}

/** The distances at which a workout holds the athlete's best time. */
export function useRecordsSetBy(workoutId: string) {
  const bests = useRecords().data?.bestEfforts ?? [];
  return bests
    .filter(best => best.workoutId === workoutId)
    .map(best => best.effort);
}

/** A year's totals by month, corrected for each unsynced write. */
export function useYearTallies({from, to}: Period): Loadable<Tally[]> {
  const params = {year: new Date(from).getUTCFullYear()};
  const {data, writes, ...read} = useServerQuery(getYearTotals, {params});
  const corrections = changesIn(writes)
    .flatMap(({before, after}) => [
      before && reversed(before),
      after && tallyOf(after),
    ])
    .filter(tally => tally !== null)
    .filter(({date}) => from <= date && date <= to);
  return {...read, data: data?.items.map(tallyOfMonth).concat(corrections)};
}
