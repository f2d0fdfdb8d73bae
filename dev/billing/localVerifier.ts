import type {
  ReceiptVerifier,
  VerifiedPurchase,
} from '../../server/features/billing/ReceiptVerifier';
import {LOCAL_STORE} from './localBilling';

/** Believes the local store, whose receipt is the purchase itself as JSON. */
export const localVerifier: ReceiptVerifier = {
  store: LOCAL_STORE,
  verify: async receipt => JSON.parse(receipt),
  readNotification: async ({body}) => body as VerifiedPurchase,
};
