import {clamp} from '../../numbers';
import {raceClassOf} from '../goals';
import {percentOf, SHORT_DAY_MIN, SHORT_DAYS} from '../limits';
import type {Goal, Prescription} from '../types';
import {PERCENT_OF_BUILD, type Load} from './load';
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
const NEW_RUNNER_LEVELS = 10;
const NEW_RUNNER_RUNS = 3;
const RACE_WEEK_RUN_MIN = 60;
const SHORTEST_HARD_MIN = 15;
const SHORTEST_VARIED_MIN = 12;
const SHORTEST_LONG_MIN = 20;

/** Bones need longer than lungs, so new runners start with few, gentle runs. */
const isStillNew = ({goal, level}: WeekBrief) =>
  goal.newToRunning && level < NEW_RUNNER_LEVELS;

/** The days on which a race plan runs. On its other days it walks. */
function runDaysOf({goal, level, count, days}: WeekBrief): number[] {
  const earned = Math.max(0, Math.floor((level - NEW_RUNNER_LEVELS) / 2));
  const most = goal.newToRunning ? NEW_RUNNER_RUNS + earned : count;
  return days.slice(0, Math.min(count, most));
}

function easyRun(week: WeekBrief, targetMin: number): Prescription {
  const {goal, level, phase} = week;
  // Judged at full length, so that a light week brings nothing new.
  const fullMin = (targetMin * 100) / PERCENT_OF_BUILD[phase];
  return goal.newToRunning && needsWalkBreaks(fullMin, level)
    ? runWalk(targetMin, level)
    : {kind: 'easy', targetMin};
}

function runWithStrides(week: WeekBrief, targetMin: number): Prescription {
  const run = easyRun(week, targetMin);
  const fits = run.kind === 'easy' && targetMin >= SHORTEST_VARIED_MIN;
  const isReady = week.phase !== 'return' && !isStillNew(week);
  return fits && isReady ? strides(targetMin) : run;
}

function walk(week: WeekBrief, targetMin: number, brisk = false): Prescription {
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

function hardDaysOf(week: WeekBrief, runDays: number[]): number[] {
  const {goal, phase, level} = week;
  const isReady =
    goal.targetDate !== null &&
    runDays.length >= 3 &&
    week.buildMin >= HARD_FROM_WEEKLY_MIN &&
    !isStillNew(week);
  if (!isReady) {
    return [];
  }
  const most = runDays.length >= 5 && phase === 'build' && level >= 2 ? 2 : 1;
  return week.hardDays.filter(day => runDays.includes(day)).slice(0, most);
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
  const runDays = runDaysOf(week);
  const hardDays = hardDaysOf(week, runDays);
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
      // The first of the other days lies farthest from the long one.
      return rank === 0 && week.count > 2
        ? easyRun(week, minutes)
        : walk(week, minutes, rank < 3);
    }
    if (!runDays.includes(day)) {
      return walk(week, minutes);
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
  const runDays = runDaysOf(week).sort();
  const stridesDay = runDays[Math.floor((runDays.length - 1) / 2)];
  // Earlier runs take up what the last days cannot hold, within reason.
  const earlyMin = clamp(RACE_WEEK_RUN_MIN, week.longestMin, week.allowedMin);
  const followsHardDay = (day: number) => day === 0 && week.hardDays[0] === 6;
  const slots = week.days
    .slice(0, week.count)
    .sort()
    .map(day => ({
      day,
      weight: followsHardDay(day) ? 4 : 10 - day,
      mostMin: day >= 7 - SHORT_DAYS ? SHORT_DAY_MIN : earlyMin,
    }));
  return shareOut(week.totalMin, slots).map(({slot: {day}, minutes}) => {
    const run = day === stridesDay ? runWithStrides : easyRun;
    return {
      day,
      prescription: (runDays.includes(day) ? run : walk)(week, minutes),
    };
  });
}

export function placeCardio(week: WeekBrief): Placed[] {
  return week.phase === 'race' ? raceWeek(week) : trainingWeek(week);
}
