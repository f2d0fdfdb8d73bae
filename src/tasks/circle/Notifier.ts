import type {Alert} from '@stridekin/core/api/alerts';
import type {InboxItem} from '@stridekin/core/api/inbox';
import type {ServerFrame} from '@stridekin/core/api/socket';
import type {
  Notifications,
  SystemNotification,
} from '../../device/notifications';
import {Observable} from '../Observable';
import type {Session} from '../Session';
import {KeptState} from '../storage/KeptState';
import type {CircleSocket} from './CircleSocket';
import type {CircleTask} from './CircleTask';
import {alarmNotification, itemNotification} from './inboxNotifications';

const IDS_REMEMBERED = 500;
const ALARM_BUZZES = 5;

interface KnownIds {
  shown: string[];
  /** Alerts that were answered or cancelled. */
  settled: string[];
}

/** Shows each alert and inbox item once, whichever way and how often it came. */
export class Notifier implements CircleTask {
  /** Alerts that fill the screen until the member answers. Never stored. */
  readonly alarms = new Observable<Alert[]>([]);
  /** The user's setting for messages and invites. Alerts ignore it. */
  notifyCircle = true;
  private readonly state: KeptState<KnownIds>;

  constructor(
    private readonly session: Session,
    private readonly socket: CircleSocket,
    private readonly notifications: Notifications,
  ) {
    const initial = {shown: [], settled: []};
    this.state = new KeptState<KnownIds>(session.shelf, 'notified', initial);
  }

  load = () => this.state.load();

  receive(frame: ServerFrame): void {
    if (frame.type === 'sos:alert') {
      this.raiseAlarm(frame);
      this.socket.send({type: 'inbox:ack', id: frame.itemId});
    } else if (frame.type === 'inbox:item') {
      this.announce(frame.item);
      this.socket.send({type: 'inbox:ack', id: frame.item.id});
    }
  }

  raiseAlarm(alert: Alert): void {
    const alarms = this.alarms.get();
    const isUp = alarms.some(alarm => alarm.id === alert.id);
    if (isUp || this.state.get().settled.includes(alert.id)) {
      return;
    }
    this.alarms.set([alert, ...alarms]);
    if (this.rememberIfNew('shown', alert.id)) {
      const {clock, vibration} = this.session.device;
      const serverNow = clock.now() + this.socket.clockOffsetMs.get();
      vibration.buzz(ALARM_BUZZES);
      this.show(alarmNotification(alert, serverNow));
    }
  }

  dismissAlarm(alertId: string): void {
    this.rememberIfNew('settled', alertId);
    this.alarms.set(this.alarms.get().filter(alarm => alarm.id !== alertId));
  }

  private announce(item: InboxItem): void {
    // A slow push must not raise an alarm that has been called off.
    if (item.kind === 'cancelled' && item.alertId) {
      this.rememberIfNew('settled', item.alertId);
    }
    const notification = itemNotification(item);
    const isWanted = this.notifyCircle || notification?.channel === 'alerts';
    if (this.rememberIfNew('shown', item.id) && notification && isWanted) {
      this.show(notification);
    }
  }

  private rememberIfNew(list: keyof KnownIds, id: string): boolean {
    const known = this.state.get()[list];
    const isNew = !known.includes(id);
    if (isNew) {
      this.state.change({[list]: [...known, id].slice(-IDS_REMEMBERED)});
    }
    return isNew;
  }

  private show(notification: SystemNotification): void {
    const {crashReports} = this.session.device;
    this.notifications
      .show(notification)
      .catch(error => crashReports.record(error));
  }
}
