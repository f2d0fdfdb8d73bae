import {SECOND_MS, type Clock} from '@stridekin/core/clock';
import type {Fix} from '@stridekin/core/track/types';

const HARMLESS_SKEW_MS = 5 * SECOND_MS;
const DELIVERY_JITTER_MS = 400;

/**
 * Android may date fixes by the satellites, while the phone's clock is minutes
 * off. Two fixes in a row that are equally late show such a skew; a remembered
 * fix or a delayed batch does not, and keeps its age.
 */
export function onDeviceClock(clock: Clock, onFix: (fix: Fix) => void) {
  let skewMs = 0;
  let previous = {t: Infinity, lateMs: 0};
  return (fix: Fix): void => {
    const lateMs = clock.now() - fix.t;
    const isSteady =
      fix.t - previous.t > DELIVERY_JITTER_MS &&
      Math.abs(lateMs - previous.lateMs) <= DELIVERY_JITTER_MS;
    previous = {t: fix.t, lateMs};
    if (isSteady && Math.abs(lateMs - skewMs) > HARMLESS_SKEW_MS) {
      skewMs = lateMs;
    }
    const isFromFuture = skewMs - lateMs > HARMLESS_SKEW_MS;
    if (!isFromFuture) {
      onFix({...fix, t: fix.t + skewMs});
    }
  };
}
