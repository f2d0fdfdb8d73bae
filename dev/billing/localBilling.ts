import axios from 'axios';
import type {Billing, Purchase} from '../../src/device/billing';

export const LOCAL_STORE = 'local';

type Sale =
  | {status: 'purchased'; receipt: string}
  | {status: 'pending'}
  | {status: 'cancelled'};

const purchaseOf = (receipt: string): Purchase => ({
  store: LOCAL_STORE,
  receipt,
  finish: async () => {},
});

/** Buys for nothing from the store that the development server keeps. */
export function createLocalBilling(serverUrl: string): Billing {
  const shop = axios.create({baseURL: `${serverUrl}/dev/store`});
  return {
    store: LOCAL_STORE,
    getProducts: async () => [
      {tier: 'lite', price: '€3.99'},
      {tier: 'pro', price: '€8.99'},
    ],
    async buy(tier, userId) {
      const {data: sale} = await shop.post<Sale>('/buy', {tier, userId});
      return sale.status === 'purchased'
        ? {status: sale.status, purchase: purchaseOf(sale.receipt)}
        : sale;
    },
    async restore(userId) {
      const {data} = await shop.post<string[]>('/receipts', {userId});
      return data.map(purchaseOf);
    },
    async cancel(userId) {
      await shop.post('/events', {userId, event: 'manage'});
    },
    onPurchase: () => () => {},
  };
}
