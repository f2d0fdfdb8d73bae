import {limitsOf, raceClassOf} from '../goals';
import {percentOf} from '../limits';
import type {Phase, Plan, PlanWeek} from '../types';

/** How much a week asks, before it is laid out over days. */
export type Load = Pick<PlanWeek, 'phase' | 'buildMin' | 'level'>;

const RISE_PERCENT = 110;
const CUT_EVERY_WEEKS = 4;
const RACE_BUILD_WEEKS = 18;

export const PERCENT_OF_BUILD: Record<Phase, number> = {
  lead_in: 100,
  build: 100,
  return: 100,
  cut: 80,
  taper: 70,
  race: 50,
};

export const minutesOf = ({phase, buildMin}: Load) =>
  percentOf(buildMin, PERCENT_OF_BUILD[phase]);

/** The last two weeks before a race taper, whatever else they would be. */
export function taperPhase(plan: Plan, number: number): Phase | undefined {
  const lastWeeks: Phase[] = ['race', 'taper'];
  return plan.goal.targetDate ? lastWeeks[plan.weeks - number] : undefined;
}

function weeklyCap({goal, weeks}: Plan, number: number): number {
  const race = raceClassOf(goal);
  if (race && weeks - number >= RACE_BUILD_WEEKS) {
    const holdMin = Math.floor((race.weeklyCapMin * 2) / 3);
    return Math.max(holdMin, goal.baselineWeeklyMin);
  }
  return limitsOf(goal).weeklyCapMin;
}

export function loadAfter(plan: Plan, previous: PlanWeek): Load {
  const number = previous.number + 1;
  const phase =
    taperPhase(plan, number) ??
    (number % CUT_EVERY_WEEKS === 0 ? 'cut' : 'build');
  if (phase !== 'build') {
    return {phase, buildMin: previous.buildMin, level: previous.level};
  }
  const wanted =
    previous.phase === 'cut'
      ? previous.buildMin
      : percentOf(previous.buildMin, RISE_PERCENT);
  const buildMin = Math.min(wanted, weeklyCap(plan, number));
  return {phase, buildMin, level: previous.level + 1};
}
