import type {LocalDate} from '../calendar';
import {sum} from '../numbers';
import {SESSION_KINDS} from './kinds';
import type {ChangeCause, PlannedSession, Prescription} from './types';

export const REST: Prescription = {kind: 'rest', targetMin: 0};

export const isCardio = ({type}: Pick<PlannedSession, 'type'>) =>
  type === 'run' || type === 'walk';

export const isHard = ({intensity}: PlannedSession) => intensity === 'hard';

export const isDemanding = ({kind}: Prescription) =>
  kind === 'long' || SESSION_KINDS[kind].intensity === 'hard';

/** Still to be done: neither done, skipped, missed nor turned into rest. */
export const isOpen = ({status, kind}: PlannedSession) =>
  (status === 'planned' || status === 'adapted') && kind !== 'rest';

export function cardioMinutes(sessions: readonly PlannedSession[]): number {
  return sum(sessions.filter(isCardio).map(session => session.targetMin));
}

/** The sessions or workouts from one date to another, both included. */
export function between<Dated extends {date: LocalDate}>(
  items: readonly Dated[],
  first: LocalDate,
  last: LocalDate = first,
): Dated[] {
  return items.filter(({date}) => date >= first && date <= last);
}

/** The last part of an id, which stays the same whatever a session turns into. */
const slotOf = ({id}: PlannedSession) => id.slice(id.lastIndexOf('-') + 1);

const SLOT_ORDER = ['cardio', 'strength', 'mobility'];

/** Sorts by date, with a day's cardio before its strength or mobility. */
export function inPlanOrder(sessions: PlannedSession[]): PlannedSession[] {
  return [...sessions].sort((a, b) => {
    if (a.date === b.date) {
      return SLOT_ORDER.indexOf(slotOf(a)) - SLOT_ORDER.indexOf(slotOf(b));
    }
    return a.date < b.date ? -1 : 1;
  });
}

/** Of a day's sessions, only the main one is shown when it has become rest. */
export function shownOfDay(sessions: PlannedSession[]): PlannedSession[] {
  return sessions.filter(({kind}, index) => index === 0 || kind !== 'rest');
}

/** What the session was when it was first planned. */
export function originalOf(session: PlannedSession): Prescription {
  return session.changes?.[0]?.was ?? session;
}

/** Phone and server must arrive at the same id without talking. */
const sessionId = (planId: string, date: LocalDate, slot: string) =>
  `${planId.slice(-8)}-${date}-${slot}`;

/** Gives a swapped session the id of the day that it now stands on. */
export function settledInPlace(session: PlannedSession): PlannedSession {
  const {planId, date, movedFrom} = session;
  return movedFrom
    ? {...session, id: sessionId(planId, date, slotOf(session))}
    : session;
}

export function newSession(
  planId: string,
  date: LocalDate,
  {kind, targetMin, repeats}: Prescription,
): PlannedSession {
  const {type, intensity} = SESSION_KINDS[kind];
  const slot = kind === 'strength' || kind === 'mobility' ? kind : 'cardio';
  return {
    id: sessionId(planId, date, slot),
    planId,
    date,
    type,
    kind,
    targetMin,
    repeats,
    intensity,
    status: 'planned',
    workoutId: null,
  };
}

function prescribed(
  session: PlannedSession,
  {kind, targetMin, repeats}: Prescription,
): PlannedSession {
  const {type, intensity} = SESSION_KINDS[kind];
  return {...session, type, kind, targetMin, repeats, intensity};
}

/** Replaces what the session asks for, and remembers what it was and why. */
export function changed(
  session: PlannedSession,
  to: Prescription,
  cause: ChangeCause,
  on: LocalDate,
): PlannedSession {
  const {kind, targetMin, repeats, changes = []} = session;
  const change = {cause, on, was: {kind, targetMin, repeats}};
  return {...prescribed(session, to), changes: [...changes, change]};
}

export function lastChangeOf({changes}: PlannedSession) {
  return changes?.[changes.length - 1];
}

export function withLastChangeUndone(session: PlannedSession): PlannedSession {
  const earlier = session.changes?.slice(0, -1);
  return {
    ...prescribed(session, lastChangeOf(session)?.was ?? session),
    changes: earlier?.length ? earlier : undefined,
  };
}

export function madeEasy(
  session: PlannedSession,
  cause: ChangeCause,
  on: LocalDate,
): PlannedSession {
  const easy: Prescription = {kind: 'easy', targetMin: session.targetMin};
  return changed(session, easy, cause, on);
}
