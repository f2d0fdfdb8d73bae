import {sql} from 'kysely';
import type {Database} from '../../db/database';
import {contactName} from '../circle/contacts';

/** Picks the inbox items that carry an alert, from those that follow it up. */
export const isAlarm = sql<boolean>`inbox_items.kind in ('sos', 'overdue')`;

const isResponding = sql<boolean>`exists (
  select from inbox_items answer
  where answer.alert_id = inbox_items.alert_id
    and answer.kind = 'responding'
    and answer.sender_id = inbox_items.user_id
)`;

export function listRecipients(db: Database, alertIds: string[]) {
  return db
    .selectFrom('inboxItems')
    .innerJoin('users', 'users.id', 'inboxItems.userId')
    .select([
      'alertId',
      'users.id',
      contactName.as('name'),
      sql<boolean>`acknowledged_at is not null`.as('reached'),
      sql<boolean>`emailed_at is not null`.as('emailed'),
      sql<boolean>`read_at is not null`.as('seen'),
      isResponding.as('responding'),
    ])
    .where('alertId', '=', sql<string>`any(${alertIds})`)
    .where(isAlarm)
    .where('users.deletedAt', 'is', null)
    .orderBy('name')
    .execute();
}

export async function listRecipientIds(db: Database, alertId: string) {
  const recipients = await listRecipients(db, [alertId]);
  return recipients.map(recipient => recipient.id);
}
