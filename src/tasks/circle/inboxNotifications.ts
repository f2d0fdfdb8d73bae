import type {Alert} from '@stridekin/core/api/alerts';
import type {InboxItem} from '@stridekin/core/api/inbox';
import {STALE_AFTER_MS} from '@stridekin/core/circle/limits';
import {ageOf, formatCoordinates} from '@stridekin/core/circle/position';
import {
  detailOf,
  headlineOf,
  NO_EMERGENCY_SERVICES,
} from '@stridekin/core/circle/wording';
import {formatAge} from '@stridekin/core/dateText';
import type {SystemNotification} from '../../device/notifications';
import {BACK_BY_NOTIFICATION} from './BackByReminder';

/** An alert may have waited for hours, and carry a fix that is older still. */
export function alarmNotification(
  alert: Alert,
  serverNow: number,
): SystemNotification {
  const {position} = alert;
  const headline = headlineOf(alert.cause, alert.athlete.name);
  const ageMs = serverNow - Date.parse(alert.raisedAt);
  const where = position
    ? `Last seen ${formatAge(ageOf(position, serverNow))} at ${formatCoordinates(position)}.`
    : 'No position yet.';
  return {
    id: alert.id,
    channel: 'alerts',
    title:
      ageMs > STALE_AFTER_MS ? `${headline} · ${formatAge(ageMs)}` : headline,
    body: `${where} ${NO_EMERGENCY_SERVICES}`,
    link: `stridekin://alert/${alert.id}`,
  };
}

export function itemNotification(item: InboxItem): SystemNotification | null {
  const {id, kind, from, alertId} = item;
  const leadingTo = (path: string): SystemNotification => ({
    id,
    channel: alertId ? 'alerts' : 'circle',
    title: headlineOf(kind, from.name),
    body: detailOf(item),
    link: `stridekin://${path}`,
  });
  switch (kind) {
    // These come as items only once cancelled, and that news follows them.
    case 'sos':
    case 'overdue':
      return null;
    case 'cancelled':
      return {...leadingTo(`alert/${alertId}`), id: alertId ?? id};
    case 'timerFired':
      return {...leadingTo(`sos/${alertId}`), id: BACK_BY_NOTIFICATION};
    case 'responding':
      return leadingTo(`sos/${alertId}`);
    case 'message':
      return leadingTo(`messages/${from.id}`);
    case 'invite':
      return leadingTo('circle?pane=pending');
    case 'joined':
    case 'left':
      return leadingTo('circle?pane=members');
  }
}
