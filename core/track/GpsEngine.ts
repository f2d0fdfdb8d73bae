import type {GpsActivity} from '../workout/activity';
import type {Engine, EngineOptions, EngineStatus} from './Engine';
import {metresBetween} from './geo';
import {secondsBetween} from './points';
import {RouteWriter} from './RouteWriter';
import type {SignalQuality} from './signal';
import type {RouteTotals} from './totals';
import type {Fix, HeartRateSample, LatLon} from './types';

export interface GpsOptions extends EngineOptions {
  activity: GpsActivity;
  autoPause: boolean;
}

export interface GpsStatus extends EngineStatus {
  autoPaused: boolean;
  signal: SignalQuality;
  position: LatLon | null;
}

export class GpsEngine implements Engine {
  private readonly writer: RouteWriter;
  private last: Fix | null = null;
  private speedMps: number | null = null;

  constructor(options: GpsOptions) {
    this.writer = new RouteWriter(options);
  }

  addFix(fix: Fix) {
    const from = this.last ?? fix;
    const distanceM = metresBetween(from, fix);
    const movingS = secondsBetween(from, fix);
    if (
      this.writer.paused ||
      (fix.accuracyM ?? 0) > 30 ||
      distanceM > 40 * movingS
    ) {
      return;
    }
    this.writer.write(fix, {distanceM, movingS});
    this.speedMps = movingS > 0 ? distanceM / movingS : null;
    this.last = fix;
  }

  addHeartRate(sample: HeartRateSample) {
    this.writer.heartRate.add(sample);
  }

  pause(t: number) {
    if (!this.writer.paused) {
      this.writer.write({t}, {distanceM: 0, movingS: 0});
      this.writer.pause();
      this.last = null;
    }
  }

  resume(t: number) {
    this.writer.resume(t);
  }

  finish(t: number): RouteTotals {
    this.pause(t);
    return this.writer.totals;
  }

  status(now: number): GpsStatus {
    return {
      ...this.writer.status(now, {distanceM: 0, movingS: 0}),
      speedMps: this.speedMps,
      autoPaused: false,
      signal: this.last ? 'good' : 'searching',
      position: this.last,
    };
  }
}
