const SAMPLES_REMEMBERED = 60;
const FIRST_GUESS_WORTH = 3;

/** The most that one sharp turn or wild reading can count for. */
const MOST_SEEN = {metres: 2, jitters: 4};
const LEAST_JITTER_M = 0.02;

/** A normal variable's standard deviation over its mean absolute value. */
const SIGMA_PER_MEAN = Math.sqrt(Math.PI / 2);

/**
 * Measures a sensor's noise from its own readings. Over a short time real
 * movement follows a parabola, so what four readings leave over is noise.
 */
export class JitterMeter<Reading extends {t: number}> {
  private readonly recent: Reading[] = [];
  private count = FIRST_GUESS_WORTH;

  constructor(
    private sigmaM: number,
    private readonly toMetres: (readings: Reading[]) => number[],
  ) {}

  /** The standard deviation of the noise from one reading to the next. */
  get jitterM(): number {
    return Math.max(this.sigmaM, LEAST_JITTER_M);
  }

  /** Readings must come in strict time order. */
  add(reading: Reading) {
    this.recent.push(reading);
    if (this.recent.length < 4) {
      return;
    }
    const mostM = MOST_SEEN.metres + MOST_SEEN.jitters * this.jitterM;
    const seenM = Math.min(this.leftOverM(), mostM);
    this.count = Math.min(this.count + 1, SAMPLES_REMEMBERED);
    this.sigmaM += (seenM - this.sigmaM) / this.count;
    this.recent.shift();
  }

  /** The third divided difference, scaled so that white noise keeps its size. */
  private leftOverM(): number {
    const metres = this.toMetres(this.recent);
    let difference = 0;
    let squares = 0;
    for (const [at, {t}] of this.recent.entries()) {
      let weight = 1;
      for (const other of this.recent) {
        weight /= t - other.t || 1;
      }
      difference += weight * (metres[at] ?? 0);
      squares += weight * weight;
    }
    return (SIGMA_PER_MEAN * Math.abs(difference)) / Math.sqrt(squares);
  }
}
