import {clamp, sum} from '../../numbers';
import {limitsOf, raceClassOf, usableDayCount} from '../goals';
import {percentOf, SHORTEST_MIN} from '../limits';
import type {Goal, PlanWeek} from '../types';
import {minutesOf, PERCENT_OF_BUILD, type Load} from './load';

/** The weekly minutes from which there are two sessions, three, and so on. */
const ONE_MORE_SESSION_FROM_MIN = [16, 30, 130, 220, 330];

/** Below this, three runs would each be too short to build towards a race. */
const THIRD_RUN_FROM_MIN = 60;

/** The longest session's percentage of a week of one session, two, and so on. */
const LONGEST_PERCENT = {
  least: [100, 56, 40, 34, 30, 24, 20],
  most: [100, 60, 50, 42, 40, 40, 20],
};

const ALWAYS_ALLOWED_MIN = 20;

export interface WeekSize {
  count: number;
  totalMin: number;
  longestMin: number;
  /** The most that the month before allows one session. */
  allowedMin: number;
}

export function usualSessionCount(goal: Goal, weeklyMin: number): number {
  if (goal.type === 'habit_walk') {
    return usableDayCount(goal);
  }
  const count =
    1 + ONE_MORE_SESSION_FROM_MIN.filter(min => weeklyMin >= min).length;
  // Someone who began with three runs keeps them after a break.
  const runsLittle =
    Math.max(weeklyMin, goal.baselineWeeklyMin) < THIRD_RUN_FROM_MIN;
  return goal.targetDate && runsLittle ? Math.min(count, 2) : count;
}

/** Three weeks back is within 30 days from every day of the next week. */
function recentLongestMin(earlier: PlanWeek[]): number {
  const recent = earlier.slice(-3).filter(week => week.phase !== 'lead_in');
  const sinceReturn = recent.map(week => week.phase).lastIndexOf('return');
  const counted = recent.slice(Math.max(0, sinceReturn));
  return Math.max(0, ...counted.map(week => week.longestMin));
}

/** A run far beyond the month's longest goes with injuries. */
function longestAllowed(goal: Goal, recentMin: number): number {
  const {sessionCapMin} = limitsOf(goal);
  const grownMin = Math.ceil((recentMin * 11) / 10);
  return recentMin === 0
    ? sessionCapMin
    : clamp(grownMin, ALWAYS_ALLOWED_MIN, sessionCapMin);
}

/**
 * A first week asks for no more than the race needs, so that the long run has
 * room to grow. While building it never shrinks.
 */
function longestAim(goal: Goal, {phase}: Load, recentMin: number): number {
  const {endurance = false, readyRunMin = 0} = raceClassOf(goal) ?? {};
  if (recentMin === 0) {
    return endurance ? readyRunMin : 0;
  }
  if (phase === 'build') {
    return endurance ? Infinity : Math.max(recentMin, readyRunMin);
  }
  return endurance ? percentOf(recentMin, PERCENT_OF_BUILD[phase]) : 0;
}

/** How many cardio sessions a week has, and how long its longest is. */
export function sizeOf(goal: Goal, load: Load, earlier: PlanWeek[]): WeekSize {
  const days = usableDayCount(goal);
  const recentMin = load.phase === 'return' ? 0 : recentLongestMin(earlier);
  const allowedMin = longestAllowed(goal, recentMin);
  const totalMin = Math.min(minutesOf(load), days * allowedMin);

  // Counted from the build week, so that lighter weeks keep the same days.
  const count = clamp(
    usualSessionCount(goal, load.buildMin),
    Math.ceil(totalMin / allowedMin),
    Math.min(days, Math.floor(totalMin / SHORTEST_MIN)),
  );

  const shareMin = (bound: keyof typeof LONGEST_PERCENT) =>
    percentOf(totalMin, LONGEST_PERCENT[bound][count - 1] ?? 0);
  const wantedMin = clamp(
    longestAim(goal, load, recentMin),
    shareMin('least'),
    shareMin('most'),
  );
  const longestMin = clamp(
    wantedMin,
    Math.ceil(totalMin / count),
    Math.min(allowedMin, totalMin - (count - 1) * SHORTEST_MIN),
  );
  return {count, totalMin, longestMin, allowedMin};
}

interface Claim {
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
