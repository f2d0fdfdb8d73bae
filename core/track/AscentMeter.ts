import {clamp, median} from '../numbers';
import {FadingMean} from './FadingMean';
import {secondsBetween} from './points';
import {roughnessM, type Reading} from './roughness';

/** A median over this long removes spikes and flicker, and leaves drift. */
const BLOCK_MS = 10_000;

const FIRST_DRIFT_GUESS_M = 1;
const DRIFT_MEMORY = {guessWorth: 3, remembered: 60};
const SMOOTHING_S = {perDriftSquared: 20, most: 45};
const LEAST_CLIMB_M = {least: 3, perDrift: 6, most: 14};

/**
 * Adds up climbs, one altitude at a time. A climb counts in full, from valley
 * to peak, once it is higher than noise could make it. A barometer's steady
 * readings are followed closely; drifting GPS heights are smoothed first.
 */
export class AscentMeter {
  private readonly drift = new FadingMean(FIRST_DRIFT_GUESS_M, DRIFT_MEMORY);
  private readonly medians: Reading[] = [];
  private readonly block: Reading[] = [];
  private smoothed: Reading | null = null;
  private isClimbing = false;
  /** The top of this climb so far, or else the bottom of this descent. */
  private extremeM = 0;
  private climbedM = 0;

  get gainM(): number {
    return this.climbedM;
  }

  add(t: number, altM: number) {
    if (t - (this.block[0]?.t ?? t) >= BLOCK_MS) {
      this.endBlock();
    }
    this.block.push({t, metres: altM});
  }

  /** Height gained before the next altitude does not count. */
  interrupt() {
    this.endBlock();
    this.smoothed = null;
  }

  private endBlock() {
    const heights = this.block.splice(0);
    if (heights.length > 0) {
      this.smooth({
        t: median(heights.map(height => height.t)),
        metres: median(heights.map(height => height.metres)),
      });
    }
  }

  private smooth(height: Reading) {
    const previous = this.smoothed;
    if (!previous) {
      this.smoothed = height;
      this.extremeM = height.metres;
      this.isClimbing = false;
      return;
    }
    const driftM = this.measureDrift(height);
    const seconds = secondsBetween(previous, height);
    const smoothingS = Math.min(
      SMOOTHING_S.perDriftSquared * driftM ** 2,
      SMOOTHING_S.most,
    );
    const weight = seconds / (seconds + smoothingS);
    const altM = previous.metres + (height.metres - previous.metres) * weight;
    this.smoothed = {t: height.t, metres: altM};

    const {least, perDrift, most} = LEAST_CLIMB_M;
    this.follow(altM, clamp(perDrift * driftM, least, most));
  }

  private measureDrift(height: Reading): number {
    this.medians.push(height);
    if (this.medians.length === 4) {
      this.drift.add(roughnessM(this.medians, this.drift.value));
      this.medians.shift();
    }
    return this.drift.value;
  }

  private follow(altM: number, leastClimbM: number) {
    const riseM = altM - this.extremeM;
    const turnsRound = (this.isClimbing ? -riseM : riseM) >= leastClimbM;
    if (turnsRound) {
      this.isClimbing = !this.isClimbing;
    }
    const goesOn = this.isClimbing ? riseM > 0 : riseM < 0;
    if (goesOn) {
      this.climbedM += Math.max(0, riseM);
      this.extremeM = altM;
    }
  }
}
