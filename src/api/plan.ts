import {getPlan, listPastSessions} from '@stridekin/core/api/plan';
import type {LocalDate} from '@stridekin/core/calendar';
import {fitnessOf, type Paces} from '@stridekin/core/fitness/paces';
import {between} from '@stridekin/core/plan/sessions';
import type {Plan, PlannedSession} from '@stridekin/core/plan/types';
import {useMemo} from 'react';
import {useToday} from '../hooks/useTime';
import {planAfter} from './planOverlay';
import type {Loadable} from './snapshots';
import {useServerQuery} from './useServerQuery';

/** Today's plan, with unsynced changes and workouts; null without a goal. */
export function usePlan(): Loadable<Plan | null> {
  const {data: stored, error, refresh, writes} = useServerQuery(getPlan, {});
  const today = useToday();
  const hasNone = error?.status === 404;
  const data = useMemo(
    () =>
      planAfter(writes, stored ?? null, today) ?? (hasNone ? null : undefined),
    [hasNone, stored, today, writes],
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
