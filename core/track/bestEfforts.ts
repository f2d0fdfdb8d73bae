import {METRES_PER_UNIT} from '../units';
import {pointsOf} from './points';
import type {Route} from './types';

export const EFFORTS = ['1k', '1mi', '5k', '10k', 'half', 'marathon'] as const;
export type Effort = (typeof EFFORTS)[number];

export const EFFORT_DETAILS: Record<Effort, {name: string; distanceM: number}> =
  {
    '1k': {name: '1 km', distanceM: 1000},
    '1mi': {name: '1 mile', distanceM: METRES_PER_UNIT.mi},
    '5k': {name: '5K', distanceM: 5000},
    '10k': {name: '10K', distanceM: 10_000},
    half: {name: 'Half marathon', distanceM: 21_097.5},
    marathon: {name: 'Marathon', distanceM: 42_195},
  };

/** A run that is shown as 5.00 km holds a 5K, though it may be 4,995 m. */
const ROUNDING_M = 5;

export interface BestEffort {
  effort: Effort;
  distanceM: number;
  /** Whole seconds, pauses included. */
  elapsedS: number;
}

interface Mark {
  t: number;
  distanceM: number;
}

/** The quickest time over a distance, among spans that end on a mark. */
function quickestEndingOnMark(marks: Mark[], distanceM: number): number {
  let quickestMs = Infinity;
  let behind = 0;
  for (const end of marks) {
    const startM = end.distanceM - distanceM;
    while ((marks[behind + 1]?.distanceM ?? Infinity) <= startM) {
      behind += 1;
    }
    const from = marks[behind];
    const to = marks[behind + 1];
    if (from && to && from.distanceM <= startM) {
      const share = (startM - from.distanceM) / (to.distanceM - from.distanceM);
      const startT = from.t + (to.t - from.t) * share;
      quickestMs = Math.min(quickestMs, end.t - startT);
    }
  }
  return quickestMs;
}

/** The quickest time over each standard distance that the route covers. */
export function bestEfforts(route: Route): BestEffort[] {
  const points = pointsOf(route);
  const startM = points[0]?.distanceM ?? 0;
  const forwards = points.map(({t, distanceM}) => ({
    t,
    distanceM: distanceM - startM,
  }));
  // The quickest span ends or starts on a point. Mirrored, starts are ends.
  const mirrored = forwards
    .map(({t, distanceM}) => ({t: -t, distanceM: -distanceM}))
    .reverse();
  const totalM = forwards[forwards.length - 1]?.distanceM ?? 0;

  return EFFORTS.flatMap(effort => {
    const {distanceM} = EFFORT_DETAILS[effort];
    if (totalM < distanceM - ROUNDING_M) {
      return [];
    }
    const coveredM = Math.min(distanceM, totalM);
    const quickestMs = Math.min(
      quickestEndingOnMark(forwards, coveredM),
      quickestEndingOnMark(mirrored, coveredM),
    );
    const elapsedS = Math.round((quickestMs / 1000) * (distanceM / coveredM));
    return [{effort, distanceM, elapsedS}];
  });
}
