import {SECOND_MS, type Clock} from '@stridekin/core/clock';

const TOLERATED_MS = 5 * SECOND_MS;
const JITTER_MS = SECOND_MS;
const PROOF_MS = 3 * SECOND_MS;

/**
 * A receiver may stamp fixes with satellite time, while the recorder goes by
 * the device's clock, which can be minutes off. This moves them onto that
 * clock, and keeps the intervals between them as they were measured.
 */
export class FixTimes {
  private offsetMs = 0;
  private late: {byMs: number; since: number} | null = null;

  constructor(private readonly clock: Clock) {}

  onDeviceClock(timestamp: number): number {
    const now = this.clock.now();
    const lagMs = now - timestamp;
    const ageMs = lagMs - this.offsetMs;
    if (ageMs <= TOLERATED_MS) {
      this.late = null;
    } else if (!this.late || Math.abs(lagMs - this.late.byMs) > JITTER_MS) {
      this.late = {byMs: lagMs, since: now};
    }

    // One late fix is merely old. Only a steady stream of them blames the clock.
    const isClockAhead = this.late && now - this.late.since >= PROOF_MS;
    const isClockBehind = ageMs < -TOLERATED_MS;
    if (isClockAhead || isClockBehind) {
      this.offsetMs = lagMs;
    }
    return Math.round(timestamp + this.offsetMs);
  }
}
