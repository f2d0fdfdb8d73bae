/** The most that one sharp turn or wild reading can count for. */
const MOST_SEEN = {metres: 2, timesUsual: 4};

/** A normal variable's standard deviation over its mean absolute value. */
const SIGMA_PER_MEAN = Math.sqrt(Math.PI / 2);

export interface Reading {
  t: number;
  metres: number;
}

/**
 * Over a short time real movement follows a parabola, so what four readings
 * leave over is noise. This is their third divided difference, scaled so that
 * for white noise its mean is the standard deviation. The times must differ.
 */
export function roughnessM(readings: Reading[], usualM: number): number {
  let difference = 0;
  let power = 0;
  for (const {t, metres} of readings) {
    let weight = 1;
    for (const other of readings) {
      weight /= t - other.t || 1;
    }
    difference += weight * metres;
    power += weight * weight;
  }
  return Math.min(
    (SIGMA_PER_MEAN * Math.abs(difference)) / Math.sqrt(power),
    MOST_SEEN.metres + MOST_SEEN.timesUsual * usualM,
  );
}
