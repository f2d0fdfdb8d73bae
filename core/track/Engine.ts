import type {RouteTotals} from './totals';
import type {HeartRateSample, PointListener} from './types';

export interface EngineOptions {
  /** When the athlete pressed Start, in epoch milliseconds. */
  startT: number;
  /** Gets each point once it is final. The engine keeps none. */
  onPoint?: PointListener;
}

/** The totals up to this moment, and what the athlete is doing now. */
export interface EngineStatus extends RouteTotals {
  /** Paused by the athlete. */
  paused: boolean;
  /** Steadied over the last seconds; null when still or not known. */
  speedMps: number | null;
  hr: number | null;
}

/**
 * Turns samples into a route. The same calls in the same order give the same
 * points, however often `status` is read between them.
 */
export interface Engine {
  addHeartRate(sample: HeartRateSample): void;
  pause(t: number): void;
  resume(t: number): void;
  /** Hands out the last points, and returns the totals of the whole route. */
  finish(t: number): RouteTotals;
  status(now: number): EngineStatus;
}
