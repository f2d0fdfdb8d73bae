import {thin} from './points';
import type {HeartRateSample} from './types';

export const HEART_RATE_RANGE = {min: 20, max: 254};
const FRESH_FOR_MS = 10_000;
const MAX_WAITING = 1024;

function bpmAt(t: number, sample: HeartRateSample | null): number | null {
  return sample && t - sample.t <= FRESH_FOR_MS ? sample.bpm : null;
}

/** Holds heart-rate readings until the route's points catch up with them. */
export class HeartRateLog {
  private waiting: HeartRateSample[] = [];
  private newest: HeartRateSample | null = null;
  private lastTaken: HeartRateSample | null = null;

  add({t, bpm}: HeartRateSample) {
    const isPossible =
      bpm >= HEART_RATE_RANGE.min && bpm <= HEART_RATE_RANGE.max;
    if (!isPossible || !(t > (this.newest?.t ?? -Infinity))) {
      return;
    }
    this.newest = {t, bpm: Math.round(bpm)};
    this.waiting.push(this.newest);
    if (this.waiting.length > MAX_WAITING) {
      this.waiting = thin(this.waiting, 2);
    }
  }

  current(now: number): number | null {
    return bpmAt(now, this.newest);
  }

  /** Removes the readings up to a moment, and gives the heart rate then. */
  takeUntil(t: number) {
    const firstLater = this.waiting.findIndex(sample => sample.t > t);
    const count = firstLater < 0 ? this.waiting.length : firstLater;
    const readings = this.waiting.splice(0, count);
    this.lastTaken = readings[count - 1] ?? this.lastTaken;
    return {readings, bpm: bpmAt(t, this.lastTaken)};
  }
}
