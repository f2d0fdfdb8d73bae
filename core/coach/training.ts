import type {Workout} from '../api/workouts';
import {addDays, mondayOf, type LocalDate} from '../calendar';
import {between} from '../plan/sessions';
import type {CheckIn, Plan} from '../plan/types';
import {weekOn} from '../plan/weeks';
import type {Tier} from '../tiers';
import type {Units} from '../units';
import {addUp, tallyOf} from '../workout/totals';

/** All that briefs and reviews are made from. It holds no route or address. */
export interface Training {
  today: LocalDate;
  tier: Tier;
  units: Units;
  plan: Plan | undefined;
  workouts: Workout[];
  checkIns: Pick<CheckIn, 'date' | 'score'>[];
}

/** The first day of the plan's present week, or else Monday. */
export function weekStartOf({plan, today}: Training): LocalDate {
  return (plan && weekOn(plan, today)?.startDate) ?? mondayOf(today);
}

export function totalsBetween(
  {workouts}: Training,
  first: LocalDate,
  last: LocalDate,
) {
  return addUp(between(workouts, first, last).map(tallyOf));
}

export const totalsOfWeek = (training: Training, first: LocalDate) =>
  totalsBetween(training, first, addDays(first, 6));
