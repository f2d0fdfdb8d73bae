import type {PaidTier} from '../tiers';

export const STORES = ['app_store', 'play'] as const;
export type Store = (typeof STORES)[number];

/** The monthly subscriptions, which have the same ids in both stores. */
export const PRODUCT_IDS: Record<PaidTier, string> = {
  lite: 'stridekin.lite.monthly',
  pro: 'stridekin.pro.monthly',
};

export const PAID_TIERS: readonly PaidTier[] = ['lite', 'pro'];

export function tierOfProduct(productId: string): PaidTier | null {
  return PAID_TIERS.find(tier => PRODUCT_IDS[tier] === productId) ?? null;
}
