import type {LocalDate} from '../calendar';
import type {Plan, PlanWeek} from './types';

export const laterOf = (a: LocalDate, b: LocalDate) => (a > b ? a : b);

/** Undefined before the plan began, and from race day on. */
export function weekOn(plan: Plan, date: LocalDate): PlanWeek | undefined {
  return plan.outline.find(
    week => week.startDate <= date && date <= week.endDate,
  );
}

/** The week that training has got to: an injury stops the count. */
export function weekReached(
  plan: Plan,
  today: LocalDate,
): PlanWeek | undefined {
  const date = plan.injury?.since ?? today;
  return plan.outline.filter(week => week.startDate <= date).pop();
}

/** The plan's first day, lead-in included. */
export function firstDayOf(plan: Plan): LocalDate {
  const first = plan.outline[0];
  return first?.phase === 'lead_in' ? first.startDate : plan.startDate;
}

export function lastDayOf({outline, startDate}: Plan): LocalDate {
  return outline[outline.length - 1]?.endDate ?? startDate;
}

export const hasReachedRace = ({goal}: Plan, today: LocalDate) =>
  goal.targetDate !== null && goal.targetDate <= today;

/** True when race day falls in the gentle weeks that follow a break. */
export const racesWhileEasingBack = ({goal, hardFrom}: Plan) =>
  goal.targetDate !== null && goal.targetDate < hardFrom;

export const isRaceOver = ({goal}: Plan, today: LocalDate) =>
  goal.status === 'achieved' ||
  (goal.targetDate !== null && goal.targetDate < today);
