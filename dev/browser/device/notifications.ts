import type {Cancel} from '@stridekin/core/clock';
import type {
  Notifications,
  SystemNotification,
} from '../../../src/device/notifications';
import type {Simulator} from '../simulator/Simulator';

/** Shows notifications in the panel. */
export function panelNotifications(simulator: Simulator): Notifications {
  const {notifications: shown, clock} = simulator;
  const scheduled = new Map<string, Cancel>();

  function remove(id: string) {
    scheduled.get(id)?.();
    shown.set(shown.get().filter(each => each.id !== id));
  }

  function show(notification: SystemNotification) {
    remove(notification.id);
    shown.set([notification, ...shown.get()]);
  }

  return {
    show: async notification => show(notification),
    cancel: async id => remove(id),
    async schedule(notification, atMs) {
      scheduled.get(notification.id)?.();
      const cancel = clock.after(atMs - clock.now(), () => show(notification));
      scheduled.set(notification.id, cancel);
    },
    async cancelAll() {
      scheduled.forEach(cancel => cancel());
      shown.set([]);
    },
  };
}
