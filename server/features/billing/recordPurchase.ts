import {idField} from '@stridekin/core/api/fields';
import {withLock, type Database} from '../../db/database';
import {updateTier} from './entitlements';
import type {Period, Renewal, VerifiedPurchase} from './ReceiptVerifier';
import type {SubscriptionRow} from './tables';

/** A later period wins, and within one period the store's later word. */
function isLatestPeriod(period: Period, known?: SubscriptionRow): boolean {
  if (!known) {
    return true;
  }
  return period.startedAt === known.startedAt
    ? period.periodStatedAt >= known.periodStatedAt
    : period.startedAt > known.startedAt;
}

function isLatestRenewal(renewal: Renewal, known?: SubscriptionRow): boolean {
  return renewal.renewalStatedAt >= (known?.renewalStatedAt ?? '');
}

async function firstLiveAccount(
  db: Database,
  candidates: (string | undefined)[],
): Promise<string | undefined> {
  const ids = candidates.flatMap(id => idField.safeParse(id).data ?? []);
  if (ids.length === 0) {
    return undefined;
  }
  const live = await db
    .selectFrom('users')
    .select('id')
    .where('id', 'in', ids)
    .where('deletedAt', 'is', null)
    .execute();
  return ids.find(id => live.some(user => user.id === id));
}

/**
 * Keeps what is news in a purchase, so that receipts and notifications may come
 * in any order and any number of times. Returns the account that owns it: the
 * buyer, or, where that account is gone, the first to present the receipt.
 */
export function recordPurchase(
  database: Database,
  store: string,
  {purchaseId, buyerId, replacesId, period, renewal}: VerifiedPurchase,
  presenterId?: string,
): Promise<string | undefined> {
  // One lock for all, since a purchase can change the tiers of several users.
  return withLock(database, 'subscriptions', async db => {
    const related = await db
      .selectFrom('subscriptions')
      .selectAll()
      .where('store', '=', store)
      .where('purchaseId', 'in', [purchaseId, replacesId ?? purchaseId])
      .execute();
    const known = related.find(row => row.purchaseId === purchaseId);
    const isLatest = isLatestPeriod(period, known);
    const userId = await firstLiveAccount(db, [
      isLatest ? buyerId : undefined,
      known?.userId,
      related.find(row => row !== known)?.userId,
      presenterId,
    ]);
    if (!userId) {
      return undefined;
    }

    const news = {
      userId,
      replacesId,
      ...(isLatest && period),
      ...(renewal && isLatestRenewal(renewal, known) && renewal),
    };
    await db
      .insertInto('subscriptions')
      .values({store, purchaseId, ...period, ...news})
      .onConflict(row => row.columns(['store', 'purchaseId']).doUpdateSet(news))
      .execute();
    for (const id of new Set([userId, ...related.map(row => row.userId)])) {
      await updateTier(db, id);
    }
    return userId;
  });
}
