import {z} from 'zod';
import {PAID_TIERS} from '../billing/products';
import {TIERS} from '../tiers';
import {defineEndpoint} from './endpoint';

const storeField = z.string().max(30);

const subscriptionSchema = z.object({
  store: z.string(),
  tier: z.enum(PAID_TIERS),
  /** After a failed payment the tier stays in `grace`, and goes `on_hold`. */
  status: z.enum(['renewing', 'cancelled', 'grace', 'on_hold']),
  /** When it renews or ends. */
  until: z.string(),
  /** Differs from `tier` when a change takes effect at the renewal. */
  nextTier: z.enum(PAID_TIERS),
});

export type Subscription = z.output<typeof subscriptionSchema>;

const billingStateSchema = z.object({
  tier: z.enum(TIERS),
  subscription: subscriptionSchema.nullable(),
  /** The stores whose receipts this server can verify. */
  stores: z.array(z.string()),
});

export type BillingState = z.output<typeof billingStateSchema>;

export const getBilling = defineEndpoint({
  method: 'GET',
  path: '/billing',
  summary: 'The tier, the subscription behind it and the stores on offer',
  access: ['app'],
  response: billingStateSchema,
});

export const sendReceipt = defineEndpoint({
  method: 'POST',
  path: '/billing/receipts',
  summary: 'Verify a store receipt and set the tier from it',
  access: ['app'],
  body: z.object({store: storeField, receipt: z.string().min(1).max(20_000)}),
  response: billingStateSchema,
});

export const notifyOfPurchase = defineEndpoint({
  method: 'POST',
  path: '/billing/notifications/:store',
  summary:
    'Where a store reports renewals, failed payments, refunds and expiry',
  access: 'public',
  params: z.object({store: storeField}),
  query: z.object({secret: z.string().max(200).optional()}),
  body: z.looseObject({}),
});
