import {timingSafeEqual} from 'node:crypto';
import {PRODUCT_IDS, type Store} from '@stridekin/core/billing/products';
import {z} from 'zod';
import {badRequest, forbidden} from '../../../http/errors';
import {sha256} from '../../../secrets';
import type {ReceiptVerifier} from '../ReceiptVerifier';
import {PlayApi, type PlayAccess} from './PlayApi';
import {toPurchase} from './subscription';

interface PlaySettings extends PlayAccess {
  notificationSecret: string;
}

// A token becomes part of an address, so it may hold nothing that steers one.
const TOKEN_SHAPE = /^[\w-][\w.-]{0,1999}$/;
const UNACKNOWLEDGED = 'ACKNOWLEDGEMENT_STATE_PENDING';

const pushSchema = z.object({message: z.object({data: z.base64()})});
const aboutPurchase = z.object({purchaseToken: z.string()}).optional();
const eventSchema = z.object({
  subscriptionNotification: aboutPurchase,
  voidedPurchaseNotification: aboutPurchase,
});

function tokenIn(push: unknown): string | undefined {
  try {
    const json = Buffer.from(pushSchema.parse(push).message.data, 'base64');
    const event = eventSchema.parse(JSON.parse(json.toString()));
    const about =
      event.subscriptionNotification ?? event.voidedPurchaseNotification;
    return about?.purchaseToken;
  } catch {
    throw badRequest('This is not a Pub/Sub message from Google Play.');
  }
}

/** A receipt or a notification only names a purchase; Play is asked for the facts. */
export function createPlayVerifier(
  settings: PlaySettings,
  fetchImplementation: typeof fetch,
): ReceiptVerifier {
  const play = new PlayApi(settings, fetchImplementation);
  const secretHash = sha256(settings.notificationSecret);

  async function verify(token: string, now: number) {
    const found = TOKEN_SHAPE.test(token)
      ? await play.findSubscription(token)
      : null;
    const purchase = found && toPurchase(token, found, now);
    if (!purchase) {
      return null;
    }
    const {tier, isWithdrawn} = purchase.period;
    if (found.acknowledgementState === UNACKNOWLEDGED && !isWithdrawn) {
      purchase.acknowledge = () => play.acknowledge(PRODUCT_IDS[tier], token);
    }
    return purchase;
  }

  return {
    store: 'play' satisfies Store,
    verify,
    async readNotification({body, secret = ''}, now) {
      if (!timingSafeEqual(sha256(secret), secretHash)) {
        throw forbidden('The notification secret is wrong.');
      }
      const token = tokenIn(body);
      return token ? verify(token, now) : null;
    },
  };
}
