// What a run or walk of so many minutes becomes, for this athlete in this week.
import {raceClassOf} from '../goals';
import {percentOf} from '../limits';
import type {Prescription} from '../types';
import {PERCENT_OF_BUILD} from './load';
import {
  briskWalk,
  intervals,
  needsWalkBreaks,
  runWalk,
  strides,
  tempo,
} from './prescriptions';
import type {WeekBrief} from './week';

export const NEW_RUNNER_LEVELS = 10;
const HARD_WORK_PERCENT = 20;
const SHORTEST_VARIED_MIN = 12;
const SHORTEST_LONG_MIN = 20;

/** Bones need longer than lungs, so new runners start with few, gentle runs. */
export const isStillNew = ({goal, level}: WeekBrief) =>
  goal.newToRunning && level < NEW_RUNNER_LEVELS;

export function easyRun(week: WeekBrief, targetMin: number): Prescription {
  const {goal, level, phase} = week;
  // Judged at full length, so that a light week brings nothing new.
  const fullMin = (targetMin * 100) / PERCENT_OF_BUILD[phase];
  return goal.newToRunning && needsWalkBreaks(fullMin, level)
    ? runWalk(targetMin, level)
    : {kind: 'easy', targetMin};
}

export function runWithStrides(
  week: WeekBrief,
  targetMin: number,
): Prescription {
  const run = easyRun(week, targetMin);
  const fits = run.kind === 'easy' && targetMin >= SHORTEST_VARIED_MIN;
  const isReady = week.phase !== 'return' && !isStillNew(week);
  return fits && isReady ? strides(targetMin) : run;
}

export function walk(
  week: WeekBrief,
  targetMin: number,
  brisk = false,
): Prescription {
  return brisk && targetMin >= SHORTEST_VARIED_MIN
    ? briskWalk(targetMin, week.level)
    : {kind: 'walk', targetMin};
}

export function longestSession(week: WeekBrief): Prescription {
  const {goal, count, longestMin: targetMin} = week;
  const standsOut = count > 1 && targetMin >= SHORTEST_LONG_MIN;
  if (goal.type === 'habit_walk') {
    return {kind: standsOut ? 'long_walk' : 'walk', targetMin};
  }
  const run = easyRun(week, targetMin);
  const isLong = standsOut && run.kind === 'easy' && goal.type !== 'health';
  return isLong ? {kind: 'long', targetMin} : run;
}

export function hardRun(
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
