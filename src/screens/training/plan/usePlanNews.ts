import {DAY_MS} from '@stridekin/core/clock';
import type {Plan} from '@stridekin/core/plan/types';
import {hasReachedRace} from '@stridekin/core/plan/weeks';
import {useNow, useToday} from '../../../hooks/useTime';

const NEWS_LASTS_MS = 3 * DAY_MS;

/** How the plan has adapted, for some days or while the athlete eases back. */
export function usePlanNews(plan: Plan): string | null {
  const today = useToday();
  const adaptedAgoMs = useNow() - Date.parse(plan.lastAdaptedAt ?? '');
  const isNews = adaptedAgoMs < NEWS_LASTS_MS || today < plan.hardFrom;
  return isNews && !hasReachedRace(plan, today) ? plan.adaptReason : null;
}
