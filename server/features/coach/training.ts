import type {User} from '@stridekin/core/api/account';
import {addDays} from '@stridekin/core/calendar';
import type {Training} from '@stridekin/core/coach/training';
import {TIER_BENEFITS} from '@stridekin/core/tiers';
import {localDateAt} from '@stridekin/core/timeZone';
import type {Database} from '../../db/database';
import {findPlan} from '../plans/plans';
import {openWorkoutsBetween} from '../workouts/historyLock';

/** The athlete's training, as far back as the tier lets the coach look. */
export async function loadTraining(
  db: Database,
  user: User,
  now: number,
): Promise<Training> {
  const {tier, units} = user;
  const today = localDateAt(now, user.timeZone);
  const from = addDays(today, 1 - TIER_BENEFITS[tier].coachLookBackDays);
  const [plan, workouts, checkIns] = await Promise.all([
    findPlan(db, user, now),
    openWorkoutsBetween(db, user, from, today, now),
    db
      .selectFrom('checkIns')
      .select(['date', 'score'])
      .where('userId', '=', user.id)
      .where('date', '>=', from)
      .execute(),
  ]);
  return {today, tier, units, plan, workouts, checkIns};
}
