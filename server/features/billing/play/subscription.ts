import {tierOfProduct} from '@stridekin/core/billing/products';
import {isoAt} from '@stridekin/core/clock';
import {z} from 'zod';
import type {VerifiedPurchase} from '../ReceiptVerifier';

const moment = z.iso.datetime().transform(text => isoAt(Date.parse(text)));
const identifiers = z
  .object({obfuscatedExternalAccountId: z.string().optional()})
  .optional();

export const playSubscriptionSchema = z.object({
  subscriptionState: z
    .string()
    .transform(state => state.replace('SUBSCRIPTION_STATE_', '')),
  acknowledgementState: z.string(),
  /** Absent until the first payment has cleared. */
  startTime: moment.optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: identifiers,
  /** Given when a lapsed subscriber comes back through the Play Store app. */
  outOfAppPurchaseContext: z
    .object({expiredExternalAccountIdentifiers: identifiers})
    .optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: moment.optional(),
      autoRenewingPlan: z
        .object({autoRenewEnabled: z.boolean().optional()})
        .optional(),
    }),
  ),
});

export type PlaySubscription = z.output<typeof playSubscriptionSchema>;

const ENTITLED = ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'];
const PAYMENT_FAILED = ['IN_GRACE_PERIOD', 'ON_HOLD'];

function buyerOf(subscription: PlaySubscription): string | undefined {
  const account =
    subscription.externalAccountIdentifiers ??
    subscription.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  return account?.obfuscatedExternalAccountId;
}

/** Null for what was never paid for, or is none of our subscriptions. */
export function toPurchase(
  token: string,
  subscription: PlaySubscription,
  askedAt: number,
): VerifiedPurchase | null {
  const {subscriptionState: state, startTime} = subscription;
  const [item] = subscription.lineItems;
  const tier = item && tierOfProduct(item.productId);
  if (!tier || !startTime || !item.expiryTime || state.startsWith('PENDING')) {
    return null;
  }
  const whilePaid = item.autoRenewingPlan?.autoRenewEnabled ? 'renews' : 'ends';
  return {
    purchaseId: token,
    buyerId: buyerOf(subscription),
    replacesId: subscription.linkedPurchaseToken,
    period: {
      tier,
      startedAt: startTime,
      expiresAt: item.expiryTime,
      isWithdrawn: !ENTITLED.includes(state),
      periodStatedAt: isoAt(askedAt),
    },
    renewal: {
      outlook: PAYMENT_FAILED.includes(state) ? 'payment_failed' : whilePaid,
      nextTier: null,
      // Play moves the expiry itself to the end of a grace period.
      graceUntil: null,
      renewalStatedAt: isoAt(askedAt),
    },
  };
}
