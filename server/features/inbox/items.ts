import type {InboxItem} from '@stridekin/core/api/inbox';
import type {PageQuery} from '@stridekin/core/api/paging';
import {isoAt} from '@stridekin/core/clock';
import type {InferResult, Insertable} from 'kysely';
import type {Database} from '../../db/database';
import {newestFirst} from '../../db/paging';
import type {Tables} from '../../db/tables';
import {contactName} from '../circle/contacts';
import {signal} from '../socket/signals';

export type NewItem = Insertable<Tables['inboxItems']>;

/** Stores the items that are new, has them delivered, and returns them. */
export async function postItems(db: Database, newItems: NewItem[]) {
  if (newItems.length === 0) {
    return [];
  }
  const items = await db
    .insertInto('inboxItems')
    .values(newItems)
    .onConflict(known => known.doNothing())
    .returning(['id', 'userId'])
    .execute();
  await signal(db, {kind: 'inbox', items});
  return items;
}

export function selectItems(db: Database) {
  return db
    .selectFrom('inboxItems')
    .innerJoin('users', 'users.id', 'inboxItems.senderId')
    .selectAll('inboxItems')
    .select(contactName.as('senderName'))
    .where('users.deletedAt', 'is', null);
}

type ItemQuery = ReturnType<typeof selectItems>;

export function toItem(row: InferResult<ItemQuery>[number]): InboxItem {
  const {id, kind, text, alertId, createdAt} = row;
  const from = {id: row.senderId, name: row.senderName};
  return {id, kind, from, text, alertId, createdAt, read: row.readAt !== null};
}

export async function pageOfItems(query: ItemQuery, paging: PageQuery) {
  const page = await newestFirst(
    query,
    {
      time: 'inboxItems.createdAt',
      id: 'inboxItems.id',
      timeOf: row => row.createdAt,
    },
    paging,
  );
  return {...page, items: page.items.map(toItem)};
}

export const itemsOf = (db: Database, userId: string) =>
  selectItems(db).where('inboxItems.userId', '=', userId);

export function countUnreadItems(db: Database, userId: string) {
  return itemsOf(db, userId)
    .clearSelect()
    .select(db.fn.countAll<number>().as('count'))
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();
}

export async function markItemsRead(
  db: Database,
  userId: string,
  ids: string[],
  now: number,
) {
  await db
    .updateTable('inboxItems')
    .set({readAt: isoAt(now)})
    .where('userId', '=', userId)
    .where('id', 'in', ids)
    .where('readAt', 'is', null)
    .execute();
}
