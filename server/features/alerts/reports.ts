import type {AlertReport} from '@stridekin/core/api/alerts';
import {alertStatus} from '@stridekin/core/circle/alertStatus';
import {ALERT_OPEN_MS} from '@stridekin/core/circle/limits';
import {newerPosition} from '@stridekin/core/circle/position';
import {isoAt} from '@stridekin/core/clock';
import {sql} from 'kysely';
import type {Database} from '../../db/database';
import {notFound} from '../../http/errors';
import {contactName} from '../circle/contacts';
import {postItems} from '../inbox/items';
import {signalChange} from '../socket/signals';
import {isAlarm, listRecipientIds, listRecipients} from './recipients';

const MOST_LISTED = 50;

export const isOpenAt = (now: number) => sql<boolean>`(
  sos_alerts.cancelled_at is null
  and sos_alerts.created_at > ${isoAt(now - ALERT_OPEN_MS)}
)`;

function selectAlertsVisibleTo(db: Database, userId: string, now: number) {
  const received = db
    .selectFrom('inboxItems')
    .select('alertId')
    .where('userId', '=', userId)
    .where(isAlarm);
  const sent = db
    .selectFrom('sosAlerts')
    .select('id as alertId')
    .where('userId', '=', userId);
  return db
    .selectFrom('sosAlerts')
    .innerJoin('users', 'users.id', 'sosAlerts.userId')
    .leftJoin('liveSessions as share', share =>
      share
        .onRef('share.userId', '=', 'sosAlerts.userId')
        .on('share.active', '=', true)
        .on(isOpenAt(now)),
    )
    .selectAll('sosAlerts')
    .select([contactName.as('name'), 'share.position as shared'])
    .where('sosAlerts.id', 'in', received.unionAll(sent))
    .where('users.deletedAt', 'is', null);
}

async function report(
  db: Database,
  query: ReturnType<typeof selectAlertsVisibleTo>,
  viewerId: string,
  now: number,
): Promise<AlertReport[]> {
  const alerts = await query.execute();
  if (alerts.length === 0) {
    return [];
  }
  const everyone = await listRecipients(
    db,
    alerts.map(alert => alert.id),
  );
  return alerts.map(({shared, ...alert}) => {
    const isOwn = alert.userId === viewerId;
    const recipients = everyone.filter(each => each.alertId === alert.id);
    return {
      ...alert,
      athlete: {id: alert.userId, name: alert.name},
      // A share goes on after the alert has stopped following the athlete.
      position: shared ? newerPosition(alert.position, shared) : alert.position,
      status: alertStatus({
        recipients,
        cancelled: alert.cancelledAt !== null,
        ageMs: now - Date.parse(alert.createdAt),
      }),
      recipients: recipients.filter(each => isOwn || each.responding),
      seen: !recipients.some(each => each.id === viewerId && !each.seen),
    };
  });
}

export function reportOpenAlerts(db: Database, userId: string, now: number) {
  const open = selectAlertsVisibleTo(db, userId, now)
    .where(isOpenAt(now))
    .orderBy('sosAlerts.createdAt', 'desc')
    .limit(MOST_LISTED);
  return report(db, open, userId, now);
}

export async function reportAlert(
  db: Database,
  userId: string,
  id: string,
  now: number,
) {
  const one = selectAlertsVisibleTo(db, userId, now).where(
    'sosAlerts.id',
    '=',
    id,
  );
  const [alert] = await report(db, one, userId, now);
  if (!alert) {
    throw notFound('alert');
  }
  return alert;
}

/** A member has seen the alert, and may also be on their way. */
export async function recordAnswer(
  db: Database,
  memberId: string,
  {id, responding}: {id: string; responding: boolean},
  now: number,
): Promise<void> {
  const at = isoAt(now);
  const {senderId: athleteId} = await db
    .updateTable('inboxItems')
    .set({readAt: at, acknowledgedAt: sql`coalesce(acknowledged_at, ${at})`})
    .where('alertId', '=', id)
    .where('userId', '=', memberId)
    .where(isAlarm)
    .returning('senderId')
    .executeTakeFirstOrThrow(() => notFound('alert'));
  if (responding) {
    await postItems(db, [
      {
        kind: 'responding',
        userId: athleteId,
        senderId: memberId,
        alertId: id,
        createdAt: at,
      },
    ]);
  }
  const memberIds = await listRecipientIds(db, id);
  await signalChange(db, 'alerts', [athleteId, ...memberIds]);
}
