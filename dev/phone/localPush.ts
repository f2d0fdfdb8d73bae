import notifee from '@notifee/react-native';
import type {Network} from '../../src/device/network';
import type {PushGateway} from '../../src/device/notifications';

/**
 * Push without a vendor. Whatever the returned network's socket receives is
 * also delivered as a push message, which the app shows through Notifee.
 */
export function createLocalPush(realNetwork: Network) {
  const listeners = new Set<(message: string) => void>();

  const network: Network = {
    ...realNetwork,
    openSocket: (url, socketListener) =>
      realNetwork.openSocket(url, {
        onOpen: () => socketListener.onOpen(),
        onClose: code => socketListener.onClose(code),
        onMessage(text) {
          listeners.forEach(listener => listener(text));
          socketListener.onMessage(text);
        },
      }),
  };

  const push: PushGateway = {
    async register() {
      await notifee.requestPermission();
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  return {network, push};
}
