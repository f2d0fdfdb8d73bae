import type {ListedWorkout, WorkoutSummary} from '../api/workouts';
import type {LocalDate} from '../calendar';
import {lowestTierOpening, TIER_BENEFITS, type Tier} from '../tiers';

export function lockExplanation(date: LocalDate, tier: Tier, today: LocalDate) {
  const {name, historyDays} = TIER_BENEFITS[tier];
  const needed = TIER_BENEFITS[lowestTierOpening(date, today)].name;
  return `${name} opens the last ${historyDays} days. This workout is kept safe, and opens with ${needed}.`;
}

/** A workout as lists show it: without its figures before the oldest open date. */
export function toListed(
  workout: WorkoutSummary,
  oldestOpen: LocalDate | null,
): ListedWorkout {
  const {id, type, title, startAt, date} = workout;
  return oldestOpen !== null && date < oldestOpen
    ? {id, type, title, startAt, date, locked: true}
    : {...workout, locked: false};
}
