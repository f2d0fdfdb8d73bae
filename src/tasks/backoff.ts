import {SECOND_MS} from '@stridekin/core/clock';

/** Doubles from a second, with jitter so that phones do not return as one. */
export function backoffMs(failures: number, longestMs: number): number {
  const full = Math.min(longestMs, SECOND_MS * 2 ** (failures - 1));
  return Math.round(full * (0.5 + Math.random() / 2));
}
