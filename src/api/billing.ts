import {getBilling} from '@stridekin/core/api/billing';
import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useAthlete} from '../contexts/AthleteContext';
import {useDevice} from '../contexts/DeviceContext';
import {useSession} from '../contexts/SessionContext';
import type {Product} from '../device/billing';
import {createReceiptSender} from '../tasks/billing/ReceiptSender';
import {useQueryOptions, type ReadOptions} from './snapshots';
import {useServerQuery} from './useServerQuery';

export const useReceiptSender = () => useSession().task(createReceiptSender);

/** Passes on renewals, and purchases that clear while nobody is buying. */
export function useStorePurchases(): void {
  const {billing} = useDevice();
  const sender = useReceiptSender();
  useEffect(
    // A refusal needs no notice here, and Restore purchases explains it.
    () =>
      billing.onPurchase(bought => Promise.allSettled([sender.send(bought)])),
    [billing, sender],
  );
}

export function useBillingState(options?: ReadOptions) {
  const session = useSession();
  const query = useServerQuery(getBilling, {}, options);
  const {tier} = useAthlete();
  const hasTierChanged = (query.data?.tier ?? tier) !== tier;
  // The store can change the tier on the server without a word to this phone.
  useEffect(() => {
    if (hasTierChanged) {
      session.refresh();
    }
  }, [hasTierChanged, session]);
  return query;
}

/** Undefined until the store has answered, and empty when it cannot. */
export function useProducts(): Product[] | undefined {
  const {billing} = useDevice();
  const {data, isError} = useQuery({
    ...useQueryOptions({persist: false}),
    queryKey: ['store products'],
    queryFn: () => billing.getProducts(),
  });
  return data ?? (isError ? [] : undefined);
}
