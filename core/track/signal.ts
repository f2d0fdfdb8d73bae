import type {Fix} from './types';

const WORST_USABLE_ACCURACY_M = 30;
const WORST_GOOD_ACCURACY_M = 12;
export const SIGNAL_LOST_AFTER_S = 15;

/** `weak` fixes arrive but cannot be used; `lost` ones have stopped coming. */
export type SignalQuality = 'searching' | 'good' | 'fair' | 'weak' | 'lost';

export function isUsableFix({t, lat, lon, accuracyM}: Fix): boolean {
  const isOnEarth = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  // Receivers say (0, 0), or a negative accuracy, when they have no position.
  const isBlank = (lat === 0 && lon === 0) || (accuracyM ?? 0) < 0;
  const isVague = (accuracyM ?? 0) > WORST_USABLE_ACCURACY_M;
  return Number.isFinite(t) && isOnEarth && !isBlank && !isVague;
}

/** Judges the signal by the newest fix, before a recording too. */
export function signalQuality(newest: Fix | null, now: number): SignalQuality {
  if (!newest) {
    return 'searching';
  }
  if (now - newest.t > SIGNAL_LOST_AFTER_S * 1000) {
    return 'lost';
  }
  if (!isUsableFix(newest)) {
    return 'weak';
  }
  return (newest.accuracyM ?? 0) <= WORST_GOOD_ACCURACY_M ? 'good' : 'fair';
}
