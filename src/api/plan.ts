import {getPlanSources, listPastSessions} from '@stridekin/core/api/plan';
import type {LocalDate} from '@stridekin/core/calendar';
import {fitnessOf, type Paces} from '@stridekin/core/fitness/paces';
import {between} from '@stridekin/core/plan/sessions';
import {fromSources, type PlanSources} from '@stridekin/core/plan/stored';
import type {Plan, PlannedSession} from '@stridekin/core/plan/types';
import memoizeOne from 'memoize-one';
import {useMemo} from 'react';
import {useToday} from '../hooks/useTime';
import type {Write} from '../tasks/outbox/writes';
import {planAfter} from './planOverlay';
import type {Loadable} from './snapshots';
import {useServerQuery} from './useServerQuery';

// Several parts of one screen ask for the same plan.
const workOutPlan = memoizeOne(
  (writes: Write[], sources: PlanSources | undefined, today: LocalDate) =>
    planAfter(writes, sources ? fromSources(sources) : null, today),
);

/** Today's plan, with unsynced changes and workouts; null without a goal. */
export function usePlan(): Loadable<Plan | null> {
  const {
    data: sources,
    error,
    refresh,
    writes,
  } = useServerQuery(getPlanSources, {});
  const today = useToday();
  const hasNone = error?.status === 404;
  const data = useMemo(
    () => workOutPlan(writes, sources, today) ?? (hasNone ? null : undefined),
    [hasNone, sources, today, writes],
  );
  return {data, error: hasNone ? null : error, refresh};
}

/** Null until a race or a hard run has shown the athlete's fitness. */
export function usePaces(): Paces | null {
  const plan = usePlan().data;
  const today = useToday();
  return useMemo(
    () => (plan && fitnessOf(plan, today)?.paces) ?? null,
    [plan, today],
  );
}

/** The sessions of some dates. Only those over six weeks old need the server. */
export function useSessionsBetween(
  plan: Plan,
  from: LocalDate,
  to: LocalDate,
): Loadable<PlannedSession[]> {
  const enabled = from < plan.keptFrom;
  const archive = useServerQuery(
    listPastSessions,
    {query: {from, to}},
    {enabled},
  );
  const older = enabled ? archive.data?.items : [];
  const data = older
    ?.filter(session => session.date < plan.keptFrom)
    .concat(between(plan.sessions, from, to));
  return {...archive, data};
}
