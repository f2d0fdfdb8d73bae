import {SECOND_MS} from '@stridekin/core/clock';
import type {MotionSample} from '@stridekin/core/track/types';
import {Platform} from 'react-native';
import {accelerometer, setUpdateIntervalForType} from 'react-native-sensors';
import type {Sensor} from '../sensors';

const SAMPLES_PER_SECOND = 50;
const STANDARD_GRAVITY = 9.80665;

export const motion: Sensor<MotionSample> = {
  watch(onSample, onUnavailable) {
    // iOS measures in g, and with the opposite sign to Android's m/s².
    const scale = Platform.OS === 'ios' ? -STANDARD_GRAVITY : 1;

    setUpdateIntervalForType('accelerometer', SECOND_MS / SAMPLES_PER_SECOND);
    const subscription = accelerometer.subscribe({
      next: ({timestamp, x, y, z}) =>
        onSample({t: timestamp, x: x * scale, y: y * scale, z: z * scale}),
      error: onUnavailable,
    });
    return () => subscription.unsubscribe();
  },
};
