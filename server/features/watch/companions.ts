import type {Companion} from '@stridekin/core/api/watch';
import {isoAt} from '@stridekin/core/clock';
import {withLock, type Database} from '../../db/database';
import {badRequest} from '../../http/errors';
import {findUser} from '../account/users';
import {issueToken} from '../auth/accessTokens';
import {takeCode} from './pairingCodes';

const lockOf = (userId: string) => `companion:${userId}`;

function rowOf(db: Database, userId: string) {
  return db
    .selectFrom('companions')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst();
}

async function ownerOf(db: Database, secretHash: Buffer) {
  const row = await db
    .selectFrom('companions')
    .select('userId')
    .where('secretHash', '=', secretHash)
    .executeTakeFirst();
  return row?.userId;
}

async function revokeWatchTokens(db: Database, userId: string) {
  await db
    .deleteFrom('accessTokens')
    .where('userId', '=', userId)
    .where('kind', '=', 'watch')
    .execute();
}

async function removeCompanion(db: Database, userId: string) {
  await revokeWatchTokens(db, userId);
  await db.deleteFrom('companions').where('userId', '=', userId).execute();
}

export async function findCompanion(
  db: Database,
  userId: string,
): Promise<Companion> {
  const row = await rowOf(db, userId);
  return {
    provider: 'watch_companion',
    status: row ? 'linked' : 'unlinked',
    name: row?.name ?? null,
    lastSyncAt: row?.lastSyncAt ?? null,
  };
}

/** Confirming the same code again changes nothing. */
export function pair(db: Database, userId: string, code: string, now: number) {
  return withLock(db, lockOf(userId), async transaction => {
    if ((await rowOf(transaction, userId))?.code === code) {
      return;
    }
    const watch = await takeCode(transaction, code, now);
    if (!watch || (await ownerOf(transaction, watch.secretHash))) {
      throw badRequest(
        'That code is wrong or has expired. Enter the one that your watch shows now.',
        'wrong_code',
      );
    }
    await removeCompanion(transaction, userId);
    await transaction
      .insertInto('companions')
      .values({...watch, userId, code})
      .execute();
  });
}

export function unpair(db: Database, userId: string): Promise<void> {
  return withLock(db, lockOf(userId), transaction =>
    removeCompanion(transaction, userId),
  );
}

/**
 * A token for the watch with this secret, if its code was confirmed. A reply
 * may get lost, so each call replaces the last token until one has been used.
 */
export async function handOverToken(
  db: Database,
  secretHash: Buffer,
  now: number,
) {
  const userId = await ownerOf(db, secretHash);
  const wearer = userId && (await findUser(db, userId, now));
  if (!wearer) {
    return undefined;
  }
  return withLock(db, lockOf(userId), async transaction => {
    if ((await ownerOf(transaction, secretHash)) !== userId) {
      return undefined;
    }
    await revokeWatchTokens(transaction, userId);
    const {token} = await issueToken(transaction, {userId, kind: 'watch'}, now);
    return {token, wearer};
  });
}

export async function noteContact(db: Database, userId: string, now: number) {
  await db
    .updateTable('companions')
    .set({lastSyncAt: isoAt(now), secretHash: null})
    .where('userId', '=', userId)
    .execute();
}
