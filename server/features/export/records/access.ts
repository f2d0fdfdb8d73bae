import type {Database} from '../../../db/database';
import {inBatches} from '../inBatches';
import type {RecordFile} from './RecordFile';

/** Sign-ins and purchases, without the tokens that stand for them. */
export function accessRecords(db: Database, userId: string): RecordFile[] {
  const signIns = db
    .selectFrom('accessTokens')
    .leftJoin('socketPresence', 'tokenId', 'id')
    .select(['kind', 'createdAt', 'expiresAt', 'seenAt'])
    .where('userId', '=', userId);
  const sportsWatch = db
    .selectFrom('sportsWatchLinks')
    .select('lastSyncAt')
    .where('userId', '=', userId);
  const companions = db
    .selectFrom('companions')
    .select(['name', 'lastSyncAt'])
    .where('userId', '=', userId);
  const subscriptions = db
    .selectFrom('subscriptions')
    .innerJoin('storePurchases', 'id', 'storePurchaseId')
    .select(['store', 'tier', 'startedAt', 'expiresAt', 'isWithdrawn'])
    .select(['outlook', 'nextTier', 'graceUntil'])
    .where('userId', '=', userId);
  return [
    {
      name: 'sign-ins',
      covers: ['accessTokens', 'socketPresence'],
      batches: inBatches(signIns, 'createdAt', 'id'),
    },
    {
      name: 'sports-watch-links',
      covers: ['sportsWatchLinks'],
      batches: inBatches(sportsWatch, 'userId'),
    },
    {
      name: 'paired-watches',
      covers: ['companions'],
      batches: inBatches(companions, 'userId'),
    },
    {
      name: 'subscriptions',
      covers: ['subscriptions', 'storePurchases'],
      batches: inBatches(subscriptions, 'startedAt', 'id'),
    },
  ];
}
