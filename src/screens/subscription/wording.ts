import type {Subscription} from '@stridekin/core/api/billing';
import type {Store} from '@stridekin/core/billing/products';
import {formatMoment} from '@stridekin/core/dateText';
import {TIER_BENEFITS, type Tier} from '@stridekin/core/tiers';

const STORE_NAMES: Record<string, string> = {
  app_store: 'the App Store',
  play: 'Google Play',
} satisfies Record<Store, string>;

export const storeName = (store: string) => STORE_NAMES[store] ?? 'the store';

export const tierName = (tier: Tier) => TIER_BENEFITS[tier].name;

export function describeSubscription(
  {status, until, tier, nextTier, store}: Subscription,
  timeZone: string,
): string {
  const date = formatMoment(Date.parse(until), timeZone, 'withYear');
  const failed = `Your last payment failed. Update it in ${storeName(store)}`;
  switch (status) {
    case 'renewing':
      return nextTier === tier
        ? `Renews on ${date}.`
        : `Changes to ${tierName(nextTier)} on ${date}.`;
    case 'cancelled':
      return `Ends on ${date}. Nothing is deleted when it does.`;
    case 'grace':
      return `${failed} by ${date} to keep ${tierName(tier)}.`;
    case 'on_hold':
      return `${failed} to get ${tierName(tier)} back.`;
  }
}

/** Both stores require this beside the button that subscribes. */
export const renewalTerms = (store: string) =>
  `You pay through ${storeName(store)} when you confirm. The subscription renews automatically each month at the price shown, unless you cancel it there at least 24 hours before the month ends. After cancelling, you keep your tier until the paid month is over.`;
