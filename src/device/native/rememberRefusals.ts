import {Shelf} from '../../tasks/storage/Shelf';
import type {Permissions} from '../permissions';
import type {KeyValueStorage} from '../storage';

/** Android's check cannot tell "refused" from "never asked", so we keep note. */
export function rememberRefusals(
  system: Permissions,
  storage: KeyValueStorage,
): Permissions {
  const refusals = new Shelf(storage).within('refusedPermissions');
  return {
    async check(name) {
      const state = await system.check(name);
      if (!(await refusals.read(name).catch(() => null))) {
        return state;
      }
      if (state === 'askable' || state === 'denied') {
        return 'denied';
      }
      await Promise.allSettled([refusals.remove(name)]);
      return state;
    },

    async request(name) {
      const state = await system.request(name);
      await Promise.allSettled([
        state === 'denied' ? refusals.write(name, true) : refusals.remove(name),
      ]);
      return state;
    },

    // "Ask every time", if chosen there, looks just like a refusal to a check.
    async openSettings() {
      await Promise.allSettled([refusals.clear()]);
      await system.openSettings();
    },
  };
}
