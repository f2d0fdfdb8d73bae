import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {Linking} from 'react-native';
import type {Links} from '../links';

function linkOf(notification: Notification | undefined): string | null {
  const link = notification?.data?.link;
  return typeof link === 'string' ? link : null;
}

/** Create this as the app loads: Notifee wants its background handler by then. */
export function createLinks(): Links {
  const listeners = new Set<(url: string) => void>();
  let launchLink: string | null = null;
  const announce = (url: string) =>
    listeners.forEach(listener => listener(url));

  async function onNotificationEvent({type, detail}: Event) {
    const link = linkOf(detail.notification);
    if (type === EventType.PRESS && link) {
      announce(link);
    }
  }

  Linking.addEventListener('url', event => announce(event.url));
  notifee.onForegroundEvent(onNotificationEvent);
  notifee.onBackgroundEvent(onNotificationEvent);

  return {
    async initial() {
      const tapped = await notifee.getInitialNotification();
      const address = await Linking.getInitialURL();
      // Notifee reports the tap only once.
      launchLink = linkOf(tapped?.notification) ?? address ?? launchLink;
      return launchLink;
    },
    onOpen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    openExternal: url => Linking.openURL(url),
  };
}
