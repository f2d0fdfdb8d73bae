import {addDays, daysBetween, type LocalDate} from '../calendar';
import {formatDate} from '../dateText';
import type {
  Plan,
  PlanWorkout,
  SessionKind,
  TimedDistance,
} from '../plan/types';
import {formatDistance, formatStopwatch, type Units} from '../units';
import {raceTimeProblem, speedAt, vdotOf} from './vdot';

/** From this rating out of 10, a run counts as close to a race. */
export const RACE_EFFORT = 8;
export const EFFORT_COUNTS_DAYS = 90;
export const RACE_COUNTS_DAYS = 365;
const SHORTEST_EVIDENCE_M = 1500;

const FRESH_DAYS = 42;
const FADE_PER_WEEK = 0.002;

const ZONE_SHARES = {
  easy: [0.59, 0.74],
  marathon: [0.75, 0.84],
  threshold: [0.83, 0.88],
  interval: [0.95, 1],
} as const;

export type PaceZone = keyof typeof ZONE_SHARES;

export const PACE_NAMES: Record<PaceZone, string> = {
  easy: 'Easy',
  marathon: 'Steady',
  threshold: 'Tempo',
  interval: 'Intervals',
};

export interface SpeedRange {
  slowMps: number;
  fastMps: number;
}

export type Paces = Record<PaceZone, SpeedRange>;

interface Evidence extends TimedDistance {
  source: 'race' | 'workout';
  date: LocalDate;
}

export interface Fitness {
  vdot: number;
  paces: Paces;
  evidence: Evidence;
}

function pacesAt(vdot: number): Paces {
  const range = (zone: PaceZone) => ({
    slowMps: speedAt(vdot, ZONE_SHARES[zone][0]),
    fastMps: speedAt(vdot, ZONE_SHARES[zone][1]),
  });
  return {
    easy: range('easy'),
    marathon: range('marathon'),
    threshold: range('threshold'),
    interval: range('interval'),
  };
}

function evidenceIn({date, bestEfforts = []}: PlanWorkout): Evidence[] {
  return bestEfforts
    .filter(
      ({distanceM, elapsedS}) =>
        distanceM >= SHORTEST_EVIDENCE_M &&
        !raceTimeProblem(distanceM, elapsedS),
    )
    .map(effort => ({...effort, source: 'workout', date}));
}

/** Repeats hold slow recoveries, and a long run feels hard at an easy pace. */
const UNEVEN_KINDS: SessionKind[] = ['intervals', 'run_walk', 'long'];

/** The recent days on which a high rating does not mean a race effort. */
export function unevenRunDates(plan: Plan): LocalDate[] {
  const oldest = addDays(plan.asOf, -EFFORT_COUNTS_DAYS);
  const uneven = plan.sessions.filter(({kind}) => UNEVEN_KINDS.includes(kind));
  return [...plan.unevenRunDates, ...uneven.map(({date}) => date)].filter(
    date => date >= oldest,
  );
}

/**
 * The athlete's fitness, or null until a race or a race-like run shows it.
 * After that any run can raise it, since nobody outruns their own fitness.
 */
export function fitnessOf(plan: Plan, today: LocalDate): Fitness | null {
  const ageOf = ({date}: {date: LocalDate}) => daysBetween(date, today);
  const race =
    plan.race && ageOf(plan.race) <= RACE_COUNTS_DAYS ? plan.race : null;
  const runs = plan.workouts.filter(
    run =>
      run.type === 'run' &&
      ageOf(run) <= EFFORT_COUNTS_DAYS &&
      (!race || run.date > race.date),
  );
  const uneven = unevenRunDates(plan);
  const tested = runs.some(
    run =>
      (run.effort ?? 0) >= RACE_EFFORT &&
      !uneven.includes(run.date) &&
      evidenceIn(run).length > 0,
  );
  if (!race && !tested) {
    return null;
  }

  const candidates = runs.flatMap(evidenceIn);
  if (race) {
    candidates.push({...race, source: 'race'});
  }
  const vdotToday = (shown: Evidence) => {
    const staleWeeks = Math.max(0, ageOf(shown) - FRESH_DAYS) / 7;
    const kept = 1 - staleWeeks * FADE_PER_WEEK;
    return vdotOf(shown.distanceM, shown.elapsedS) * kept;
  };
  const evidence = candidates.reduce((a, b) =>
    vdotToday(b) > vdotToday(a) ? b : a,
  );
  const vdot = vdotToday(evidence);
  return {vdot, paces: pacesAt(vdot), evidence};
}

/** "your race on 3 March: 5.0 km in 24:08". */
export function describeEvidence({evidence}: Fitness, units: Units): string {
  const {source, distanceM, elapsedS, date} = evidence;
  const what = source === 'race' ? 'race' : 'best effort';
  return `your ${what} on ${formatDate(date, 'long')}: ${formatDistance(distanceM, units, 1)} in ${formatStopwatch(elapsedS)}`;
}
