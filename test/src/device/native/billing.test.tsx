import {native, runOn, settle} from '../../../support/nativeModules';
import {PRODUCT_IDS} from '@stridekin/core/billing/products';
import {createStoreBilling} from '../../../../src/device/native/billing';

const USER = '7b0c1c1e-7f0a-4c55-9f1e-3a5d1f6b2c90';
const store = native.RnIap;
const billing = createStoreBilling();
const updateListeners = new Set();
const errorListeners = new Set();

const purchaseOf = (tier, fields = {}) => ({
  id: `order-${tier}`,
  transactionId: `order-${tier}`,
  productId: PRODUCT_IDS[tier],
  purchaseToken: `receipt-${tier}`,
  purchaseState: 'purchased',
  transactionDate: 1,
  store: 'google',
  quantity: 1,
  isAutoRenewing: true,
  ...fields,
});

const playProductOf = id => ({
  id,
  title: id,
  description: id,
  type: 'subs',
  platform: 'android',
  displayPrice: 'Free',
  subscriptionOffers: JSON.stringify([
    {
      offerTokenAndroid: 'offer',
      pricingPhasesAndroid: {
        pricingPhaseList: [{formattedPrice: 'Free'}, {formattedPrice: '€3.99'}],
      },
    },
  ]),
});

const announce = purchase => updateListeners.forEach(each => each(purchase));
const refuse = code =>
  errorListeners.forEach(each => each({code, message: code}));
const onRequest = answer =>
  store.requestPurchase.mockImplementation(async () => answer());

beforeEach(() => {
  runOn('android');
  store.addPurchaseUpdatedListener.mockImplementation(
    each => updateListeners.add(each).size,
  );
  store.addPurchaseErrorListener.mockImplementation(each =>
    errorListeners.add(each),
  );
  store.initConnection.mockResolvedValue(true);
  store.finishTransaction.mockResolvedValue(true);
  store.fetchProducts.mockImplementation(async skus => skus.map(playProductOf));
  own();
});

function own(...purchases) {
  store.getAvailablePurchases.mockImplementation(async ({android}) =>
    android?.type === 'in-app' ? [] : purchases,
  );
}

test('the price shown is the one that recurs after a trial', async () => {
  expect(await billing.getProducts()).toEqual([
    {tier: 'lite', price: '€3.99'},
    {tier: 'pro', price: '€3.99'},
  ]);
});

test.each([
  ['android', 'google', 'play', {obfuscatedAccountId: USER}],
  ['ios', 'apple', 'app_store', {appAccountToken: USER}],
])(
  'on %s, a purchase is bound to the user and left unfinished',
  async (os, vendor, name, binding) => {
    runOn(os);
    onRequest(() => announce(purchaseOf('lite', {store: vendor})));
    const {purchase} = await billing.buy('lite', USER);

    expect(store.requestPurchase.mock.lastCall[0][vendor]).toMatchObject(
      binding,
    );
    expect(purchase).toMatchObject({store: name, receipt: 'receipt-lite'});
    expect(store.finishTransaction).not.toHaveBeenCalled();
    await purchase.finish();
    expect(store.finishTransaction).toHaveBeenCalledTimes(1);
  },
);

test.each([
  ['lite', 'pro', 'charge-prorated-price'],
  ['pro', 'lite', 'with-time-proration'],
])('on Play, %s is replaced by %s', async (from, to, replacementMode) => {
  own(purchaseOf(from));
  onRequest(() => announce(purchaseOf(to)));
  await billing.buy(to, USER);

  expect(store.requestPurchase.mock.lastCall[0].google).toMatchObject({
    subscriptionOffers: [{sku: PRODUCT_IDS[to], offerToken: 'offer'}],
    purchaseToken: `receipt-${from}`,
    subscriptionProductReplacementParams: {
      oldProductId: PRODUCT_IDS[from],
      replacementMode,
    },
  });
});

test.each([
  ['backing out', 'cancelled', () => refuse('user-cancelled')],
  ['asking a parent', 'pending', () => refuse('deferred-payment')],
  [
    'paying cash',
    'pending',
    () => announce(purchaseOf('pro', {purchaseState: 'pending'})),
  ],
])('%s leaves the purchase %s', async (_, status, answer) => {
  onRequest(answer);
  expect(await billing.buy('pro', USER)).toEqual({status});
});

test.each([
  ['service-error', 'service-error'],
  ['already-owned', 'Tap Restore purchases'],
])("the store's %s fails the purchase", async (code, message) => {
  onRequest(() => refuse(code));
  await expect(billing.buy('pro', USER)).rejects.toThrow(message);
});

test('listeners hear of missed payments and renewals, but not of what `buy` returns', async () => {
  own(
    purchaseOf('lite', {purchaseToken: 'missed', isAcknowledgedAndroid: false}),
    purchaseOf('pro', {isAcknowledgedAndroid: true}),
  );
  const receipts = new Set();
  const stop = billing.onPurchase(({receipt}) => receipts.add(receipt));
  await settle();
  onRequest(() => announce(purchaseOf('pro')));
  await billing.buy('pro', USER);
  announce(purchaseOf('pro', {purchaseToken: 'renewed'}));
  stop();
  expect([...receipts]).toEqual(['missed', 'renewed']);
});

test('restoring returns only what is paid for', async () => {
  own(purchaseOf('lite'), purchaseOf('pro', {purchaseState: 'pending'}));
  expect(await billing.restore(USER)).toMatchObject([
    {receipt: 'receipt-lite'},
  ]);
});

test("cancelling opens the store's page for the subscription", async () => {
  own(purchaseOf('lite'));
  await billing.cancel(USER);
  expect(store.deepLinkToSubscriptionsAndroid).toHaveBeenCalledWith({
    packageNameAndroid: 'com.stridekin.app',
    skuAndroid: PRODUCT_IDS.lite,
  });
});
