import type {LocalDate} from '@stridekin/core/calendar';
import {formatDateRange} from '@stridekin/core/dateText';
import {minutesDone} from '@stridekin/core/plan/progress';
import {between, cardioMinutes} from '@stridekin/core/plan/sessions';
import type {Phase, Plan, PlanWeek} from '@stridekin/core/plan/types';

export const PHASE_PURPOSES: Record<Phase, string> = {
  lead_in: 'A few easy days before week 1.',
  build: 'Steady work that builds fitness.',
  cut: 'A lighter week, so that your body catches up.',
  taper: 'You do less now, to be fresh on race day.',
  race: 'Short and easy. The work is done.',
  return: 'A gentle restart. Missed sessions are not made up.',
};

const plannedMinutes = (plan: Plan, {startDate, endDate}: PlanWeek) =>
  cardioMinutes(between(plan.sessions, startDate, endDate));

/** "48 of 72 min done". */
export function describeMinutesDone(plan: Plan, week: PlanWeek): string {
  const doneMin = minutesDone(plan, week.startDate, week.endDate);
  return `${doneMin} of ${plannedMinutes(plan, week)} min done`;
}

/** Its dates and its minutes: done, or for a week to come, planned. */
export function describeWeek(plan: Plan, week: PlanWeek, today: LocalDate) {
  const minutes =
    week.startDate > today
      ? `${plannedMinutes(plan, week)} min`
      : describeMinutesDone(plan, week);
  return `${formatDateRange(week.startDate, week.endDate)} · ${minutes}`;
}
