import type {Billing} from '../../src/device/billing';

/** A store that sells nothing. */
export function createLocalBilling(
  _serverUrl: string,
): Billing & {store: string} {
  return {
    store: 'local',
    getProducts: async () => [],
    buy: async () => ({status: 'cancelled'}),
    restore: async () => [],
    cancel: async () => {},
    onPurchase: () => () => {},
  };
}
