export type Cancel = () => void;

/** Time is handed in everywhere, so that tests and the simulator can steer it. */
export interface Clock {
  /** Milliseconds since the epoch. */
  now(): number;
  after(delayMs: number, task: () => void): Cancel;
  every(intervalMs: number, task: () => void): Cancel;
}

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The real clock, for entry points to hand in. */
export const systemClock: Clock = {
  now: () => Date.now(),
  after(delayMs, task) {
    const timer = setTimeout(task, delayMs);
    return () => clearTimeout(timer);
  },
  every(intervalMs, task) {
    const timer = setInterval(task, intervalMs);
    return () => clearInterval(timer);
  },
};

/** A moment as the API and the database spell it. */
export const isoAt = (timeMs: number) => new Date(timeMs).toISOString();
