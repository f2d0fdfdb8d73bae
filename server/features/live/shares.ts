import type {ServerFrame} from '@stridekin/core/api/socket';
import {LONGEST_SHARE_MS} from '@stridekin/core/circle/limits';
import {isoAt} from '@stridekin/core/clock';
import {withLock, type Database} from '../../db/database';
import {listMemberIds} from '../circle/contacts';
import type {Sender} from '../socket/Connection';
import {signalChange} from '../socket/signals';

const ENDED = {active: false, activity: null, position: null};

const lockOf = (userId: string) => `live:${userId}`;

async function tellCircle(db: Database, athleteId: string) {
  const memberIds = await listMemberIds(db, athleteId);
  await signalChange(db, 'circle', [athleteId, ...memberIds]);
}

const endSharesOf = (db: Database, userId: string) =>
  db
    .updateTable('liveSessions')
    .set(ENDED)
    .where('userId', '=', userId)
    .where('active', '=', true);

const sharesOf = (db: Database, userId: string) =>
  db
    .selectFrom('liveSessions')
    .select(['id', 'active', 'position'])
    .where('userId', '=', userId);

export const findRunningShare = (db: Database, userId: string) =>
  sharesOf(db, userId).where('active', '=', true).executeTakeFirst();

async function addShare(
  db: Database,
  share: Sender & {id: string; active: boolean},
  now: number,
) {
  await db
    .insertInto('liveSessions')
    .values({...share, startedAt: isoAt(now)})
    .onConflict(known => known.doNothing())
    .execute();
  await tellCircle(db, share.userId);
}

/** A new id replaces the running share. A known one stays as it is. */
export function startShare(
  db: Database,
  sender: Sender,
  shareId: string,
  now: number,
): Promise<ServerFrame> {
  return withLock(db, lockOf(sender.userId), async transaction => {
    const known = await sharesOf(transaction, sender.userId)
      .where('id', '=', shareId)
      .executeTakeFirst();
    if (!known) {
      await endSharesOf(transaction, sender.userId).execute();
      await addShare(transaction, {...sender, id: shareId, active: true}, now);
    }
    return {type: 'live:ack', shareId, active: known?.active ?? true};
  });
}

/** Stops that share even if its start is yet to arrive; with no id, any share. */
export function stopShare(
  db: Database,
  sender: Sender,
  shareId: string | undefined,
  now: number,
): Promise<ServerFrame> {
  return withLock(db, lockOf(sender.userId), async transaction => {
    const running = await findRunningShare(transaction, sender.userId);
    const id = shareId ?? running?.id ?? sender.tokenId;
    await endSharesOf(transaction, sender.userId)
      .where('id', '=', id)
      .execute();
    await addShare(transaction, {...sender, id, active: false}, now);
    return {type: 'live:ack', shareId: id, active: false};
  });
}

export async function endForgottenShares(db: Database, now: number) {
  const ended = await db
    .updateTable('liveSessions')
    .set(ENDED)
    .where('active', '=', true)
    .where('startedAt', '<=', isoAt(now - LONGEST_SHARE_MS))
    .returning('userId')
    .execute();
  for (const {userId} of ended) {
    await tellCircle(db, userId);
  }
}
