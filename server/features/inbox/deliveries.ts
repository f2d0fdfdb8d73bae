import type {ServerFrame} from '@stridekin/core/api/socket';
import {isoAt} from '@stridekin/core/clock';
import {sql, type InferResult} from 'kysely';
import type {Database} from '../../db/database';
import {signalChange} from '../socket/signals';
import {selectItems, toItem} from './items';

export interface Delivery {
  itemId: string;
  userId: string;
  frame: ServerFrame;
}

export function selectItemsWithAlerts(db: Database) {
  return selectItems(db)
    .leftJoin('sosAlerts', 'sosAlerts.id', 'inboxItems.alertId')
    .select(['cause', 'position', 'raisedAt', 'cancelledAt']);
}

type Row = InferResult<ReturnType<typeof selectItemsWithAlerts>>[number];

function toFrame(row: Row): ServerFrame {
  const {alertId, cause, raisedAt, position} = row;
  const item = toItem(row);
  // An alert that was cancelled before it arrived raises no alarm.
  if (!alertId || !raisedAt || row.kind !== cause || row.cancelledAt) {
    return {type: 'inbox:item', item};
  }
  return {
    type: 'sos:alert',
    id: alertId,
    lat: position?.lat ?? null,
    lon: position?.lon ?? null,
    itemId: item.id,
    athlete: item.from,
    cause,
    raisedAt,
    position,
  };
}

/** The unacknowledged items with these ids, or of these users, oldest first. */
export async function findDeliveries(
  db: Database,
  column: 'id' | 'userId',
  ids: string[],
): Promise<Delivery[]> {
  if (ids.length === 0) {
    return [];
  }
  const rows = await selectItemsWithAlerts(db)
    .where(`inboxItems.${column}`, '=', sql<string>`any(${ids})`)
    .where('acknowledgedAt', 'is', null)
    .orderBy('inboxItems.createdAt')
    .execute();
  return rows.map(row => ({
    itemId: row.id,
    userId: row.userId,
    frame: toFrame(row),
  }));
}

export async function acknowledge(
  db: Database,
  userId: string,
  itemId: string,
  now: number,
): Promise<void> {
  const item = await db
    .updateTable('inboxItems')
    .set({acknowledgedAt: isoAt(now)})
    .where('id', '=', itemId)
    .where('userId', '=', userId)
    .where('acknowledgedAt', 'is', null)
    .returning(['alertId', 'senderId'])
    .executeTakeFirst();
  if (item?.alertId) {
    await signalChange(db, 'alerts', [item.senderId]);
  }
}
