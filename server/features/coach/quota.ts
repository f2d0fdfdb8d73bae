import type {User} from '@stridekin/core/api/account';
import {LONGEST_ANSWER_S, type CoachUsage} from '@stridekin/core/api/coach';
import {firstOfMonth} from '@stridekin/core/calendar';
import {isoAt, SECOND_MS} from '@stridekin/core/clock';
import {formatDate} from '@stridekin/core/dateText';
import {TIER_BENEFITS} from '@stridekin/core/tiers';
import {localDateAt} from '@stridekin/core/timeZone';
import {sql} from 'kysely';
import type {Database} from '../../db/database';
import {HttpError} from '../../http/errors';

export const PLACE_HELD_MS = (LONGEST_ANSWER_S + 15) * SECOND_MS;

/** Still without a reply after every deadline: its instance has died. */
const isAbandoned = (now: number) =>
  sql<boolean>`(reply is null and asked_at <= ${isoAt(now - PLACE_HELD_MS)})`;

/** Counts the questions that the model has answered or is answering. */
export async function usageOf(
  db: Database,
  user: User,
  now: number,
): Promise<CoachUsage> {
  const first = firstOfMonth(localDateAt(now, 'UTC'));
  const {used} = await db
    .selectFrom('coachExchanges')
    .select(db.fn.countAll<number>().as('used'))
    .where('userId', '=', user.id)
    .where('askedAt', '>=', `${first}T00:00:00Z`)
    .where('isReferral', '=', false)
    .where(({not}) => not(isAbandoned(now)))
    .executeTakeFirstOrThrow();
  const limit = TIER_BENEFITS[user.tier].coachMessagesPerMonth;
  return {
    month: first.slice(0, 7),
    coachMessages: used,
    limit,
    remaining: Math.max(0, limit - used),
    renewsOn: firstOfMonth(first, 1),
  };
}

export async function requireQuota(db: Database, user: User, now: number) {
  const {remaining, limit, renewsOn} = await usageOf(db, user, now);
  if (remaining === 0) {
    throw new HttpError(
      429,
      'coach_limit',
      `You have used this month’s ${limit} coach messages. They renew on ${formatDate(renewsOn, 'long')}.`,
    );
  }
}

/** Removing them means that a very late reply cannot exceed the quota. */
export async function releaseAbandoned(
  db: Database,
  userId: string,
  now: number,
) {
  await db
    .deleteFrom('coachExchanges')
    .where('userId', '=', userId)
    .where(isAbandoned(now))
    .execute();
}
