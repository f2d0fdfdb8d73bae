import {addDays, daysBetween, type LocalDate} from '../calendar';
import {sum} from '../numbers';
import {isRaceType, raceClassOf} from '../plan/goals';
import {between, isOpen} from '../plan/sessions';
import type {Phase, Plan, PlanWorkout, SessionKind} from '../plan/types';
import {hasReachedRace, weekOn} from '../plan/weeks';
import {isVerySore, readinessOn, sleptBadly} from '../readiness/score';

/** Tips look at the workouts of this many days. */
export const TIP_LOOK_BACK_DAYS = 28;

const TOUGH_EFFORT = 8;
const TOUGH_S = 90 * 60;
const STEEP_RISE = 1.3;

export interface Circumstances {
  today: LocalDate;
  plan: Plan | null;
  workouts: Pick<PlanWorkout, 'date' | 'type' | 'movingS' | 'effort'>[];
}

type Test = (circumstances: Circumstances) => boolean;

const inPlan =
  (test: (plan: Plan, today: LocalDate) => boolean | undefined): Test =>
  ({plan, today}) =>
    Boolean(plan && test(plan, today));

const inPhase = (...phases: Phase[]) =>
  inPlan((plan, today) =>
    phases.some(phase => phase === weekOn(plan, today)?.phase),
  );

const dueToday = (...kinds: SessionKind[]) =>
  inPlan((plan, today) =>
    between(plan.sessions, today).some(
      session => isOpen(session) && kinds.includes(session.kind),
    ),
  );

const daysAfterRace = (fewest: number, most: number) =>
  inPlan(({goal: {targetDate}}, today) => {
    const days = targetDate ? daysBetween(targetDate, today) : NaN;
    return days >= fewest && days <= most;
  });

const trainingFor = (length: 'short' | 'long') =>
  inPlan(
    (plan, today) =>
      !hasReachedRace(plan, today) &&
      raceClassOf(plan.goal)?.endurance === (length === 'long'),
  );

type Readiness = NonNullable<ReturnType<typeof readinessOn>>;

const feeling = (test: (readiness: Readiness) => boolean) =>
  inPlan((plan, today) => {
    const readiness = readinessOn(plan, today);
    return readiness && test(readiness);
  });

function secondsInWeek({workouts, today}: Circumstances, weeksAgo: number) {
  const last = addDays(today, -7 * weeksAgo);
  const week = between(workouts, addDays(last, -6), last);
  return sum(week.map(workout => workout.movingS));
}

const isRisingSteeply: Test = now => {
  const mostS = Math.max(...[1, 2, 3].map(ago => secondsInWeek(now, ago)));
  return mostS > 0 && secondsInWeek(now, 0) > mostS * STEEP_RISE;
};

const hasWorkedHard: Test = ({workouts, today}) =>
  between(workouts, addDays(today, -1), today).some(
    ({effort, movingS}) => (effort ?? 0) >= TOUGH_EFFORT || movingS >= TOUGH_S,
  );

const isComingBack: Test = now =>
  inPhase('return')(now) ||
  (now.workouts.length > 0 && secondsInWeek(now, 0) === 0);

export const isRunner: Test = ({plan, workouts}) =>
  (plan !== null && isRaceType(plan.goal.type)) ||
  [...workouts, ...(plan?.sessions ?? [])].some(({type}) => type === 'run');

/** True for a day or a few, so its tip goes to Home at once. */
const passing = (heading: string, holds: Test) => ({
  heading,
  holds,
  isPassing: true,
});

/** True for weeks, so its tips take turns on Home with the others. */
const lasting = (heading: string, holds: Test) => ({
  heading,
  holds,
  isPassing: false,
});

/** The most pressing first. */
export const SITUATIONS = {
  injured: passing('While you are injured', ({plan}) => !!plan?.injury),
  raceDay: passing('For race day', daysAfterRace(0, 0)),
  afterRace: passing('After your race', daysAfterRace(1, 7)),
  runDown: passing(
    'While your readiness is low',
    feeling(({level}) => level === 'ease'),
  ),
  sore: passing(
    'For sore muscles',
    feeling(({checkIn}) => isVerySore(checkIn)),
  ),
  sleptBadly: passing(
    'After a poor night',
    feeling(({checkIn}) => sleptBadly(checkIn)),
  ),
  intervals: passing('For today’s intervals', dueToday('intervals')),
  tempo: passing('For today’s tempo run', dueToday('tempo')),
  strides: passing('For today’s strides', dueToday('strides')),
  longDay: passing('For today’s long one', dueToday('long', 'long_walk')),
  runWalk: passing('For today’s run/walk', dueToday('run_walk')),
  briskWalk: passing('For today’s brisk walk', dueToday('brisk_walk')),
  raceWeek: passing('For race week', inPhase('race')),
  workedHard: passing('After a tough workout', hasWorkedHard),
  steepRise: passing('You are doing more than usual', isRisingSteeply),
  strength: passing('For today’s strength session', dueToday('strength')),
  comingBack: lasting('Coming back from a break', isComingBack),
  taper: lasting('For your taper', inPhase('taper')),
  recoveryWeek: lasting('For your recovery week', inPhase('cut')),
  fresh: lasting(
    'When you feel fresh',
    feeling(({level}) => level === 'push'),
  ),
  building: lasting('While you build up', inPhase('build')),
  starting: lasting('Getting started', ({workouts}) => workouts.length < 3),
  shortRace: lasting('For your race', trainingFor('short')),
  longRace: lasting('For going the distance', trainingFor('long')),
  walking: lasting('For your walks', now => !isRunner(now)),
  noGoal: lasting('Without a goal', ({plan}) => plan === null),
  always: lasting('Good to know', () => true),
};

export type Situation = keyof typeof SITUATIONS;

export function situationsOf(circumstances: Circumstances): Situation[] {
  if (SITUATIONS.injured.holds(circumstances)) {
    // Every other situation's advice assumes that the athlete is training.
    return ['injured'];
  }
  const all = Object.keys(SITUATIONS) as Situation[];
  return all.filter(name => SITUATIONS[name].holds(circumstances));
}
