import type {PageQuery} from '@stridekin/core/api/paging';
import {HOUR_MS, isoAt} from '@stridekin/core/clock';
import type {Database} from '../../db/database';
import {forbidden} from '../../http/errors';
import {enforceLimit, type RateLimit} from '../../http/rateLimit';
import {circleContactIds} from '../circle/contacts';
import {pageOfItems, postItems, selectItems} from './items';

const MESSAGES_PER_SENDER: RateLimit = {
  counts: 'messages',
  most: 300,
  windowMs: HOUR_MS,
};

export async function sendMessage(
  db: Database,
  senderId: string,
  {id, toUserId, text}: {id: string; toUserId: string; text: string},
  now: number,
): Promise<void> {
  const contacts = await circleContactIds(db, senderId).execute();
  if (!contacts.some(contact => contact.id === toUserId)) {
    throw forbidden('You can only write to people in a circle with you.');
  }
  await enforceLimit(db, MESSAGES_PER_SENDER, senderId, now);
  const createdAt = isoAt(now);
  await postItems(db, [
    {id, kind: 'message', userId: toUserId, senderId, text, createdAt},
  ]);
}

export async function listMessages(
  db: Database,
  readerId: string,
  contactId: string,
  paging: PageQuery,
) {
  const between = selectItems(db)
    .where('kind', '=', 'message')
    .where('senderId', 'in', [readerId, contactId])
    .where('userId', 'in', [readerId, contactId]);
  const page = await pageOfItems(between, paging);
  // Whether the other person has read a note is their own affair.
  const items = page.items.map(item =>
    item.from.id === readerId ? {...item, read: true} : item,
  );
  return {...page, items};
}
