import {
  PAID_TIERS,
  PRODUCT_IDS,
  tierOfProduct,
  type Store,
} from '@stridekin/core/billing/products';
import {Platform} from 'react-native';
import {getBundleId} from 'react-native-device-info';
import * as iap from 'react-native-iap';
import {Failure} from '../../tasks/Failure';
import type {Billing, BuyOutcome, Purchase} from '../billing';
import {storeRequest} from './storeRequest';

const ALREADY_OWNED =
  'You already have this subscription. Tap Restore purchases.';

const OUTCOME_OF_ERROR = new Map<unknown, BuyOutcome>([
  [iap.ErrorCode.UserCancelled, {status: 'cancelled'}],
  [iap.ErrorCode.DeferredPayment, {status: 'pending'}],
  [iap.ErrorCode.Pending, {status: 'pending'}],
]);

const thisStore = (): Store => (Platform.OS === 'ios' ? 'app_store' : 'play');

/** Null for what is not paid for yet, or is not ours. */
function paidPurchase(purchase: iap.Purchase): Purchase | null {
  const {productId, purchaseState, purchaseToken: receipt} = purchase;
  if (purchaseState !== 'purchased' || !receipt || !tierOfProduct(productId)) {
    return null;
  }
  return {
    store: thisStore(),
    receipt,
    finish: () => iap.finishTransaction({purchase, isConsumable: false}),
  };
}

/** An offer on Play may open with a trial; its last phase is the one that recurs. */
function monthlyPriceOf(product: iap.ProductOrSubscription): string {
  const phases = product.subscriptionOffers?.[0]?.pricingPhasesAndroid;
  return (
    phases?.pricingPhaseList.at(-1)?.formattedPrice ?? product.displayPrice
  );
}

/** Play does not announce a payment that cleared while the app was closed. */
async function unacknowledgedOnPlay(): Promise<iap.Purchase[]> {
  const owned = await iap.getAvailablePurchases();
  return owned.filter(
    purchase =>
      'isAcknowledgedAndroid' in purchase &&
      purchase.isAcknowledgedAndroid === false,
  );
}

/** The store answers through its listeners, and may reject the request too. */
function showPurchaseSheet(request: iap.RequestSubscriptionPropsByPlatforms) {
  const listeners: iap.EventSubscription[] = [];
  const outcome = new Promise<BuyOutcome>((resolve, reject) => {
    function onUpdate(update: iap.Purchase) {
      const purchase = paidPurchase(update);
      resolve(purchase ? {status: 'purchased', purchase} : {status: 'pending'});
    }
    function onError({code, message}: {code?: string; message: string}) {
      const expected = OUTCOME_OF_ERROR.get(code);
      if (expected) {
        resolve(expected);
      } else if (code === iap.ErrorCode.AlreadyOwned) {
        reject(new Failure(ALREADY_OWNED));
      } else {
        reject(new Error(message));
      }
    }
    listeners.push(
      // The App Store answers a downgrade with a transaction already seen.
      iap.purchaseUpdatedListener(onUpdate, {dedupeTransactionIOS: false}),
      iap.purchaseErrorListener(onError),
    );
    iap.requestPurchase({type: 'subs', request}).catch(onError);
  });
  return outcome.finally(() => listeners.forEach(each => each.remove()));
}

/** Every call connects first, which costs nothing while the connection stands. */
export function createStoreBilling(): Billing {
  let isBuying = false;

  return {
    store: thisStore(),

    async getProducts() {
      if (!(await iap.initConnection().catch(() => false))) {
        return [];
      }
      const skus = Object.values(PRODUCT_IDS);
      const onSale = (await iap.fetchProducts({skus, type: 'subs'})) ?? [];
      return PAID_TIERS.flatMap(tier => {
        const product = onSale.find(({id}) => id === PRODUCT_IDS[tier]);
        return product ? {tier, price: monthlyPriceOf(product)} : [];
      });
    },

    async buy(tier, userId) {
      await iap.initConnection();
      const request = await storeRequest(tier, userId);
      isBuying = true;
      try {
        return await showPurchaseSheet(request);
      } finally {
        isBuying = false;
      }
    },

    async restore() {
      await iap.initConnection();
      await iap.restorePurchases();
      const owned = await iap.getAvailablePurchases();
      return owned.flatMap(purchase => paidPurchase(purchase) ?? []);
    },

    async cancel() {
      await iap.initConnection();
      const [current] = await iap.getAvailablePurchases();
      await iap.deepLinkToSubscriptions({
        packageNameAndroid: getBundleId(),
        skuAndroid: current?.productId,
      });
    },

    onPurchase(listener) {
      function announce(update: iap.Purchase) {
        const purchase = paidPurchase(update);
        if (purchase && !isBuying) {
          listener(purchase);
        }
      }
      const updates = iap.purchaseUpdatedListener(announce);
      iap
        .initConnection()
        .then(unacknowledgedOnPlay)
        // The store keeps an unfinished purchase for the next launch.
        .catch(() => [])
        .then(missed => missed.forEach(announce));
      return () => updates.remove();
    },
  };
}
