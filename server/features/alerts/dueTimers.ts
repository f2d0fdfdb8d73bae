import {randomUUID} from 'node:crypto';
import {isoAt} from '@stridekin/core/clock';
import type {Database} from '../../db/database';
import {withCircleLock} from '../circle/lock';
import {postItems} from '../inbox/items';
import {signalChange} from '../socket/signals';
import {raiseAlert} from './alerts';

async function fireTimer(db: Database, id: string, now: number) {
  const timer = await dueTimers(db, now)
    .where('id', '=', id)
    .executeTakeFirst();
  if (!timer) {
    return;
  }
  const {userId, position, dueAt: raisedAt} = timer;
  const alertId = randomUUID();
  await raiseAlert(
    db,
    {id: alertId, cause: 'overdue', userId, position, raisedAt},
    now,
  );
  await db
    .updateTable('backByTimers')
    .set({state: 'fired', alertId, position: null})
    .where('id', '=', id)
    .execute();
  await postItems(db, [
    {
      kind: 'timerFired',
      userId,
      senderId: userId,
      alertId,
      createdAt: isoAt(now),
    },
  ]);
  await signalChange(db, 'circle', [userId]);
}

function dueTimers(db: Database, now: number) {
  return db
    .selectFrom('backByTimers')
    .selectAll()
    .where('state', '=', 'running')
    .where('dueAt', '<=', isoAt(now));
}

/** Every instance tries. Under the lock, only the first finds a timer running. */
export async function fireDueTimers(db: Database, now: number): Promise<void> {
  for (const {id, userId} of await dueTimers(db, now).execute()) {
    await withCircleLock(db, userId, transaction =>
      fireTimer(transaction, id, now),
    );
  }
}
