export const SHORTEST_MIN = 5;

/** The last days before a race hold nothing hard, and the very last little. */
export const CALM_DAYS = 3;
export const SHORT_DAYS = 2;
export const SHORT_DAY_MIN = 20;

/** How far after its own day a check-in reaches. */
export const CHECK_IN_REACH_DAYS = 3;

/** How far ahead a plan without a race is built. */
export const ROLLING_WEEKS = 12;

/** How far back a plan carries sessions and workouts. */
export const RECENT_DAYS = 42;

/** In whole numbers, since `90 * 0.7` is a little under 63. */
export const percentOf = (minutes: number, percent: number) =>
  Math.floor((minutes * percent) / 100);
