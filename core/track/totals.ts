import {AscentMeter} from './AscentMeter';
import {forEachPoint, secondsBetween} from './points';
import type {Route, RoutePoint} from './types';
import {WeightedMean} from './WeightedMean';

export interface RouteTotals {
  distanceM: number;
  /** Without any pause. */
  movingS: number;
  /** Without manual pauses. */
  timerS: number;
  /** From start to finish. */
  elapsedS: number;
  /** Null without altitudes. */
  elevGainM: number | null;
  avgHr: number | null;
  maxHr: number | null;
}

/** Keeps the totals of a route that arrives a point at a time. */
export class RouteTally {
  private readonly ascent = new AscentMeter();
  private readonly heartRate = new WeightedMean();
  private last: RoutePoint | null = null;
  private timerMs = 0;
  private elapsedMs = 0;
  private hasAltitude = false;
  private maxHr: number | null = null;

  add(point: RoutePoint, startsStretch: boolean) {
    const previous = this.last ?? point;
    this.last = point;
    this.elapsedMs += point.t - previous.t;
    if (startsStretch) {
      this.ascent.interrupt();
    } else {
      this.timerMs += point.t - previous.t;
      this.heartRate.add(point.hr, secondsBetween(previous, point));
    }
    if (point.altM !== null) {
      this.hasAltitude = true;
      this.ascent.add(point.t, point.altM);
    }
    if (point.hr !== null) {
      this.maxHr = Math.max(this.maxHr ?? 0, Math.round(point.hr));
    }
  }

  get totals(): RouteTotals {
    return {
      distanceM: this.last?.distanceM ?? 0,
      movingS: this.last?.movingS ?? 0,
      timerS: this.timerMs / 1000,
      elapsedS: this.elapsedMs / 1000,
      elevGainM: this.hasAltitude ? this.ascent.gainM : null,
      avgHr: this.heartRate.rounded ?? this.maxHr,
      maxHr: this.maxHr,
    };
  }
}

export function routeTotals(route: Route): RouteTotals {
  const tally = new RouteTally();
  forEachPoint(route, (point, startsStretch) =>
    tally.add(point, startsStretch),
  );
  return tally.totals;
}
