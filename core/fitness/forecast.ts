import {METRES_PER_UNIT} from '../units';
import type {Fitness} from './paces';
import {raceTimeAt} from './vdot';

export interface Forecast {
  likelyS: number;
  fastS: number;
  slowS: number;
}

const MARATHON_M = 42_195;
/** Midway between a half and a marathon. */
const MARATHON_MODEL_FROM_M = 31_646;
const FARTHEST_FORECAST_M = 50_000;

/** The range widens for a race over this many times the evidence's distance. */
const FAR_REACH = 2.5;

function riegelTime(elapsedS: number, fromM: number, toM: number): number {
  return elapsedS * (toM / fromM) ** 1.07;
}

/** Vickers and Vertosick's model 1 (doi:10.1186/s13102-016-0052-y). */
export function marathonTime(
  distanceM: number,
  elapsedS: number,
  weeklyM: number,
): number {
  const riegelMps = MARATHON_M / riegelTime(elapsedS, distanceM, MARATHON_M);
  const weeklyMiles = weeklyM / METRES_PER_UNIT.mi;
  const speedMps =
    0.16018617 + 0.83076202 * riegelMps + 0.06423826 * (weeklyMiles / 10);
  return MARATHON_M / speedMps;
}

const around = (likelyS: number, faster: number, slower: number) => ({
  likelyS,
  fastS: likelyS * (1 - faster),
  slowS: likelyS * (1 + slower),
});

/** A finish time at today's fitness; null for an ultra, which no model fits. */
export function forecastOf(
  {vdot, evidence}: Fitness,
  raceDistanceM: number,
  weeklyM: number,
): Forecast | null {
  if (raceDistanceM > FARTHEST_FORECAST_M) {
    return null;
  }
  if (raceDistanceM < MARATHON_MODEL_FROM_M) {
    const likelyS = raceTimeAt(vdot, raceDistanceM);
    return raceDistanceM > evidence.distanceM * FAR_REACH
      ? around(likelyS, 0.02, 0.07)
      : around(likelyS, 0.02, 0.03);
  }
  // A marathon already run needs no correction for the distance.
  const shownS = raceTimeAt(vdot, evidence.distanceM);
  const marathonS =
    evidence.distanceM < MARATHON_MODEL_FROM_M
      ? marathonTime(evidence.distanceM, shownS, weeklyM)
      : raceTimeAt(vdot, MARATHON_M);
  return around(riegelTime(marathonS, MARATHON_M, raceDistanceM), 0.05, 0.08);
}
