import {DAY_MS, isoAt} from '@stridekin/core/clock';
import {withLock, type Database} from '../../db/database';
import {badRequest, notFound} from '../../http/errors';
import {enforceLimit, type RateLimit} from '../../http/rateLimit';
import {blockedIds} from './known';

const REQUESTS: RateLimit = {
  counts: 'follow requests',
  most: 300,
  windowMs: DAY_MS,
};

interface Follow {
  followerId: string;
  followedId: string;
}

/** A request and a block take turns, so that no request outlives a block. */
export function withPairLock(
  db: Database,
  pair: [string, string],
  work: (transaction: Database) => Promise<void>,
): Promise<void> {
  return withLock(db, `people:${[...pair].sort().join()}`, work);
}

export async function requestFollow(db: Database, follow: Follow, now: number) {
  const {followerId, followedId} = follow;
  if (followerId === followedId) {
    throw badRequest('Your own stories are in your feed already.');
  }
  await enforceLimit(db, REQUESTS, followerId, now);
  await withPairLock(db, [followerId, followedId], async transaction => {
    await transaction
      .selectFrom('users')
      .select('id')
      .where('id', '=', followedId)
      .where('id', 'not in', blockedIds(transaction, followerId))
      .where('deletedAt', 'is', null)
      .executeTakeFirstOrThrow(() => notFound('person'));
    await transaction
      .insertInto('follows')
      .values({...follow, createdAt: isoAt(now)})
      .onConflict(known => known.doNothing())
      .execute();
  });
}

export async function approveFollow(db: Database, follow: Follow) {
  await db
    .updateTable('follows')
    .set({approved: true})
    .where(({and}) => and(follow))
    .execute();
}

export async function endFollow(db: Database, follow: Follow) {
  await db
    .deleteFrom('follows')
    .where(({and}) => and(follow))
    .execute();
}
