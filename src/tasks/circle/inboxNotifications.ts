import type {Alert} from '@stridekin/core/api/alerts';
import type {InboxItem} from '@stridekin/core/api/inbox';
import {formatCoordinates} from '@stridekin/core/circle/position';
import {
  detailOf,
  headlineOf,
  NO_EMERGENCY_SERVICES,
} from '@stridekin/core/circle/wording';
import type {SystemNotification} from '../../device/notifications';
import {BACK_BY_NOTIFICATION} from './BackByReminder';

export function alarmNotification(alert: Alert): SystemNotification {
  const where = alert.position
    ? `Last position: ${formatCoordinates(alert.position)}.`
    : 'No position yet.';
  return {
    id: alert.id,
    channel: 'alerts',
    title: headlineOf(alert.cause, alert.athlete.name),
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
      return leadingTo('circle?pane=members');
  }
}
