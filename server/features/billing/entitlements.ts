import type {Subscription} from '@stridekin/core/api/billing';
import {isoAt} from '@stridekin/core/clock';
import type {PaidTier} from '@stridekin/core/tiers';
import type {Database} from '../../db/database';
import type {PurchaseRow} from './tables';

function endOf({expiresAt, graceUntil}: PurchaseRow): string {
  return graceUntil && graceUntil > expiresAt ? graceUntil : expiresAt;
}

/** The user's purchases that nothing has replaced, the last to end first. */
async function purchasesOf(db: Database, userId: string) {
  const rows = await db
    .selectFrom('subscriptions')
    .innerJoin('storePurchases as own', 'own.id', 'storePurchaseId')
    .leftJoin('storePurchases as successor', join =>
      join
        .onRef('successor.store', '=', 'own.store')
        .onRef('successor.replacesId', '=', 'own.purchaseId'),
    )
    .selectAll('own')
    .where('userId', '=', userId)
    .where('successor.purchaseId', 'is', null)
    .execute();
  return rows.sort((a, b) => endOf(b).localeCompare(endOf(a)));
}

/** Writes the expiries from which the user's tier is derived. */
export async function updateTier(db: Database, userId: string): Promise<void> {
  const rows = await purchasesOf(db, userId);
  function paidUntil(tier: PaidTier) {
    const longest = rows.find(row => row.tier === tier && !row.isWithdrawn);
    return longest ? endOf(longest) : null;
  }
  await db
    .updateTable('users')
    .set({liteUntil: paidUntil('lite'), proUntil: paidUntil('pro')})
    .where('id', '=', userId)
    .execute();
}

const STATUS_WHILE_IN_FORCE = {
  renews: 'renewing',
  ends: 'cancelled',
  payment_failed: 'grace',
} as const;

/** The one that gives the tier, or else one that a payment would bring back. */
export async function findSubscription(
  db: Database,
  userId: string,
  now: number,
): Promise<Subscription | null> {
  const rows = await purchasesOf(db, userId);
  const inForce = rows.filter(
    row => !row.isWithdrawn && endOf(row) > isoAt(now),
  );
  const best = inForce.find(row => row.tier === 'pro') ?? inForce[0];
  const shown = best ?? rows.find(row => row.outlook === 'payment_failed');
  if (!shown) {
    return null;
  }
  return {
    store: shown.store,
    tier: shown.tier,
    status: best ? STATUS_WHILE_IN_FORCE[best.outlook] : 'on_hold',
    until: endOf(shown),
    nextTier: shown.nextTier ?? shown.tier,
  };
}
