import {addDays, daysBetween, type LocalDate} from '../calendar';
import {buildPlan} from '../plan/build/buildPlan';
import {
  FEWEST_RACE_WEEKS,
  MOST_DAILY_MIN,
  MOST_RACE_WEEKS,
  RACE_CLASSES,
  raceClassOf,
  raceDateProblem,
  usableDayCount,
} from '../plan/goals';
import type {Goal, Plan} from '../plan/types';
import {weekReached} from '../plan/weeks';
import {longestRunsBefore} from './outlook';

/** The weekly minutes that a plan made today should start from. */
export function presentWeeklyMin(plan: Plan, today: LocalDate): number {
  const {goal} = plan;
  const raced = goal.targetDate !== null && goal.targetDate <= today;
  const weeklyMin =
    weekReached(plan, today)?.buildMin ?? goal.baselineWeeklyMin;
  return Math.min(
    // After a race the legs need a lighter start than the peak before it.
    raced ? Math.min(weeklyMin, goal.baselineWeeklyMin) : weeklyMin,
    usableDayCount(goal) * MOST_DAILY_MIN,
  );
}

function wouldPrepare(goal: Goal, today: LocalDate): boolean {
  const race = raceClassOf(goal);
  if (!race || !goal.targetDate || raceDateProblem(goal.targetDate, today)) {
    return false;
  }
  const plan = buildPlan(goal, today);
  return longestRunsBefore(plan, goal.targetDate).comingMin >= race.readyRunMin;
}

/** The same race on the first later date, same weekday, that is far enough. */
function later(goal: Goal, raceDate: LocalDate, today: LocalDate) {
  const days = daysBetween(today, raceDate);
  const inWeeks = (weeks: number): Goal => ({
    ...goal,
    targetDate: addDays(today, weeks * 7 + (days % 7)),
  });
  let tooFew = Math.max(Math.floor(days / 7), FEWEST_RACE_WEEKS - 1);
  let enough = MOST_RACE_WEEKS + 1;
  while (enough - tooFew > 1) {
    const weeks = Math.floor((tooFew + enough) / 2);
    if (wouldPrepare(inWeeks(weeks), today)) {
      enough = weeks;
    } else {
      tooFew = weeks;
    }
  }
  return enough <= MOST_RACE_WEEKS ? inWeeks(enough) : undefined;
}

/** The longest standard race that the same date leaves time for. */
function shorter(goal: Goal, raceDistanceM: number, today: LocalDate) {
  return RACE_CLASSES.filter(race => race.distanceM < raceDistanceM)
    .map(({type, distanceM}): Goal => ({
      ...goal,
      type,
      raceDistanceM: distanceM,
    }))
    .reverse()
    .find(candidate => wouldPrepare(candidate, today));
}

/** Goals to offer in place of one that its plan cannot prepare the athlete for. */
export function alternativesTo(goal: Goal, today: LocalDate): Goal[] {
  const {targetDate, raceDistanceM} = goal;
  if (!targetDate || !raceDistanceM) {
    return [];
  }
  return [
    later(goal, targetDate, today),
    shorter(goal, raceDistanceM, today),
  ].filter(alternative => alternative !== undefined);
}
