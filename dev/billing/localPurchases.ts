import {DAY_MS, isoAt} from '@stridekin/core/clock';
import type {PaidTier} from '@stridekin/core/tiers';
import type {
  Period,
  Renewal,
  VerifiedPurchase,
} from '../../server/features/billing/ReceiptVerifier';

export type LocalPurchase = VerifiedPurchase & {renewal: Renewal};

/** `manage` is a visit to the store's page: it stops a renewal, or mends one. */
export const STORE_EVENTS = ['manage', 'decline', 'expire', 'refund'] as const;
export type StoreEvent = (typeof STORE_EVENTS)[number];

export function newPurchase(
  {userId, tier, days}: {userId: string; tier: PaidTier; days: number},
  now: number,
): LocalPurchase {
  return {
    purchaseId: userId,
    buyerId: userId,
    period: {
      tier,
      startedAt: isoAt(now),
      expiresAt: isoAt(now + days * DAY_MS),
      isWithdrawn: false,
      periodStatedAt: isoAt(now),
    },
    renewal: {
      outlook: 'renews',
      nextTier: null,
      graceUntil: null,
      renewalStatedAt: isoAt(now),
    },
  };
}

export function afterEvent(
  purchase: LocalPurchase,
  event: StoreEvent,
  now: number,
): LocalPurchase {
  const changed = (outlook: Renewal['outlook'], period?: Partial<Period>) => ({
    ...purchase,
    period: {...purchase.period, ...period, periodStatedAt: isoAt(now)},
    renewal: {...purchase.renewal, outlook, renewalStatedAt: isoAt(now)},
  });
  switch (event) {
    case 'manage':
      return changed(purchase.renewal.outlook === 'renews' ? 'ends' : 'renews');
    case 'decline':
      return changed('payment_failed');
    case 'expire':
      return changed('ends', {expiresAt: isoAt(now)});
    case 'refund':
      return changed('ends', {isWithdrawn: true});
  }
}
