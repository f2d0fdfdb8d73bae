import type {BillingState} from '@stridekin/core/api/billing';
import type {Product} from '../../device/billing';

type Sale =
  | {status: 'open'; products: Product[]}
  | {status: 'loading' | 'unavailable' | 'billed_elsewhere'};

/** Nothing is sold that the server could not grant, or that would bill twice. */
export function saleIn(
  store: string,
  products: Product[] | undefined,
  state: BillingState | undefined,
): Sale {
  if (!state || !products) {
    return {status: 'loading'};
  }
  const {subscription, stores} = state;
  const isStillBilled =
    subscription?.status === 'renewing' || subscription?.status === 'grace';
  if (isStillBilled && subscription.store !== store) {
    return {status: 'billed_elsewhere'};
  }
  return stores.includes(store) && products.length > 0
    ? {status: 'open', products}
    : {status: 'unavailable'};
}
