import {addDays, daysBetween, type LocalDate} from '../calendar';
import {clamp} from '../numbers';
import {buildPlan} from '../plan/schedule/buildPlan';
import {
  FEWEST_RACE_WEEKS,
  FEWEST_WEEKLY_MIN,
  MOST_DAILY_MIN,
  MOST_RACE_WEEKS,
  RACE_CLASSES,
  raceClassOf,
  raceDateProblem,
  usableDayCount,
} from '../plan/goals';
import {percentOf} from '../plan/limits';
import type {Goal, Plan} from '../plan/types';
import {hasReachedRace, weekReached} from '../plan/weeks';
import {longestRunsBefore} from './outlook';

/** After a race the legs need a lighter start than the peak before it. */
const AFTER_RACE_PERCENT = 70;

/** The plan's goal as if it were set anew, from the minutes reached by now. */
export function goalFromToday(plan: Plan, today: LocalDate): Goal {
  const {goal} = plan;
  const reachedMin =
    weekReached(plan, today)?.buildMin ?? goal.baselineWeeklyMin;
  const raced = hasReachedRace(plan, today);
  const baselineWeeklyMin = clamp(
    raced ? percentOf(reachedMin, AFTER_RACE_PERCENT) : reachedMin,
    FEWEST_WEEKLY_MIN,
    usableDayCount(goal) * MOST_DAILY_MIN,
  );
  return {
    ...goal,
    baselineWeeklyMin,
    targetDate: raced ? null : goal.targetDate,
  };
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
