import type {Cancel} from '@stridekin/core/clock';

/** Runs from `watch` until the returned function is called. */
export interface Sensor<Sample> {
  watch(
    onSample: (sample: Sample) => void,
    /** The sensor is missing or switched off. Samples may still follow. */
    onUnavailable: () => void,
  ): Cancel;
}
