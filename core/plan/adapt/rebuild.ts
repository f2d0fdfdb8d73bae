import type {LocalDate} from '../../calendar';
import {extended} from '../schedule/extend';
import type {Load} from '../schedule/load';
import {
  inPlanOrder,
  newSession,
  originalOf,
  REST,
  sessionId,
} from '../sessions';
import type {ChangeCause, Plan, PlannedSession} from '../types';

/** Marks one adaptation: the version rises once, with the reason. */
export function adapted(plan: Plan, adaptReason: string, at: string): Plan {
  return {...plan, version: plan.version + 1, lastAdaptedAt: at, adaptReason};
}

/** A session that was swapped into the past gives up the id of its old day. */
function settledInPlace(session: PlannedSession): PlannedSession {
  const {planId, date, movedFrom} = session;
  return movedFrom
    ? {...session, id: sessionId(planId, date, originalOf(session).kind)}
    : session;
}

/**
 * Builds the plan anew from the week that holds `from`, leaving earlier days
 * alone. Each session that differs remembers what stood on its day.
 */
export function rebuilt(
  plan: Plan,
  from: LocalDate,
  opening: Load[],
  causeOn: (date: LocalDate) => ChangeCause,
): Plan {
  const outline = plan.outline.filter(week => week.endDate < from);
  const fresh = extended({...plan, outline, sessions: []}, opening);

  const past: PlannedSession[] = [];
  const replaced = new Map<string, PlannedSession>();
  for (const session of plan.sessions.map(settledInPlace)) {
    if (session.date < from || session.status === 'done') {
      past.push(session);
    } else {
      replaced.set(session.id, session);
    }
  }
  const pastIds = new Set(past.map(session => session.id));

  function succeeding(session: PlannedSession): PlannedSession {
    const old = replaced.get(session.id);
    replaced.delete(session.id);
    const was = old ? originalOf(old) : REST;
    const same =
      was.kind === session.kind && was.targetMin === session.targetMin;
    const change = {cause: causeOn(session.date), on: from, was};
    const changes = same ? undefined : [change];
    return {...session, waived: old?.waived, changes};
  }

  const coming = fresh.sessions
    .filter(session => session.date >= from && !pastIds.has(session.id))
    .map(succeeding);
  const rested = [...replaced.values()]
    .filter(old => causeOn(old.date) === 'return')
    .map(old =>
      succeeding({...newSession(plan.id, old.date, REST), id: old.id}),
    )
    .filter(session => session.changes);
  return {...fresh, sessions: inPlanOrder([...past, ...coming, ...rested])};
}
