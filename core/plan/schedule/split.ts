import {clamp, sum} from '../../numbers';
import {limitsOf, raceClassOf, usableDayCount} from '../goals';
import {percentOf, SHORTEST_MIN} from '../limits';
import type {Goal, PlanWeek} from '../types';
import {minutesOf, type Load} from './load';

/** The weekly minutes from which there are two sessions, three, and so on. */
const ONE_MORE_SESSION_FROM_MIN = [16, 30, 130, 220, 330];

/** The longest session's percentage of a week of one session, two, and so on. */
const LONGEST_PERCENT = {
  usual: [100, 56, 40, 34, 30, 24, 20],
  endurance: [100, 60, 48, 42, 40, 40],
};

const ALWAYS_SAFE_MIN = 20;

export interface WeekSize {
  count: number;
  totalMin: number;
  longestMin: number;
}

/** A run far beyond the month's longest goes with injuries. */
function longestAllowed(goal: Goal, load: Load, earlier: PlanWeek[]): number {
  const {sessionCapMin} = limitsOf(goal);
  // Three weeks back is within 30 days from every day of this one.
  const recent = earlier.slice(-3).filter(week => week.phase !== 'lead_in');
  if (recent.length === 0 || load.phase === 'return') {
    return sessionCapMin;
  }
  const longest = Math.max(...recent.map(week => week.longestMin));
  return clamp(Math.ceil((longest * 11) / 10), ALWAYS_SAFE_MIN, sessionCapMin);
}

/** How many cardio sessions a week has, and how long its longest is. */
export function sizeOf(goal: Goal, load: Load, earlier: PlanWeek[]): WeekSize {
  const days = usableDayCount(goal);
  const allowedMin = longestAllowed(goal, load, earlier);
  const totalMin = Math.min(minutesOf(load), days * allowedMin);

  // Counted from the build week, so that lighter weeks keep the same days.
  const usual =
    goal.type === 'habit_walk'
      ? days
      : 1 +
        ONE_MORE_SESSION_FROM_MIN.filter(min => load.buildMin >= min).length;
  const count = clamp(
    usual,
    Math.ceil(totalMin / allowedMin),
    Math.min(days, Math.floor(totalMin / SHORTEST_MIN)),
  );

  const style = raceClassOf(goal)?.endurance ? 'endurance' : 'usual';
  const longestMin = clamp(
    percentOf(totalMin, LONGEST_PERCENT[style][count - 1] ?? 0),
    Math.ceil(totalMin / count),
    Math.min(allowedMin, totalMin - (count - 1) * SHORTEST_MIN),
  );
  return {count, totalMin, longestMin};
}

export interface Claim {
  weight: number;
  mostMin: number;
}

/** Shares minutes out by weight: all of them, unless the limits leave some. */
export function shareOut<Slot extends Claim>(totalMin: number, slots: Slot[]) {
  let leftMin = totalMin;
  let leftWeight = sum(slots.map(slot => slot.weight));
  let roomMin = sum(slots.map(slot => slot.mostMin));
  return slots.map((slot, index) => {
    roomMin -= slot.mostMin;
    const reservedMin = (slots.length - index - 1) * SHORTEST_MIN;
    const minutes = clamp(
      Math.round((leftMin * slot.weight) / leftWeight),
      Math.max(SHORTEST_MIN, leftMin - roomMin),
      Math.min(slot.mostMin, leftMin - reservedMin),
    );
    leftMin -= minutes;
    leftWeight -= slot.weight;
    return {slot, minutes};
  });
}
