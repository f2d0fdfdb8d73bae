import type {LocalDate} from '../../calendar';
import {extended} from '../schedule/extend';
import type {Load} from '../schedule/load';
import {
  inPlanOrder,
  newSession,
  originalOf,
  REST,
  settledInPlace,
} from '../sessions';
import type {ChangeCause, Plan, PlannedSession} from '../types';
import {lastDayOf} from '../weeks';

/** Marks one adaptation: the version rises once, with the reason. */
export function adapted(plan: Plan, adaptReason: string, at: string): Plan {
  return {...plan, version: plan.version + 1, lastAdaptedAt: at, adaptReason};
}

interface Rebuild {
  from: LocalDate;
  /** The loads of the first weeks. Later ones follow from them. */
  opening: Load[];
  /** The number of the last week to build, if not the plan's last. */
  lastWeek?: number;
  causeOn(date: LocalDate, hasGrown?: boolean): ChangeCause;
}

/**
 * Builds the plan anew from the week that holds `from`, leaving earlier days
 * alone. Each session that differs remembers what stood on its day.
 */
export function rebuilt(plan: Plan, rebuild: Rebuild): Plan {
  const {from, opening, lastWeek = plan.weeks, causeOn} = rebuild;
  const behind = plan.outline.filter(week => week.endDate < from);
  const fresh = extended(
    {...plan, outline: behind, sessions: []},
    opening,
    lastWeek,
  );
  const until = lastDayOf(fresh);

  const kept: PlannedSession[] = [];
  const replaced = new Map<string, PlannedSession>();
  for (const session of plan.sessions.map(settledInPlace)) {
    if (session.date < from || session.date > until) {
      kept.push(session);
    } else {
      replaced.set(session.id, session);
    }
  }

  function inPlaceOfOld(session: PlannedSession): PlannedSession {
    const old = replaced.get(session.id);
    replaced.delete(session.id);
    if (old?.status === 'done') {
      return old;
    }
    const {kind, targetMin} = old ? originalOf(old) : REST;
    // These sessions were made a moment ago, so nobody else holds them.
    session.waived = old?.waived;
    if (kind !== session.kind || targetMin !== session.targetMin) {
      const was = {kind, targetMin};
      const cause = causeOn(session.date, session.targetMin > targetMin);
      session.changes = [{cause, on: from, was}];
    }
    return session;
  }

  const coming = fresh.sessions
    .filter(session => session.date >= from)
    .map(inPlaceOfOld);
  const rested = [...replaced.values()]
    .map(({id, date}) => inPlaceOfOld({...newSession(plan.id, date, REST), id}))
    .filter(
      ({kind, changes, date}) =>
        kind !== 'rest' || (changes && causeOn(date) !== 'new_days'),
    );
  return {
    ...plan,
    outline: [...fresh.outline, ...plan.outline.slice(fresh.outline.length)],
    sessions: inPlanOrder([...kept, ...coming, ...rested]),
  };
}
