import {DAY_MS, isoAt, SECOND_MS} from '@stridekin/core/clock';
import {sql} from 'kysely';
import type {Database} from '../../db/database';
import {enqueue, type Job} from '../../jobs/enqueue';
import type {Mailer} from '../../mail/Mailer';
import {sendCircleMail} from '../circle/circleMail';
import {selectItemsWithAlerts} from '../inbox/deliveries';
import {postItems, type NewItem} from '../inbox/items';
import {signalChange} from '../socket/signals';
import {composeAlertMail} from './composeAlertMail';
import {isAlarm} from './recipients';

const FIRST_RETRY_MS = 30 * SECOND_MS;
const GIVE_UP_MS = DAY_MS;

// The queue would leave a killed instance's job locked for hours, so the inbox
// row records that a mail is owed, and the sweep queues it again.
export const ALERT_MAIL: Job<{itemIds: string[]}> = {
  name: 'send_alert_mails',
  maxAttempts: 1,
  priority: -10,
};

/** Gives each of the members an inbox item and a mail about an alert. */
export async function postWithMail(
  db: Database,
  news: Pick<NewItem, 'kind' | 'alertId' | 'senderId'>,
  memberIds: string[],
  now: number,
): Promise<void> {
  const times = {
    createdAt: isoAt(now),
    mailRetryAt: isoAt(now + FIRST_RETRY_MS),
  };
  const items = memberIds.map(userId => ({...news, ...times, userId}));
  await queueMails(db, await postItems(db, items));
}

async function queueMails(db: Database, items: {id: string}[]) {
  if (items.length > 0) {
    await enqueue(db, ALERT_MAIL, {itemIds: items.map(item => item.id)});
  }
}

/** For an alert that was mailed before it had a fresh position. */
export async function mailAgain(db: Database, alertId: string, now: number) {
  await db
    .updateTable('inboxItems')
    .set({mailRetryAt: isoAt(now)})
    .where('alertId', '=', alertId)
    .where(isAlarm)
    .execute();
}

/** Each wait is as long as all the waiting before it. */
export async function requeueOwedMails(db: Database, now: number) {
  const at = sql`${isoAt(now)}::timestamptz`;
  const owed = await db
    .updateTable('inboxItems')
    .set({
      mailRetryAt: sql`case when created_at > ${isoAt(now - GIVE_UP_MS)}
        then greatest(${at} + (${at} - created_at), ${isoAt(now + FIRST_RETRY_MS)})
      end`,
    })
    .where('mailRetryAt', '<=', isoAt(now))
    .returning('id')
    .execute();
  await queueMails(db, owed);
}

export async function sendAlertMail(
  db: Database,
  mailer: Mailer,
  itemId: string,
  now: number,
): Promise<void> {
  const item = await selectItemsWithAlerts(db)
    .innerJoin('users as member', 'member.id', 'inboxItems.userId')
    .select(['member.email', 'member.timeZone'])
    .where('inboxItems.id', '=', itemId)
    .where('member.deletedAt', 'is', null)
    .executeTakeFirst();
  if (!item?.mailRetryAt) {
    return;
  }
  await sendCircleMail(mailer, {to: item.email, ...composeAlertMail(item)});
  await db
    .updateTable('inboxItems')
    .set({
      emailedAt: isoAt(now),
      // Only `mailAgain` moves the time back, and then another mail is owed.
      mailRetryAt: sql`case when mail_retry_at < ${item.mailRetryAt} then mail_retry_at end`,
    })
    .where('id', '=', itemId)
    .execute();
  await signalChange(db, 'alerts', [item.senderId]);
}
