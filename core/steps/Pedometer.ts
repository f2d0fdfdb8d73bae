import type {MotionSample} from '../track/types';
import type {Gait} from './stepLengths';

/** The steps counted since the last report. Small enough to store and replay. */
export interface StepReport {
  t: number;
  steps: number;
  gait: Gait;
  /** Steps a minute. */
  cadence: number;
}

/** Counts steps in accelerometer samples. */
export class Pedometer {
  private lastStepT = -Infinity;
  private isHigh = false;

  add({t, x, y, z}: MotionSample): StepReport | null {
    const wasHigh = this.isHigh;
    this.isHigh = Math.hypot(x, y, z) > (wasHigh ? 9.8 : 10.8);
    if (!this.isHigh || wasHigh || t - this.lastStepT < 250) {
      return null;
    }
    const cadence = Math.round(60_000 / (t - this.lastStepT));
    this.lastStepT = t;
    return {t, steps: 1, cadence, gait: cadence > 140 ? 'run' : 'walk'};
  }
}
