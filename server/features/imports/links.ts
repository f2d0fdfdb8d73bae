import {
  LINK_LIFE_DAYS,
  type SportsWatchLink,
} from '@stridekin/core/api/imports';
import {DAY_MS, isoAt} from '@stridekin/core/clock';
import {withLock, type Database} from '../../db/database';
import {issueToken} from '../auth/accessTokens';

const lockOf = (userId: string) => `sports-watch:${userId}`;

async function revokeKeys(db: Database, userId: string) {
  await db
    .deleteFrom('accessTokens')
    .where('userId', '=', userId)
    .where('kind', '=', 'import')
    .execute();
}

export async function findLink(
  db: Database,
  userId: string,
  now: number,
): Promise<SportsWatchLink> {
  const provider = 'sports_watch';
  const link = await db
    .selectFrom('sportsWatchLinks')
    .leftJoin('accessTokens', 'accessTokens.id', 'sportsWatchLinks.tokenId')
    .select(['expiresAt', 'lastSyncAt'])
    .where('sportsWatchLinks.userId', '=', userId)
    .executeTakeFirst();
  if (!link) {
    return {provider, status: 'unlinked', expiresAt: null, lastSyncAt: null};
  }
  const holds = link.expiresAt !== null && link.expiresAt > isoAt(now);
  return {provider, status: holds ? 'linked' : 'expired', ...link};
}

/** Returns the new key, which is stored only as a hash. */
export function renewLink(db: Database, userId: string, now: number) {
  return withLock(db, lockOf(userId), async transaction => {
    await revokeKeys(transaction, userId);
    const expiresAt = isoAt(now + LINK_LIFE_DAYS * DAY_MS);
    const {token, tokenId} = await issueToken(
      transaction,
      {userId, kind: 'import', expiresAt},
      now,
    );
    await transaction
      .insertInto('sportsWatchLinks')
      .values({userId, tokenId})
      .onConflict(known => known.column('userId').doUpdateSet({tokenId}))
      .execute();
    return token;
  });
}

export function removeLink(db: Database, userId: string): Promise<void> {
  return withLock(db, lockOf(userId), async transaction => {
    await revokeKeys(transaction, userId);
    await transaction
      .deleteFrom('sportsWatchLinks')
      .where('userId', '=', userId)
      .execute();
  });
}

export async function noteSync(db: Database, userId: string, now: number) {
  await db
    .updateTable('sportsWatchLinks')
    .set({lastSyncAt: isoAt(now)})
    .where('userId', '=', userId)
    .execute();
}
