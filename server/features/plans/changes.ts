import {DAY_MS, isoAt} from '@stridekin/core/clock';
import {clamp} from '@stridekin/core/numbers';
import {
  applyChange,
  changeProblem,
  type PlanChange,
} from '@stridekin/core/plan/changes';
import type {Occasion, Plan} from '@stridekin/core/plan/types';
import {localDateAt} from '@stridekin/core/timeZone';
import type {Database} from '../../db/database';
import {isFirstArrival} from '../../db/once';
import {badRequest, notFound} from '../../http/errors';
import {loadPlan, storePlan, withPlanLock} from './plans';

const LATEST_ARRIVAL_MS = 30 * DAY_MS;

/** A phone's clock is trusted within bounds, and never a reason to refuse. */
export function occasionOf(
  madeAt: string | undefined,
  timeZone: string,
  now: number,
): Occasion {
  const claimed = madeAt ? Date.parse(madeAt) : now;
  const time = clamp(claimed, now - LATEST_ARRIVAL_MS, now + DAY_MS);
  return {date: localDateAt(time, timeZone), at: isoAt(time)};
}

interface Submission {
  userId: string;
  /** Made by the phone. A change with an id seen before does nothing. */
  id: string;
  change: PlanChange;
  occasion: Occasion;
}

interface Outcome {
  transaction: Database;
  before: Plan | null;
  after: Plan | null;
}

/** Applies a change exactly once. `record` writes the rows that go with it. */
export function changePlan(
  db: Database,
  {userId, id, change, occasion}: Submission,
  record?: (outcome: Outcome) => Promise<unknown>,
): Promise<void> {
  return withPlanLock(db, userId, async transaction => {
    if (!(await isFirstArrival(transaction, userId, id))) {
      return;
    }
    const before = await loadPlan(transaction, userId, occasion.date);
    if (!before && change.type !== 'goal' && change.type !== 'check_in') {
      throw notFound('plan');
    }
    const problem = changeProblem(before, change, occasion);
    if (problem) {
      throw badRequest(problem);
    }
    const after = applyChange(before, change, occasion);
    if (after) {
      await storePlan(transaction, userId, after);
    }
    await record?.({transaction, before, after});
  });
}
