import type {EngineOptions, EngineStatus} from './Engine';
import {HeartRateLog} from './HeartRateLog';
import {barePoint, pointBetween} from './points';
import {RouteTally, type RouteTotals} from './totals';
import type {Fix, HeartRateSample, RoutePoint} from './types';

/** Between points further apart, heart rate gets points of its own. */
const HEART_RATE_SPACING_MS = 5000;

export interface Progress {
  distanceM: number;
  movingS: number;
}

/**
 * What the engines share: it turns their progress into points, adds heart
 * rate, and keeps the pauses and the totals.
 */
export class RouteWriter {
  readonly heartRate = new HeartRateLog();
  private readonly tally = new RouteTally();
  private last: RoutePoint;
  private isPaused = false;

  constructor(private readonly options: EngineOptions) {
    this.last = barePoint(options.startT);
    this.handOut(this.last, true);
  }

  get paused(): boolean {
    return this.isPaused;
  }

  /** The time of the newest point. */
  get writtenT(): number {
    return this.last.t;
  }

  get totals(): RouteTotals {
    return this.tally.totals;
  }

  /** The time on the clock since the newest point. */
  unwrittenS(now: number): number {
    return this.isPaused ? 0 : Math.max(0, now - this.last.t) / 1000;
  }

  /** Adds a point, given the progress since the one before. */
  write(moment: Fix | {t: number}, gained: Progress) {
    const t = Math.max(moment.t, this.last.t);
    const distanceM = this.last.distanceM + gained.distanceM;
    const movingS = this.last.movingS + gained.movingS;
    const bare = barePoint(t, distanceM, movingS);
    const {readings, bpm} = this.heartRate.takeUntil(t);
    this.writeHeartRates(readings, bare);
    this.handOut({...bare, ...moment, t, hr: bpm}, false);
  }

  pause() {
    this.isPaused = true;
  }

  resume(t: number) {
    if (this.isPaused) {
      this.isPaused = false;
      const {distanceM, movingS} = this.last;
      this.handOut(
        barePoint(Math.max(t, this.last.t), distanceM, movingS),
        true,
      );
    }
  }

  /** `unwritten` is the progress since the newest point. */
  status(now: number, unwritten: Progress): Omit<EngineStatus, 'speedMps'> {
    const {totals} = this;
    return {
      ...totals,
      distanceM: totals.distanceM + unwritten.distanceM,
      movingS: totals.movingS + unwritten.movingS,
      timerS: totals.timerS + this.unwrittenS(now),
      elapsedS: totals.elapsedS + Math.max(0, now - this.last.t) / 1000,
      paused: this.isPaused,
      hr: this.heartRate.current(now),
    };
  }

  private writeHeartRates(readings: HeartRateSample[], next: RoutePoint) {
    for (const {t, bpm} of readings) {
      if (Math.min(t - this.last.t, next.t - t) >= HEART_RATE_SPACING_MS) {
        const share = (t - this.last.t) / (next.t - this.last.t);
        this.handOut({...pointBetween(this.last, next, share), hr: bpm}, false);
      }
    }
  }

  private handOut(point: RoutePoint, startsStretch: boolean) {
    this.last = point;
    this.tally.add(point, startsStretch);
    this.options.onPoint?.(point, startsStretch);
  }
}
