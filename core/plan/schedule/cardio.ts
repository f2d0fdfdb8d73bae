import {raceClassOf} from '../goals';
import {percentOf, SHORT_DAY_MIN, SHORT_DAYS} from '../limits';
import type {Goal, Prescription} from '../types';
import type {Load} from './load';
import {
  briskWalk,
  intervals,
  needsWalkBreaks,
  runWalk,
  strides,
  tempo,
} from './prescriptions';
import {shareOut, type WeekSize} from './split';

/** Days are counted from the first day of the plan's week, which is 0. */
export interface WeekBrief extends Load, WeekSize {
  goal: Goal;
  /** Every usable day, in the order in which sessions take them. */
  days: number[];
  hardDays: number[];
}

export interface Placed {
  day: number;
  prescription: Prescription;
}

const HARD_FROM_WEEKLY_MIN = 60;
const HARD_WORK_PERCENT = 20;
const NEW_RUNNER_HARD_LEVEL = 10;
const SHORTEST_HARD_MIN = 15;
const SHORTEST_VARIED_MIN = 12;
const SHORTEST_LONG_MIN = 20;

function easyRun({goal, level}: WeekBrief, targetMin: number): Prescription {
  return goal.newToRunning && needsWalkBreaks(targetMin, level)
    ? runWalk(targetMin, level)
    : {kind: 'easy', targetMin};
}

function runWithStrides(week: WeekBrief, targetMin: number): Prescription {
  const run = easyRun(week, targetMin);
  const fits = run.kind === 'easy' && targetMin >= SHORTEST_VARIED_MIN;
  return fits && week.phase !== 'return' ? strides(targetMin) : run;
}

function walk(
  week: WeekBrief,
  targetMin: number,
  brisk: boolean,
): Prescription {
  return brisk && targetMin >= SHORTEST_VARIED_MIN
    ? briskWalk(targetMin, week.level)
    : {kind: 'walk', targetMin};
}

function longestSession(week: WeekBrief): Prescription {
  const {goal, count, longestMin: targetMin} = week;
  const standsOut = count > 1 && targetMin >= SHORTEST_LONG_MIN;
  if (goal.type === 'habit_walk') {
    return {kind: standsOut ? 'long_walk' : 'walk', targetMin};
  }
  const run = easyRun(week, targetMin);
  const isLong = standsOut && run.kind === 'easy' && goal.type !== 'health';
  return isLong ? {kind: 'long', targetMin} : run;
}

function hardDaysOf(week: WeekBrief): number[] {
  const {goal, phase, level, count} = week;
  const ready =
    goal.targetDate !== null &&
    count >= 3 &&
    week.buildMin >= HARD_FROM_WEEKLY_MIN &&
    (!goal.newToRunning || level >= NEW_RUNNER_HARD_LEVEL);
  if (!ready) {
    return [];
  }
  const most = count >= 5 && phase === 'build' && level >= 2 ? 2 : 1;
  const inUse = week.days.slice(0, count);
  return week.hardDays.filter(day => inUse.includes(day)).slice(0, most);
}

function hardRun(
  week: WeekBrief,
  targetMin: number,
  turn: {index: number; of: number},
): Prescription {
  const {level, totalMin} = week;
  const mostWorkMin = percentOf(totalMin, HARD_WORK_PERCENT / turn.of);
  const intervalWeek = raceClassOf(week.goal)?.endurance
    ? level % 3 === 2
    : level % 2 === 0;
  const design = intervalWeek === (turn.index === 0) ? intervals : tempo;
  return design(targetMin, level, mostWorkMin);
}

function trainingWeek(week: WeekBrief): Placed[] {
  const {goal, longestMin} = week;
  const [longDay = 0, ...otherDays] = week.days.slice(0, week.count);
  const hardDays = hardDaysOf(week);
  const slots = otherDays.map((day, rank) => ({
    day,
    rank,
    // Days that were added last sit next to others, so they are kept shorter.
    weight: (hardDays.includes(day) ? 25 : 20) - rank,
    mostMin: longestMin,
  }));

  function prescribe(day: number, rank: number, minutes: number) {
    if (goal.type === 'habit_walk') {
      return walk(week, minutes, rank < 2);
    }
    if (goal.type === 'health') {
      return rank === 1
        ? easyRun(week, minutes)
        : walk(week, minutes, rank < 3);
    }
    if (hardDays.includes(day) && minutes >= SHORTEST_HARD_MIN) {
      const turn = {index: hardDays.indexOf(day), of: hardDays.length};
      return hardRun(week, minutes, turn);
    }
    // Two runs leave no room for a hard one, so strides supply some speed.
    return (week.count === 2 ? runWithStrides : easyRun)(week, minutes);
  }

  return [
    {day: longDay, prescription: longestSession(week)},
    ...shareOut(week.totalMin - longestMin, slots).map(({slot, minutes}) => ({
      day: slot.day,
      prescription: prescribe(slot.day, slot.rank, minutes),
    })),
  ];
}

/** Runs shrink towards race day, and the middle one has strides. */
function raceWeek(week: WeekBrief): Placed[] {
  const slots = week.days
    .slice(0, week.count)
    .sort()
    .map(day => ({
      day,
      weight: 10 - day,
      mostMin:
        day >= 7 - SHORT_DAYS
          ? Math.min(SHORT_DAY_MIN, week.longestMin)
          : week.longestMin,
    }));
  const middle = Math.floor((slots.length - 1) / 2);
  return shareOut(week.totalMin, slots).map(({slot, minutes}, index) => ({
    day: slot.day,
    prescription: (index === middle ? runWithStrides : easyRun)(week, minutes),
  }));
}

export function placeCardio(week: WeekBrief): Placed[] {
  return week.phase === 'race' ? raceWeek(week) : trainingWeek(week);
}
