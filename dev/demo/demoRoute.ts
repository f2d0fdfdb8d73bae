import type {Route, RoutePoint} from '@stridekin/core/track/types';
import {parkLoop} from '../parkLoop';

const POINTS = 120;

export interface Outing {
  start: number;
  durationS: number;
  speedMps: number;
  /** Without one, no heart rate is recorded. */
  bpm?: number;
  /** Alternates fast and slow stretches. */
  surges?: boolean;
  indoors?: boolean;
}

/** One lap of the park, slower uphill, with a heart rate that follows the work. */
export function demoRoute(outing: Outing): Route {
  const {start, durationS, speedMps, bpm, surges, indoors} = outing;
  const placeAt = parkLoop(speedMps * durationS * 1.01);
  const stepS = durationS / POINTS;
  const points: RoutePoint[] = [];
  let distanceM = 0;
  for (let index = 0; index <= POINTS; index++) {
    const turn = (2 * Math.PI * index) / POINTS;
    const uphill = Math.sin(turn) + 0.6 * Math.cos(3 * turn);
    const surge = surges ? 0.14 * Math.tanh(4 * Math.sin(5 * turn - 1)) : 0;
    const wobble =
      0.02 * Math.sin(0.53 * index + start) * Math.sin(0.19 * index);
    const warmingUp = 0.3 * Math.exp((-index * stepS) / 120);
    const work = 1 + 0.03 * uphill + 0.6 * surge + wobble - warmingUp;
    points.push({
      t: start + Math.round(index * stepS * 1000),
      ...(indoors ? {lat: null, lon: null, altM: null} : placeAt(distanceM)),
      accuracyM: null,
      hr: bpm ? Math.round(bpm * work) : null,
      distanceM,
      movingS: index * stepS,
    });
    distanceM += speedMps * stepS * (1 - 0.04 * uphill + surge + wobble);
  }
  return [points];
}
