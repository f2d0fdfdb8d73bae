import {clamp, sum} from '../numbers';

const GAITS = ['walk', 'run'] as const;
export type Gait = (typeof GAITS)[number];
export type StepsByGait = Record<Gait, number>;

interface StepLength {
  metres: number;
  /** How many steps it was learnt from; 0 while it is only a typical value. */
  learntFrom: number;
}

/** Plain JSON, to be stored for each athlete. */
export type StepLengths = Record<Gait, StepLength>;

export const TYPICAL_STEP_LENGTHS: StepLengths = {
  walk: {metres: 0.68, learntFrom: 0},
  run: {metres: 0.92, learntFrom: 0},
};

/** Outside these, the distance was mistyped or the phone missed steps. */
const POSSIBLE_METRES: Record<Gait, {min: number; max: number}> = {
  walk: {min: 0.35, max: 1.1},
  run: {min: 0.5, max: 2},
};

const FEWEST_STEPS_TO_LEARN_FROM = 200;

/** About two workouts, so that a length follows the athlete's fitness. */
const MOST_STEPS_REMEMBERED = 10_000;

export function distanceOfSteps(steps: StepsByGait, lengths: StepLengths) {
  return sum(GAITS.map(gait => steps[gait] * lengths[gait].metres));
}

/**
 * Learns from a workout whose true distance is known, from a console or GPS.
 * Each gait learns as far as it made up the workout. Returns `known` itself
 * when the workout is too short or its figures cannot be right.
 */
export function learnStepLengths(
  known: StepLengths,
  steps: StepsByGait,
  distanceM: number,
): StepLengths {
  const count = steps.walk + steps.run;
  if (count < FEWEST_STEPS_TO_LEARN_FROM) {
    return known;
  }
  const correction = distanceM / distanceOfSteps(steps, known);
  const measured = (gait: Gait) => known[gait].metres * correction;
  const possible = (gait: Gait) =>
    clamp(measured(gait), POSSIBLE_METRES[gait].min, POSSIBLE_METRES[gait].max);
  const mainGait = steps.run > steps.walk ? 'run' : 'walk';
  if (possible(mainGait) !== measured(mainGait)) {
    return known;
  }

  const learn = (gait: Gait): StepLength => {
    const {metres, learntFrom} = known[gait];
    const share = steps[gait] / count;
    const evidence = Math.round(steps[gait] * share);
    const trust =
      evidence / Math.max(evidence + learntFrom, FEWEST_STEPS_TO_LEARN_FROM);
    return {
      metres: metres + (possible(gait) - metres) * trust,
      learntFrom: Math.min(learntFrom + evidence, MOST_STEPS_REMEMBERED),
    };
  };
  return {walk: learn('walk'), run: learn('run')};
}
