import type {Alert} from '@stridekin/core/api/alerts';
import type {Position} from '@stridekin/core/api/circle';
import type {ClientFrameOf, ServerFrame} from '@stridekin/core/api/socket';
import {
  isStale,
  newerPosition,
  pastMoment,
  positionIn,
} from '@stridekin/core/circle/position';
import {isoAt} from '@stridekin/core/clock';
import type {Database} from '../../db/database';
import {conflict} from '../../http/errors';
import {listMemberIds} from '../circle/contacts';
import {withCircleLock} from '../circle/lock';
import {isOlderThan} from '../live/positions';
import {findRunningShare} from '../live/shares';
import {signalChange} from '../socket/signals';
import {mailAgain, postWithMail} from './alertMails';
import {isAlarm, listRecipientIds} from './recipients';
import {isOpenAt} from './reports';

type NewAlert = Omit<Alert, 'athlete'> & {userId: string};

export const idTaken = () => conflict('That id is in use. Make a new one.');

async function findOwnAlert(db: Database, userId: string, id: string) {
  const alert = await db
    .selectFrom('sosAlerts')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (alert && alert.userId !== userId) {
    throw idTaken();
  }
  return alert;
}

/** Stores the alert with an inbox item and a mail for each member. Needs the lock. */
export async function raiseAlert(db: Database, alert: NewAlert, now: number) {
  const shared = (await findRunningShare(db, alert.userId))?.position ?? null;
  const position = alert.position
    ? newerPosition(shared, alert.position)
    : shared;
  await db
    .insertInto('sosAlerts')
    .values({
      ...alert,
      position: position && JSON.stringify(position),
      createdAt: isoAt(now),
    })
    .execute();
  const news = {kind: alert.cause, alertId: alert.id, senderId: alert.userId};
  await postWithMail(db, news, await listMemberIds(db, alert.userId), now);
}

/** Erases the position, ends its timer and tells the members. Needs the lock. */
export async function cancelAlert(
  db: Database,
  userId: string,
  id: string,
  now: number,
) {
  const cancelled = await db
    .updateTable('sosAlerts')
    .set({cancelledAt: isoAt(now), position: null})
    .where(alert => alert.and({id, userId, cancelledAt: null}))
    .returning('id')
    .executeTakeFirst();
  if (!cancelled) {
    return;
  }
  await db
    .updateTable('backByTimers')
    .set({state: 'cancelled'})
    .where('alertId', '=', id)
    .execute();
  const alarms = await db
    .updateTable('inboxItems')
    .set({mailRetryAt: null, readAt: isoAt(now)})
    .where('alertId', '=', id)
    .where(isAlarm)
    .returning('userId')
    .execute();
  const news = {kind: 'cancelled', alertId: id, senderId: userId} as const;
  const memberIds = alarms.map(alarm => alarm.userId);
  await postWithMail(db, news, memberIds, now);
  await signalChange(db, 'alerts', [userId]);
}

/** Brings the position of an alert that still stands up to date. Needs the lock. */
export async function moveAlert(
  db: Database,
  id: string,
  to: Position,
  now: number,
) {
  const alert = await db
    .selectFrom('sosAlerts')
    .select('position')
    .where('id', '=', id)
    .where(isOpenAt(now))
    .where(isOlderThan(to))
    .executeTakeFirst();
  if (!alert) {
    return;
  }
  await db
    .updateTable('sosAlerts')
    .set({position: JSON.stringify(to)})
    .where('id', '=', id)
    .execute();
  const from = alert.position;
  if (!from || (isStale(from, now) && !isStale(to, now))) {
    await mailAgain(db, id, now);
  }
  await signalChange(db, 'alerts', await listRecipientIds(db, id));
}

/** A repeat alerts no one twice, but brings the alert's position up to date. */
export function sendSos(
  db: Database,
  userId: string,
  frame: ClientFrameOf<'sos:send'>,
  now: number,
): Promise<ServerFrame> {
  const {id} = frame;
  const position = positionIn(frame, now);
  const raisedAt = pastMoment(frame.raisedAt, frame.sentAt, now);
  return withCircleLock(db, userId, async transaction => {
    const known = await findOwnAlert(transaction, userId, id);
    if (!known) {
      const alert = {id, userId, position, raisedAt, cause: 'sos'} as const;
      await raiseAlert(transaction, alert, now);
    } else if (position) {
      await moveAlert(transaction, id, position, now);
    }
    return {type: 'sos:ack', id, cancelled: Boolean(known?.cancelledAt)};
  });
}

export function cancelSos(
  db: Database,
  userId: string,
  id: string,
  now: number,
): Promise<ServerFrame> {
  return withCircleLock(db, userId, async transaction => {
    if (await findOwnAlert(transaction, userId, id)) {
      await cancelAlert(transaction, userId, id, now);
    } else {
      // The SOS itself may still be on its way, and must then find this.
      const at = isoAt(now);
      await transaction
        .insertInto('sosAlerts')
        .values({
          id,
          userId,
          cause: 'sos',
          raisedAt: at,
          createdAt: at,
          cancelledAt: at,
        })
        .execute();
    }
    return {type: 'sos:ack', id, cancelled: true};
  });
}
