import {SECOND_MS} from '@stridekin/core/clock';
import type {Sensor} from '../../../src/device/sensors';
import type {Simulator} from '../simulator/Simulator';

const APPROXIMATE_ACCURACY_M = 2000;

export function simulatedSensors({clock, athlete, permissions}: Simulator) {
  /** `read` gives the last second's samples, or null when it may not. */
  function eachSecond<Sample>(read: () => Sample[] | null): Sensor<Sample> {
    return {
      watch: (onSample, onUnavailable) =>
        clock.every(SECOND_MS, () => {
          const samples = read();
          if (samples) {
            samples.forEach(sample => onSample(sample));
          } else {
            onUnavailable();
          }
        }),
    };
  }

  function readLocation() {
    const {location} = permissions.get();
    const fix = athlete.fix();
    const fixes = fix ? [fix] : [];
    if (location === 'approximate') {
      return fixes.map(each => ({...each, accuracyM: APPROXIMATE_ACCURACY_M}));
    }
    return location === 'granted' ? fixes : null;
  }

  const readHeartRate = () =>
    permissions.get().heartRate === 'granted' ? [athlete.heartRate()] : null;

  return {
    location: eachSecond(readLocation),
    motion: eachSecond(() => athlete.lastSecondOfMotion()),
    heartRate: eachSecond(readHeartRate),
  };
}
