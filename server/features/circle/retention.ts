import {DAY_MS, isoAt} from '@stridekin/core/clock';
import type {Database} from '../../db/database';

const KEPT_MS = 90 * DAY_MS;

/** Positions, notes and the addresses of non-members are not kept for ever. */
export async function forgetOldCircleRecords(db: Database, now: number) {
  const cutOff = isoAt(now - KEPT_MS);
  await db.deleteFrom('inboxItems').where('createdAt', '<', cutOff).execute();
  await db.deleteFrom('sosAlerts').where('createdAt', '<', cutOff).execute();
  await db.deleteFrom('backByTimers').where('dueAt', '<', cutOff).execute();
  await db.deleteFrom('liveSessions').where('startedAt', '<', cutOff).execute();
  await db
    .deleteFrom('circleLinks')
    .where('status', '!=', 'active')
    .where('invitedAt', '<', cutOff)
    .execute();
}
