import {SECOND_MS, type Clock} from '@stridekin/core/clock';
import type {
  Fix,
  HeartRateSample,
  MotionSample,
} from '@stridekin/core/track/types';
import type {Observable} from '../../../src/tasks/Observable';
import {parkLoop} from '../../parkLoop';

export const GAITS = {
  stand: {label: 'Stand', speedMps: 0, stepsPerMin: 0, bounce: 0, bpm: 75},
  walk: {label: 'Walk', speedMps: 1.6, stepsPerMin: 116, bounce: 2.5, bpm: 105},
  run: {label: 'Run', speedMps: 3.125, stepsPerMin: 168, bounce: 8, bpm: 152},
  cycle: {label: 'Cycle', speedMps: 6.25, stepsPerMin: 0, bounce: 0, bpm: 135},
};
export type Gait = keyof typeof GAITS;

export const RECEPTIONS = {
  good: {label: 'Good', accuracyM: 5, scatterM: 0},
  weak: {label: 'Weak', accuracyM: 22, scatterM: 8},
  none: {label: 'None', accuracyM: null, scatterM: 0},
};
export type Reception = keyof typeof RECEPTIONS;

const GRAVITY = 9.81;
const MOTION_HZ = 50;
const DEGREES_PER_METRE = 9e-6;

const placeAt = parkLoop(5000);
const jitter = (size: number) => (Math.random() * 2 - 1) * size;

/** Goes round a park, and says what the sensors would make of it. */
export class Athlete {
  constructor(
    private readonly clock: Clock,
    readonly gait: Observable<Gait>,
    readonly reception: Observable<Reception>,
    private readonly coveredM: Observable<number>,
  ) {
    clock.every(SECOND_MS, () => coveredM.set(coveredM.get() + this.speedMps));
  }

  get speedMps(): number {
    return GAITS[this.gait.get()].speedMps;
  }

  fix(): Fix | null {
    const {accuracyM, scatterM} = RECEPTIONS[this.reception.get()];
    if (accuracyM === null) {
      return null;
    }
    const {lat, lon, altM} = placeAt(this.coveredM.get());
    return {
      t: this.clock.now(),
      lat: lat + jitter(scatterM * DEGREES_PER_METRE),
      lon: lon + jitter(scatterM * DEGREES_PER_METRE),
      altM: altM + jitter(scatterM),
      accuracyM,
    };
  }

  lastSecondOfMotion(): MotionSample[] {
    const {stepsPerMin, bounce} = GAITS[this.gait.get()];
    return Array.from({length: MOTION_HZ}, (_, index) => {
      const agoMs = ((MOTION_HZ - 1 - index) * SECOND_MS) / MOTION_HZ;
      const t = this.clock.now() - agoMs;
      const phase = 2 * Math.PI * (stepsPerMin / 60) * (t / SECOND_MS);
      const y = GRAVITY + bounce * Math.sin(phase);
      return {t, x: jitter(0.03), y, z: jitter(0.03)};
    });
  }

  heartRate(): HeartRateSample {
    const t = this.clock.now();
    const drift = 6 * Math.sin(t / (40 * SECOND_MS));
    return {t, bpm: Math.round(GAITS[this.gait.get()].bpm + drift)};
  }
}
