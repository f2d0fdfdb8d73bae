import {metresBetween, placeBetween} from '../geo';
import {secondsBetween, speedBetween} from '../points';
import type {Fix, LatLon} from '../types';
import {distanceOf, retrace, straighten, type Advance} from './advances';
import {NO_SWAY, type Sway} from './sway';

const AUTO_PAUSE_BELOW_MPS = 0.5;
const AUTO_PAUSE_AFTER_S = 10;

/** Sway seldom reaches this many times its usual speed. */
const FEIGNED_PER_SWAY = 2.5;

/** The centre of a wait is surer than any one fix, so less distance from it will do. */
const CENTRE_STRAY_SHARE = 0.6;

/** Progress that needs longer than this to outdo the straying is mostly noise. */
const STRAYING_S = 42;

/** Phones smooth their own fixes, which then drift without any jitter. */
const STRAY_ACCURACIES = 3;
const LEAST_STRAY_M = 4;

/** Three fixes at a stroll, on top of twice the feigned speed, end a wait. */
const SETTING_OFF = {fixes: 3, speedMps: 0.8};

/** Taking up to this many times as long as usual is slowing, not stopping. */
const MOST_SLOWING = 4;
const SLOWEST_USUAL_MPS = 0.5;
const SPEED_MEMORY_S = 20;

const MAX_WAITING = 180;

/**
 * Turns smoothed positions into distance and moving time. When the athlete
 * slows to a speed that noise could explain, positions wait until one is
 * clearly somewhere else. Only then is it known whether the wait was a stop,
 * whose wandering is dropped, or slow progress, which counts.
 */
export class Odometer {
  /** The last place that the athlete is known to have reached. */
  private anchor: Fix | null = null;
  private waiting: Fix[] = [];
  /** The mean of the anchor and the waiting positions. */
  private centre: LatLon | null = null;
  private usualMps: number | null = null;
  private sway = NO_SWAY;

  /** An odometer that can run ahead without changing this one. */
  copy(): Odometer {
    return Object.assign(new Odometer(), this, {waiting: [...this.waiting]});
  }

  add(fix: Fix, sway: Sway): Advance[] {
    const {anchor, waiting} = this;
    this.sway = sway;
    if (!anchor) {
      this.anchor = fix;
      return [{fix, distanceM: 0, movingS: 0}];
    }
    const speedMps = speedBetween(waiting[waiting.length - 1] ?? anchor, fix);
    const feignedMps = FEIGNED_PER_SWAY * sway.speedMps;
    const isFast = speedMps >= Math.max(AUTO_PAUSE_BELOW_MPS, feignedMps);
    if (isFast && waiting.length === 0 && this.usualMps !== null) {
      return this.stride(anchor, fix);
    }

    const earlier = waiting[waiting.length - SETTING_OFF.fixes];
    const isSettingOff =
      isFast &&
      earlier !== undefined &&
      speedBetween(earlier, fix) >= SETTING_OFF.speedMps + 2 * feignedMps;
    waiting.push(fix);
    const share = 1 / (waiting.length + 1);
    this.centre = placeBetween(this.centre ?? anchor, fix, share);
    if (isSettingOff || this.hasLeft(anchor, fix)) {
      return this.endWait(anchor, fix, Math.max(speedMps, feignedMps));
    }
    return straighten(
      anchor,
      waiting.splice(0, waiting.length - MAX_WAITING),
      0,
    );
  }

  /** Settles what is waiting, as no more positions will come. */
  finish(): {advances: Advance[]; isStopped: boolean} {
    const {anchor, waiting} = this;
    const last = waiting[waiting.length - 1];
    if (!anchor || !last) {
      return {advances: [], isStopped: false};
    }
    const isStopped = this.stoppedS(anchor, last, Infinity) > 0;
    const advances = isStopped
      ? straighten(anchor, waiting, 0)
      : this.endWait(anchor, last, Infinity);
    return {advances, isStopped};
  }

  private strayM(from: Fix, to: Fix): number {
    return Math.max(
      LEAST_STRAY_M,
      STRAY_ACCURACIES * Math.max(from.accuracyM ?? 0, to.accuracyM ?? 0),
      this.sway.strayM,
    );
  }

  private hasLeft(from: Fix, to: Fix): boolean {
    const strayM = this.strayM(from, to);
    return (
      metresBetween(from, to) > strayM &&
      (speedBetween(from, to) >= AUTO_PAUSE_BELOW_MPS ||
        metresBetween(this.centre ?? to, to) >= CENTRE_STRAY_SHARE * strayM)
    );
  }

  private stride(from: Fix, to: Fix): Advance[] {
    const advances = retrace(from, [to], this.sway.speedMps);
    const movingS = secondsBetween(from, to);
    this.reach(to, distanceOf(advances) / movingS, movingS);
    return advances;
  }

  /** The part of a wait that the speeds before and after it cannot explain. */
  private stoppedS(from: Fix, to: Fix, leavingMps: number): number {
    const slowerMps = Math.min(this.usualMps ?? Infinity, leavingMps);
    const travelS =
      metresBetween(from, to) / Math.max(slowerMps, SLOWEST_USUAL_MPS);
    const waitS = secondsBetween(from, to);
    const isStop =
      Math.round(waitS - travelS) >= AUTO_PAUSE_AFTER_S &&
      waitS > MOST_SLOWING * travelS;
    return isStop ? waitS - travelS : 0;
  }

  private endWait(from: Fix, to: Fix, leavingMps: number): Advance[] {
    const distanceM = metresBetween(from, to);
    const waitS = secondsBetween(from, to);
    const movingS = waitS - this.stoppedS(from, to, leavingMps);
    // A stop lowers the usual speed too, or a steep climb would be stop after stop.
    const speedMps =
      distanceM && distanceM / Math.min(waitS, MOST_SLOWING * movingS);
    this.reach(to, speedMps, movingS);

    const fixes = this.waiting.splice(0);
    const path = retrace(from, fixes, this.sway.speedMps);
    const progressMps = (distanceM + distanceOf(path)) / 2 / waitS;
    const noiseMps = Math.max(
      this.sway.speedMps,
      Math.min(AUTO_PAUSE_BELOW_MPS, this.strayM(from, to) / STRAYING_S),
    );
    const isMostlyNoise = movingS < waitS || progressMps < noiseMps;
    return isMostlyNoise ? straighten(from, fixes, movingS) : path;
  }

  private reach(fix: Fix, speedMps: number, movingS: number) {
    const usualMps = this.usualMps ?? speedMps;
    const weight = Math.min(1, movingS / SPEED_MEMORY_S);
    this.usualMps = usualMps + (speedMps - usualMps) * weight;
    this.anchor = fix;
    this.centre = null;
  }
}
