import {
  getBilling,
  notifyOfPurchase,
  sendReceipt,
  type BillingState,
} from '@stridekin/core/api/billing';
import {HOUR_MS} from '@stridekin/core/clock';
import type {FastifyInstance} from 'fastify';
import {badRequest, HttpError} from '../../http/errors';
import {enforceLimit, type RateLimit} from '../../http/rateLimit';
import {route} from '../../http/route';
import {findUser} from '../account/users';
import {findSubscription} from './entitlements';
import {recordPurchase} from './purchases';
import type {ReceiptVerifier} from './ReceiptVerifier';
import {invalidReceipt, ownedByAnother} from './refusals';

// Each check of a Play token spends some of a quota that all users share.
const RECEIPTS: RateLimit = {
  counts: 'purchase checks',
  most: 120,
  windowMs: HOUR_MS,
};

export default async function billingRoutes(app: FastifyInstance) {
  const {db} = app;
  const {receiptVerifiers = []} = app.services;

  function verifierFor(store: string): ReceiptVerifier {
    const verifier = receiptVerifiers.find(each => each.store === store);
    if (!verifier) {
      throw badRequest(
        'Subscriptions from this store are unavailable.',
        'unknown_store',
      );
    }
    return verifier;
  }

  async function stateOf(userId: string, now: number): Promise<BillingState> {
    const user = await findUser(db, userId, now);
    return {
      tier: user?.tier ?? 'free',
      subscription: await findSubscription(db, userId, now),
      stores: receiptVerifiers.map(verifier => verifier.store),
    };
  }

  // The athlete is only told to wait, but the operator needs the reason.
  app.addHook('onError', async (request, _reply, error) => {
    if (error instanceof HttpError && error.cause) {
      request.log.error({reason: error.cause}, 'store unavailable');
    }
  });

  route(app, getBilling, ({user, now}) => stateOf(user.id, now));

  route(app, sendReceipt, async ({body: {store, receipt}, user, now}) => {
    const verifier = verifierFor(store);
    await enforceLimit(db, RECEIPTS, user.id, now);
    const purchase = await verifier.verify(receipt, now);
    if (!purchase) {
      throw invalidReceipt();
    }
    const ownerId = await recordPurchase(db, store, purchase, user.id);
    if (ownerId !== user.id) {
      throw ownedByAnother();
    }
    await purchase.acknowledge?.();
    return stateOf(user.id, now);
  });

  route(app, notifyOfPurchase, async ({params: {store}, query, body, now}) => {
    const notification = {body, secret: query.secret};
    const purchase = await verifierFor(store).readNotification(
      notification,
      now,
    );
    if (purchase && (await recordPurchase(db, store, purchase))) {
      await purchase.acknowledge?.();
    }
  });
}
