import {Platform, Vibration as Motor} from 'react-native';
import type {Vibration} from '../cues';

/** The length of every buzz on iOS, where it cannot be chosen. */
const BUZZ_MS = 400;
const GAP_MS = 200;

/** iOS takes the wait since the last start; Android a wait and then a length. */
function stepOf(index: number): number[] {
  if (Platform.OS === 'ios') {
    return [index === 0 ? 0 : BUZZ_MS + GAP_MS];
  }
  return [index === 0 ? 0 : GAP_MS, BUZZ_MS];
}

export const vibration: Vibration = {
  buzz(times) {
    const pattern = Array.from({length: times}, (_, index) => stepOf(index));
    Motor.vibrate(pattern.flat());
  },
};
