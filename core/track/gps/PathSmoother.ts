import {moveBy, offsetBetween, type Offset} from '../geo';
import {secondsBetween} from '../points';
import type {Fix} from '../types';

/** In a second, velocity changes by about this share of the speed… */
const AGILITY = 0.11;
/** …and someone slower can still set off at any moment. */
const SLOWEST_ASSUMED_MPS = 3.5;

/** Later fixes barely move a position that is this many smoothing times old. */
const SETTLING_TIMES = 3;
const MAX_UNSETTLED = 20;

const LEAST_NOISE = 0.01 ** 2;
const UNKNOWN_SPEED_VARIANCE = 30 ** 2;

/** How an error goes with the errors of the newest position and velocity. */
interface Covariance {
  position: number;
  velocity: number;
}

interface Unsettled {
  fix: Fix;
  correction: Offset;
  covariance: Covariance;
}

const NO_OFFSET: Offset = {east: 0, north: 0};

function plus(offset: Offset, other: Offset, times: number): Offset {
  return {
    east: offset.east + other.east * times,
    north: offset.north + other.north * times,
  };
}

function corrected({fix, correction}: Unsettled): Fix {
  const {lat, lon} = moveBy(fix, correction);
  return {...fix, lat, lon};
}

/**
 * A constant-velocity Kalman filter with fixed-lag smoothing: each fix also
 * corrects the few before it, so corners are neither cut nor overshot. It
 * smooths as much as the noise calls for, and leaves a clean track alone.
 */
export class PathSmoother {
  /** About how many seconds each position is averaged over. */
  smoothingS = 0;

  private readonly recent: Unsettled[] = [];
  private velocity = NO_OFFSET;
  private velocityVariance = UNKNOWN_SPEED_VARIANCE;

  /** The newest positions, which later fixes may still move. */
  get unsettled(): Fix[] {
    return this.recent.map(corrected);
  }

  /** Returns the positions that this fix has settled. */
  add(fix: Fix, errorM: number): Fix[] {
    const noise = Math.max(errorM ** 2, LEAST_NOISE);
    const newest = this.recent[this.recent.length - 1];
    if (!newest) {
      const covariance = {position: noise, velocity: 0};
      this.recent.push({fix, correction: NO_OFFSET, covariance});
      return [];
    }
    const {east, north} = this.velocity;
    const manoeuvre =
      AGILITY ** 2 * (east ** 2 + north ** 2 + SLOWEST_ASSUMED_MPS ** 2);
    this.correct(this.predict(newest, fix, manoeuvre), noise);

    const spacingS = secondsBetween(newest.fix, fix);
    this.smoothingS = ((noise * spacingS) / manoeuvre) ** 0.25;
    const settlingS = SETTLING_TIMES * this.smoothingS;
    const settled = Math.max(
      this.recent.findIndex(old => secondsBetween(old.fix, fix) < settlingS),
      this.recent.length - MAX_UNSETTLED,
    );
    return this.recent.splice(0, settled).map(corrected);
  }

  private predict(newest: Unsettled, fix: Fix, manoeuvre: number): Unsettled {
    const dt = secondsBetween(newest.fix, fix);
    const {position, velocity} = newest.covariance;
    const drift = dt * this.velocityVariance;
    const lastPlace = plus(
      offsetBetween(fix, newest.fix),
      newest.correction,
      1,
    );
    const predicted = {
      fix,
      correction: plus(lastPlace, this.velocity, dt),
      covariance: {
        position:
          position + dt * (2 * velocity + drift) + (manoeuvre * dt ** 3) / 3,
        velocity: velocity + drift + (manoeuvre * dt ** 2) / 2,
      },
    };
    for (const {covariance} of this.recent) {
      covariance.position += dt * covariance.velocity;
    }
    this.velocityVariance += manoeuvre * dt;
    this.recent.push(predicted);
    return predicted;
  }

  private correct(predicted: Unsettled, noise: number) {
    const miss = predicted.correction;
    const {position, velocity} = predicted.covariance;
    const missVariance = position + noise;
    for (const entry of this.recent) {
      const gain = entry.covariance.position / missVariance;
      entry.correction = plus(entry.correction, miss, -gain);
      entry.covariance.position = gain * noise;
      entry.covariance.velocity -= gain * velocity;
    }
    this.velocity = plus(this.velocity, miss, -velocity / missVariance);
    this.velocityVariance -= velocity ** 2 / missVariance;
  }
}
