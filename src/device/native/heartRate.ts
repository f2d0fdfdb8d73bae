import {SECOND_MS, type Clock} from '@stridekin/core/clock';
import type {HeartRateSample} from '@stridekin/core/track/types';
import {DeviceEventEmitter, NativeModules} from 'react-native';
import type {Sensor} from '../sensors';

/** HeartRateModule.kt in android/wear. It reports 0 when it feels no pulse. */
interface HeartRateModule {
  start(): Promise<boolean>;
  stop(): void;
}

/** No pulse is this steady: a longer silence means that the sensor stopped. */
const READING_HOLDS_MS = 30 * SECOND_MS;

/** Android reports only changes, so the last one is repeated each second. */
export function createHeartRate(clock: Clock): Sensor<HeartRateSample> {
  const sensor: HeartRateModule = NativeModules.HeartRate;
  return {
    watch(onSample, onUnavailable) {
      let last = {t: 0, bpm: 0};
      const changes = DeviceEventEmitter.addListener(
        'heartRateDidChange',
        (bpm: number) => {
          last = {t: clock.now(), bpm};
        },
      );
      const stopSampling = clock.every(SECOND_MS, () => {
        const t = clock.now();
        if (last.bpm > 0 && t - last.t <= READING_HOLDS_MS) {
          onSample({t, bpm: last.bpm});
        }
      });
      sensor.start().then(runs => runs || onUnavailable(), onUnavailable);
      return () => {
        stopSampling();
        changes.remove();
        sensor.stop();
      };
    },
  };
}
