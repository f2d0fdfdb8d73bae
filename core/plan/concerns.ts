import {addDays, daysBetween, type LocalDate} from '../calendar';
import {holdsBack} from '../readiness/score';
import {CALM_DAYS, SHORT_DAY_MIN, SHORT_DAYS} from './limits';
import {between, inPlanOrder, isDemanding, isHard, isOpen} from './sessions';
import type {Plan, PlannedSession} from './types';
import {nameWithDay} from './wording';

function clashesOf(session: PlannedSession, plan: Plan): string[] {
  const {date} = session;
  return between(plan.sessions, addDays(date, -1), addDays(date, 1))
    .filter(other => other.date !== date && other.status !== 'skipped')
    .map(other => inPlanOrder([session, other]))
    .filter(pair => pair.every(isDemanding) && pair.some(isHard))
    .map(pair => pair.map(nameWithDay).join(' and '))
    .map(both => `${both} would leave no day to recover between them.`);
}

function isTooNearRace(session: PlannedSession, {goal}: Plan): boolean {
  const daysToRace = goal.targetDate
    ? daysBetween(session.date, goal.targetDate)
    : Infinity;
  return (
    (daysToRace <= CALM_DAYS && isDemanding(session)) ||
    (daysToRace <= SHORT_DAYS && session.targetMin > SHORT_DAY_MIN)
  );
}

function isTooSoon(session: PlannedSession, {hardFrom, checkIn}: Plan) {
  const {date} = session;
  const isRecovering =
    date < hardFrom || (checkIn !== null && holdsBack(checkIn, date));
  return isRecovering && isHard(session);
}

function concernsAbout(session: PlannedSession, plan: Plan): string[] {
  const name = nameWithDay(session);
  const concerns = clashesOf(session, plan);
  if (isTooNearRace(session, plan)) {
    concerns.push(`${name} could leave you tired on race day.`);
  }
  if (isTooSoon(session, plan)) {
    concerns.push(`${name} would come before you have recovered.`);
  }
  return concerns;
}

/** Where the sessions on these dates leave too little rest, in sentences. */
export function recoveryConcerns(plan: Plan, dates: LocalDate[]): string[] {
  const concerns = plan.sessions
    .filter(session => dates.includes(session.date) && isOpen(session))
    .flatMap(session => concernsAbout(session, plan));
  return [...new Set(concerns)];
}
