import {clamp} from '../../numbers';
import type {Prescription, Repeats} from '../types';

/** Here `count` is the most repeats that a session may have. */
const RUN_WALK_STAGES: Repeats[] = [
  {workS: 60, restS: 90, count: 8},
  {workS: 90, restS: 90, count: 8},
  {workS: 120, restS: 90, count: 7},
  {workS: 180, restS: 90, count: 6},
  {workS: 240, restS: 60, count: 6},
  {workS: 360, restS: 60, count: 5},
  {workS: 540, restS: 60, count: 4},
];

const INTERVAL_STAGES: Repeats[] = [
  {workS: 60, restS: 60, count: 10},
  {workS: 120, restS: 90, count: 8},
  {workS: 180, restS: 120, count: 6},
  {workS: 240, restS: 150, count: 5},
];

const MOST_TEMPO_MIN = 36;
const LONGEST_TEMPO_BLOCK_MIN = 20;
const TEMPO_BREAK_MIN = 2;

/** The longest of the stages that fits `fewest` times into the seconds. */
function fitting(
  stages: Repeats[],
  fewest: number,
  spanS: number,
  mostWorkS = spanS,
): Repeats | undefined {
  return stages
    .map(({workS, restS, count}) => ({
      count: Math.min(
        count,
        Math.floor((spanS + restS) / (workS + restS)),
        Math.floor(mostWorkS / workS),
      ),
      workS,
      restS,
    }))
    .filter(({count}) => count >= fewest)
    .pop();
}

/** What is left of a hard session after warming up and cooling down. */
const mainMinutes = (targetMin: number) =>
  targetMin - clamp(Math.round(targetMin * 0.4), 8, 20);

/** After the last stage, five more minutes a level go without a walk break. */
export function needsWalkBreaks(targetMin: number, level: number): boolean {
  const beyond = level - RUN_WALK_STAGES.length;
  return beyond < 0 || targetMin > 20 + beyond * 5;
}

export function runWalk(targetMin: number, level: number): Prescription {
  const spanS = targetMin * 60 - Math.min(300, targetMin * 18);
  // Past the last stage, each level allows one more repeat.
  const extra = Math.max(0, level + 1 - RUN_WALK_STAGES.length);
  const stages = RUN_WALK_STAGES.slice(0, level + 1).map(stage => ({
    ...stage,
    count: stage.count + extra,
  }));
  const repeats = fitting(stages, 2, spanS);
  return {kind: 'run_walk', targetMin, repeats};
}

export function intervals(
  targetMin: number,
  level: number,
  mostWorkMin: number,
): Prescription {
  // The first stage is an introduction; the others then take turns.
  const turn = Math.floor(level / 2) - 1;
  const stage = turn < 0 ? 0 : 1 + (turn % (INTERVAL_STAGES.length - 1));
  const repeats = fitting(
    INTERVAL_STAGES.slice(0, stage + 1),
    3,
    mainMinutes(targetMin) * 60,
    mostWorkMin * 60,
  );
  return {kind: 'intervals', targetMin, repeats};
}

export function tempo(
  targetMin: number,
  level: number,
  mostWorkMin: number,
): Prescription {
  const spanMin = Math.min(
    mainMinutes(targetMin),
    mostWorkMin,
    MOST_TEMPO_MIN,
    16 + level * 2,
  );
  const blockMin = Math.min(8 + level * 2, LONGEST_TEMPO_BLOCK_MIN);
  const count = Math.ceil(spanMin / blockMin);
  const workMin = Math.floor((spanMin - (count - 1) * TEMPO_BREAK_MIN) / count);
  const repeats = {count, workS: workMin * 60, restS: TEMPO_BREAK_MIN * 60};
  return {kind: 'tempo', targetMin, repeats};
}

export function strides(targetMin: number): Prescription {
  const count = targetMin < 25 ? 4 : 6;
  return {kind: 'strides', targetMin, repeats: {count, workS: 20, restS: 60}};
}

/** Short brisk stretches at first, and one unbroken stretch later. */
export function briskWalk(targetMin: number, level: number): Prescription {
  const spanS = (targetMin - 5) * 60;
  const stretches = {workS: 120 + level * 60, restS: 60, count: 20};
  const repeats = fitting([stretches], 2, spanS) ?? {
    count: 1,
    workS: spanS,
    restS: 0,
  };
  return {kind: 'brisk_walk', targetMin, repeats};
}
