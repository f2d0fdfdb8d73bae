import {daysBetween, weekdayOf, type LocalDate} from '../calendar';
import {formatDate} from '../dateText';
import {recoveryConcerns} from './concerns';
import {percentOf, SHORTEST_MIN} from './limits';
import {withProgress} from './progress';
import {
  between,
  changed,
  inPlanOrder,
  isHard,
  isOpen,
  lastChangeOf,
  madeEasy,
  withLastChangeUndone,
} from './sessions';
import type {Plan, PlannedSession, SessionKind} from './types';
import {lastDayOf, weekOn} from './weeks';

/** `restore` takes back a skip and an easing. A swap trades two whole days. */
export type PlanEdit =
  | {type: 'skip' | 'ease' | 'restore'; sessionId: string}
  | {type: 'swap'; sessionId: string; toDate: LocalDate};

export const FARTHEST_SWAP_DAYS = 6;
const EASED_PERCENT = 70;

const findSession = (plan: Plan, {sessionId}: PlanEdit) =>
  plan.sessions.find(session => session.id === sessionId);

export const wasEased = (session: PlannedSession) =>
  lastChangeOf(session)?.cause === 'eased';

export const canBeEased = (session: PlannedSession) =>
  isOpen(session) && !wasEased(session) && session.targetMin > SHORTEST_MIN;

function eased(session: PlannedSession, today: LocalDate): PlannedSession {
  if (isHard(session)) {
    return madeEasy(session, 'eased', today);
  }
  const plainKinds: Record<string, SessionKind> = {run: 'easy', walk: 'walk'};
  // Someone who needs walk breaks is not helped by a shorter unbroken run.
  const kind =
    session.kind === 'run_walk'
      ? 'walk'
      : (plainKinds[session.type] ?? session.kind);
  const shorter = percentOf(session.targetMin, EASED_PERCENT);
  const targetMin = Math.max(SHORTEST_MIN, shorter);
  return changed(session, {kind, targetMin}, 'eased', today);
}

function restored(session: PlannedSession): PlannedSession {
  const asPlanned = wasEased(session) ? withLastChangeUndone(session) : session;
  return {...asPlanned, waived: undefined};
}

function moved(session: PlannedSession, date: LocalDate): PlannedSession {
  const home = session.movedFrom ?? session.date;
  return {...session, date, movedFrom: home === date ? undefined : home};
}

function swapProblem(plan: Plan, from: LocalDate, to: LocalDate) {
  if (plan.injury) {
    return 'Sessions cannot be moved until you clear your injury.';
  }
  if (to > lastDayOf(plan)) {
    return 'A session cannot move past the end of the plan.';
  }
  if (Math.abs(daysBetween(from, to)) > FARTHEST_SWAP_DAYS) {
    return `A session can move by up to ${FARTHEST_SWAP_DAYS} days.`;
  }
  const done = plan.sessions.some(
    ({date, status}) => (date === from || date === to) && status === 'done',
  );
  return done ? 'A day with a finished session cannot be swapped.' : undefined;
}

/** Why the edit cannot be made, as a sentence; undefined when it can. */
export function editProblem(plan: Plan, edit: PlanEdit, today: LocalDate) {
  const session = findSession(plan, edit);
  if (!session) {
    return 'That session is no longer in your plan.';
  }
  if (session.status === 'done') {
    return 'That session is already done.';
  }
  if (session.date < today || (edit.type === 'swap' && edit.toDate < today)) {
    return 'Days that have passed cannot be changed.';
  }
  if (session.kind === 'rest') {
    return 'That day is already a rest day.';
  }
  return edit.type === 'swap'
    ? swapProblem(plan, session.date, edit.toDate)
    : undefined;
}

/** The plan after the edit, or as it was if the edit cannot be made. */
export function applyEdit(plan: Plan, edit: PlanEdit, today: LocalDate): Plan {
  const target = findSession(plan, edit);
  if (!target || editProblem(plan, edit, today)) {
    return plan;
  }
  const edited = (session: PlannedSession) => {
    if (edit.type === 'swap') {
      if (session.date === target.date) {
        return moved(session, edit.toDate);
      }
      return session.date === edit.toDate
        ? moved(session, target.date)
        : session;
    }
    if (session !== target) {
      return session;
    }
    switch (edit.type) {
      case 'skip':
        return {...session, waived: true};
      case 'ease':
        return canBeEased(session) ? eased(session, today) : session;
      case 'restore':
        return restored(session);
    }
  };
  const sessions = inPlanOrder(plan.sessions.map(edited));
  return withProgress({...plan, sessions}, today);
}

/** What a coach would say against an edit that is allowed all the same. */
export function editWarnings(plan: Plan, edit: PlanEdit, today: LocalDate) {
  const from = findSession(plan, edit)?.date;
  if (edit.type !== 'swap' || !from) {
    return [];
  }
  const after = applyEdit(plan, edit, today);
  const dates = [from, edit.toDate].sort();
  const unusualDates = dates.filter(
    date =>
      !plan.goal.daysAvailable.includes(weekdayOf(date)) &&
      between(after.sessions, date).some(isOpen),
  );
  const warnings = [
    ...recoveryConcerns(after, dates),
    ...unusualDates.map(
      date =>
        `${formatDate(date, 'weekdayLong')} is not one of your training days.`,
    ),
  ];
  if (weekOn(plan, from) !== weekOn(plan, edit.toDate)) {
    warnings.push('This shifts training from one week into another.');
  }
  return warnings;
}
