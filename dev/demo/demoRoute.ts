import type {SessionStep, StepEffort} from '@stridekin/core/plan/types';
import type {Route} from '@stridekin/core/track/types';
import {parkLoop} from '../parkLoop';

/** Speed at each effort, against the athlete's easy one. */
const BRISKNESS: Partial<Record<StepEffort, number>> = {
  jog: 0.92,
  brisk: 1.2,
  threshold: 1.2,
  interval: 1.31,
  stride: 1.35,
};

interface Lap {
  start: number;
  /** The easy speed, or a race's own. */
  speedMps: number;
  durationS: number;
  /** Without any, the effort is even. */
  steps?: SessionStep[];
  /** Without one, no heart rate is recorded. */
  bpm?: number;
  indoors?: boolean;
  points?: number;
}

function brisknessAt(seconds: number, steps: SessionStep[]): number {
  let endS = 0;
  const step = steps.find(each => seconds < (endS += each.seconds));
  return BRISKNESS[step?.effort ?? 'easy'] ?? 1;
}

/** One lap of the park, slower uphill, with a heart rate that follows the work. */
export function demoRoute(lap: Lap): Route {
  const {start, durationS, speedMps, steps = [], bpm, indoors} = lap;
  const {points = 120} = lap;
  const stepS = durationS / points;
  let distanceM = 0;
  const readings = Array.from({length: points + 1}, (_, index) => {
    const movingS = index * stepS;
    const turn = (2 * Math.PI * index) / points;
    const uphill = Math.sin(turn) + 0.6 * Math.cos(3 * turn);
    const surge = brisknessAt(movingS, steps) - 1;
    const wobble = 0.02 * Math.sin(10 * turn + start) * Math.sin(4 * turn);
    const warmingUp = 0.3 * Math.exp(-movingS / 120);
    const work = 1 + 0.03 * uphill + 0.75 * surge + wobble - warmingUp;
    const reading = {
      t: start + Math.round(movingS * 1000),
      accuracyM: null,
      hr: bpm ? Math.round(bpm * work) : null,
      distanceM,
      movingS,
    };
    distanceM += speedMps * stepS * (1 - 0.04 * uphill + surge + wobble);
    return reading;
  });
  const placeAt = indoors
    ? () => ({lat: null, lon: null, altM: null})
    : parkLoop(distanceM);
  return [readings.map(each => ({...each, ...placeAt(each.distanceM)}))];
}
