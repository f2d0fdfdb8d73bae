import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import {SECOND_MS, type Cancel, type Clock} from '@stridekin/core/clock';
import {Platform} from 'react-native';
import type {Notifications, SystemNotification} from '../notifications';
import {createQueue} from './createQueue';
import {STATUS_BAR_ICON} from './statusBarIcon';

/** Android freezes a channel's importance and sound once it has been created. */
const CHANNELS = {
  alerts: {name: 'SOS alerts', importance: AndroidImportance.HIGH},
  circle: {name: 'Your circle', importance: AndroidImportance.DEFAULT},
  reminders: {name: 'Reminders', importance: AndroidImportance.DEFAULT},
};

/** Notifee reads a notification's words as HTML on Android. */
function asPlainText(text: string) {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}

async function prepare(
  notification: SystemNotification,
): Promise<Notification> {
  const {id, channel, link} = notification;
  const title = asPlainText(notification.title);
  const body = asPlainText(notification.body);
  await notifee.createChannel({
    id: channel,
    sound: 'default',
    ...CHANNELS[channel],
  });
  return {
    id,
    title,
    body,
    data: link ? {link} : {},
    android: {
      channelId: channel,
      smallIcon: STATUS_BAR_ICON.name,
      color: STATUS_BAR_ICON.color,
      pressAction: {id: 'default'},
      ...(body && {style: {type: AndroidStyle.BIGTEXT, text: body}}),
    },
    ios: {
      sound: 'default',
      interruptionLevel: channel === 'alerts' ? 'timeSensitive' : 'active',
    },
  };
}

async function display(notification: SystemNotification) {
  await notifee.displayNotification(await prepare(notification));
}

export function createNotifications(clock: Clock): Notifications {
  const timers = new Map<string, Cancel>();
  // A cancellation must not overtake the scheduling that it cancels.
  const inTurn = createQueue();

  /**
   * Android may hold an inexact alarm back by many minutes, and a back-by warning
   * has only five. The app runs on meanwhile, so its own timer gets there first.
   */
  async function showIfWaiting(notification: SystemNotification) {
    const waiting = await notifee.getTriggerNotificationIds();
    if (waiting.includes(notification.id)) {
      await notifee.cancelTriggerNotification(notification.id);
      await display(notification);
    }
  }

  async function schedule(notification: SystemNotification, atMs: number) {
    timers.get(notification.id)?.();
    await notifee.createTriggerNotification(await prepare(notification), {
      type: TriggerType.TIMESTAMP,
      // Notifee refuses a time that has passed.
      timestamp: Math.max(atMs, clock.now() + SECOND_MS),
      // Fires in Doze too, and needs no permission for exact alarms.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    });
    if (Platform.OS === 'android' && notification.channel === 'alerts') {
      const onTime = () => inTurn(() => showIfWaiting(notification));
      timers.set(notification.id, clock.after(atMs - clock.now(), onTime));
    }
  }

  return {
    show: notification => inTurn(() => display(notification)),
    schedule: (notification, atMs) =>
      inTurn(() => schedule(notification, atMs)),
    cancel: id => inTurn(() => notifee.cancelNotification(id)),
    cancelAll: () => inTurn(() => notifee.cancelAllNotifications()),
  };
}
