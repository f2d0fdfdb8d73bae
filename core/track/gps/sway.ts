import type {Noise} from './NoiseMeter';

/** The share of each kind of noise that the smoother's frequency response passes. */
const PASSED = {drift: 0.51, white: 0.3};

/** Smoothing irons out small real bends too, so some sway is left to stand for them. */
const SHARE_REMOVED = 0.82;

const STRAY_M = {perSway: 30, perError: 8};

/** What noise leaves in a smoothed path. */
export interface Sway {
  /** The standard deviation of the false velocity, on each axis. */
  speedMps: number;
  /** How far it can carry someone who stands still. */
  strayM: number;
}

export const NO_SWAY: Sway = {speedMps: 0, strayM: 0};

export function swayOf({errorM, driftM}: Noise, smoothingS: number): Sway {
  const seconds = Math.max(1, smoothingS);
  const passed =
    (PASSED.drift * driftM) ** 2 + ((PASSED.white * errorM) / seconds) ** 2;
  const speedMps = SHARE_REMOVED * Math.sqrt(passed / seconds);
  const strayM = STRAY_M.perSway * speedMps + STRAY_M.perError * errorM;
  return {speedMps, strayM};
}

/** Sway lengthens a path. This undoes it, by inverting the Rice distribution's mean. */
export function withoutSway(seenM: number, swayM: number): number {
  const share = seenM && (swayM / seenM) ** 2;
  return seenM * Math.sqrt(Math.max(0, 1 - share - 0.9 * share ** 2));
}
