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
  let unheardLink: string | null = null;

  // On iOS, the tap that launched the app comes as an event, maybe before any screen.
  function announce(url: string) {
    unheardLink = listeners.size === 0 ? url : null;
    listeners.forEach(listener => listener(url));
  }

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
      launchLink =
        linkOf(tapped?.notification) ?? unheardLink ?? address ?? launchLink;
      unheardLink = null;
      return launchLink;
    },
    onOpen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    openExternal: url => Linking.openURL(url),
  };
}
