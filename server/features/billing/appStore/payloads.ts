import {tierOfProduct} from '@stridekin/core/billing/products';
import {isoAt} from '@stridekin/core/clock';
import {z} from 'zod';
import type {Renewal, VerifiedPurchase} from '../ReceiptVerifier';

const moment = z.number().transform(isoAt);

const originSchema = z.object({bundleId: z.string(), environment: z.string()});

export type Origin = z.output<typeof originSchema>;

export const transactionSchema = originSchema.extend({
  originalTransactionId: z.string(),
  productId: z.string(),
  appAccountToken: z.string().optional(),
  purchaseDate: moment,
  expiresDate: moment.optional(),
  revocationDate: moment.optional(),
  isUpgraded: z.boolean().default(false),
  signedDate: moment,
});

export const renewalInfoSchema = z.object({
  autoRenewStatus: z.number(),
  autoRenewProductId: z.string().default(''),
  isInBillingRetryPeriod: z.boolean().default(false),
  gracePeriodExpiresDate: moment.optional(),
  signedDate: moment,
});

export const notificationSchema = z.object({
  data: originSchema
    .extend({
      signedTransactionInfo: z.string().optional(),
      signedRenewalInfo: z.string().optional(),
    })
    .optional(),
});

/** Null for a product that is none of our subscriptions. */
export function toPurchase(
  transaction: z.output<typeof transactionSchema>,
): VerifiedPurchase | null {
  const {expiresDate, revocationDate, isUpgraded} = transaction;
  const tier = tierOfProduct(transaction.productId);
  if (!tier || !expiresDate) {
    return null;
  }
  return {
    purchaseId: transaction.originalTransactionId,
    buyerId: transaction.appAccountToken,
    period: {
      tier,
      startedAt: transaction.purchaseDate,
      expiresAt: expiresDate,
      isWithdrawn: isUpgraded || revocationDate !== undefined,
      periodStatedAt: transaction.signedDate,
    },
  };
}

export function toRenewal(info: z.output<typeof renewalInfoSchema>): Renewal {
  const whileOn = info.isInBillingRetryPeriod ? 'payment_failed' : 'renews';
  return {
    outlook: info.autoRenewStatus === 1 ? whileOn : 'ends',
    nextTier: tierOfProduct(info.autoRenewProductId),
    graceUntil: info.gracePeriodExpiresDate ?? null,
    renewalStatedAt: info.signedDate,
  };
}
