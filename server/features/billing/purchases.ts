import {idField} from '@stridekin/core/api/fields';
import {isoAt} from '@stridekin/core/clock';
import {withLock, type Database} from '../../db/database';
import {updateTier} from './entitlements';
import type {Period, Renewal, VerifiedPurchase} from './ReceiptVerifier';
import type {PurchaseRow} from './tables';

/** A later period wins, and within one period the store's later word. */
function isLatestPeriod(period: Period, known?: PurchaseRow): boolean {
  if (!known) {
    return true;
  }
  return period.startedAt === known.startedAt
    ? period.periodStatedAt >= known.periodStatedAt
    : period.startedAt > known.startedAt;
}

function isLatestRenewal(renewal: Renewal, known?: PurchaseRow): boolean {
  return renewal.renewalStatedAt >= (known?.renewalStatedAt ?? '');
}

async function firstLiveAccount(
  db: Database,
  candidates: (string | null | undefined)[],
): Promise<string | null> {
  const ids = candidates.flatMap(id => idField.safeParse(id).data ?? []);
  if (ids.length === 0) {
    return null;
  }
  const live = await db
    .selectFrom('users')
    .select('id')
    .where('id', 'in', ids)
    .where('deletedAt', 'is', null)
    .execute();
  return ids.find(id => live.some(user => user.id === id)) ?? null;
}

async function setOwner(db: Database, storePurchaseId: string, userId: string) {
  await db
    .insertInto('subscriptions')
    .values({storePurchaseId, userId})
    .onConflict(row => row.column('storePurchaseId').doUpdateSet({userId}))
    .execute();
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
): Promise<string | null> {
  // One lock for all, since a purchase can change the tiers of several users.
  return withLock(database, 'subscriptions', async db => {
    const related = await db
      .selectFrom('storePurchases')
      .leftJoin('subscriptions', 'storePurchaseId', 'id')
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

    const news = {
      purchaseId,
      replacesId,
      ...(isLatest && period),
      ...(renewal && isLatestRenewal(renewal, known) && renewal),
    };
    const saved = await db
      .insertInto('storePurchases')
      .values({store, ...period, ...news})
      .onConflict(row => row.columns(['store', 'purchaseId']).doUpdateSet(news))
      .returning('id')
      .executeTakeFirstOrThrow();
    if (userId) {
      await setOwner(db, saved.id, userId);
    }
    const owners = [userId, ...related.map(row => row.userId)];
    for (const id of new Set(owners.filter(owner => owner !== null))) {
      await updateTier(db, id);
    }
    return userId;
  });
}

/** Once an ownerless purchase has run out, so has every receipt for it. */
export async function forgetOwnerlessPurchases(
  db: Database,
  now: number,
): Promise<void> {
  await db
    .deleteFrom('storePurchases')
    .where(({not, exists, selectFrom}) => {
      const owner = selectFrom('subscriptions')
        .select('userId')
        .whereRef('storePurchaseId', '=', 'id');
      return not(exists(owner));
    })
    .where('expiresAt', '<', isoAt(now))
    .execute();
}
