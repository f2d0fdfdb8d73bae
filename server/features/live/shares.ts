import type {Position} from '@stridekin/core/api/circle';
import type {ClientFrameOf, ServerFrame} from '@stridekin/core/api/socket';
import {LONGEST_SHARE_MS} from '@stridekin/core/circle/limits';
import {positionIn} from '@stridekin/core/circle/position';
import {isoAt} from '@stridekin/core/clock';
import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import {withLock, type Database} from '../../db/database';
import {listMemberIds, memberIdsOf} from '../circle/contacts';
import type {Sender} from '../socket/Connection';
import {frameSignal, signalChange} from '../socket/signals';

const ENDED = {active: false, activity: null, position: null};

const lockOf = (userId: string) => `live:${userId}`;

/** True for a row whose `position` is missing or not after this one. */
export const isOlderThan = ({at}: Position) =>
  sql<boolean>`(position is null or (position ->> 'at')::timestamptz <= ${at})`;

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
    const id = shareId ?? running?.id ?? randomUUID();
    await endSharesOf(transaction, sender.userId)
      .where('id', '=', id)
      .execute();
    await addShare(transaction, {...sender, id, active: false}, now);
    return {type: 'live:ack', shareId: id, active: false};
  });
}

/** The busiest write there is, so it stores and fans out in one statement. */
async function relayPosition(
  db: Database,
  userId: string,
  {shareId, activity = null}: ClientFrameOf<'live:position'>,
  position: Position,
): Promise<boolean> {
  const frame = {type: 'live:position', userId, activity, ...position} as const;
  const stored = await db
    .updateTable('liveSessions')
    .set({activity, position: JSON.stringify(position)})
    .where(row => row.and({userId, active: true, id: shareId}))
    .where(isOlderThan(position))
    .returning([
      frameSignal(frame, memberIdsOf(db, userId)).as('signalled'),
      // Commits that notify take turns. Were each position to wait for the
      // disk, alerts would queue behind them; a lost one is replaced in 30 s.
      sql`set_config('synchronous_commit', 'off', true)`.as('unhurried'),
    ])
    .executeTakeFirst();
  return stored !== undefined;
}

/** A position that names no share starts one, unless one was ever stopped. */
function startFirstShare(db: Database, sender: Sender, now: number) {
  return withLock(db, lockOf(sender.userId), async transaction => {
    if (!(await sharesOf(transaction, sender.userId).executeTakeFirst())) {
      const share = {...sender, id: randomUUID(), active: true};
      await addShare(transaction, share, now);
    }
  });
}

export async function sharePosition(
  db: Database,
  sender: Sender,
  frame: ClientFrameOf<'live:position'>,
  now: number,
): Promise<ServerFrame | void> {
  const {shareId} = frame;
  const position = positionIn(frame, now);
  if (!position || (await relayPosition(db, sender.userId, frame, position))) {
    return;
  }
  // Either the fix is old, or its share has stopped or is yet to start.
  const answer = shareId
    ? await startShare(db, sender, shareId, now)
    : await startFirstShare(db, sender, now);
  await relayPosition(db, sender.userId, frame, position);
  return answer;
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
