import {PRODUCT_IDS} from '@stridekin/core/billing/products';
import {isoAt} from '@stridekin/core/clock';
import fc from 'fast-check';
import {createAppStore, createRoot, day, firstMonth} from './appStore';
import {appStoreServerForThisFile} from './appStoreServer';
import {billingOf, tierOf} from './billingState';

const server = appStoreServerForThisFile();
const month = (from, to) => ({
  purchaseDate: day(from),
  expiresDate: day(to),
  signedDate: day(from),
});
const saidOn = (days, transaction) => ({...transaction, signedDate: day(days)});

let ana;
beforeEach(async () => {
  ana = await server.signIn();
});

test('a purchase is granted even if the phone never reports it', async () => {
  expect((await server.notify(firstMonth(ana))).status).toBe(204);
  expect(await tierOf(ana)).toBe('lite');
});

test('a downgrade waits for the renewal', async () => {
  const pro = firstMonth(ana, {productId: PRODUCT_IDS.pro});
  await server.notify(pro, {autoRenewProductId: PRODUCT_IDS.lite});
  expect(await billingOf(ana)).toMatchObject({
    tier: 'pro',
    subscription: {status: 'renewing', nextTier: 'lite'},
  });
});

test('a failed payment keeps the tier through grace, and a late one brings it back', async () => {
  const lapsed = firstMonth(ana, month(-35, -5));
  const graceUntil = days => ({
    isInBillingRetryPeriod: true,
    gracePeriodExpiresDate: day(days),
  });
  await server.notify(saidOn(-5, lapsed), graceUntil(11));
  await server.present(ana, saidOn(-4, lapsed));
  expect(await billingOf(ana)).toMatchObject({
    tier: 'lite',
    subscription: {status: 'grace', until: isoAt(day(11))},
  });

  await server.notify(saidOn(-2, lapsed), graceUntil(-2));
  expect(await billingOf(ana)).toMatchObject({
    tier: 'free',
    subscription: {status: 'on_hold'},
  });

  await server.notify({...lapsed, ...month(0, 30)});
  expect(await billingOf(ana)).toMatchObject({
    tier: 'lite',
    subscription: {status: 'renewing'},
  });
});

test('a refund ends the tier, and only its reversal undoes that', async () => {
  const bought = firstMonth(ana, month(-5, 25));
  await server.present(ana, bought);
  await server.notify(saidOn(-2, {...bought, revocationDate: day(-2)}));
  expect(await tierOf(ana)).toBe('free');

  await server.present(ana, bought);
  await server.notify(bought);
  expect(await tierOf(ana)).toBe('free');

  await server.notify(saidOn(-1, bought));
  expect(await tierOf(ana)).toBe('lite');
});

test.each(['before', 'after'])(
  'a receipt refunded %s its account was deleted is worthless to a new account',
  async when => {
    const bought = firstMonth(ana, month(-5, 25));
    await server.present(ana, bought);
    const steps = [
      () => server.notify(saidOn(-2, {...bought, revocationDate: day(-2)})),
      () => server.db.deleteFrom('users').where('id', '=', ana.id).execute(),
    ];
    for (const step of when === 'before' ? steps : steps.reverse()) {
      await step();
    }
    const {body} = await server.present(await server.signIn(), bought);
    expect(body.tier).toBe('free');
  },
);

test('a purchase without an account is forgotten once it has run out', async () => {
  const purchases = [
    firstMonth({}, month(-31, -1)),
    firstMonth({}, month(-5, 25)),
    firstMonth(ana, month(-32, -2)),
  ];
  await Promise.all(purchases.map(purchase => server.notify(purchase)));
  await server.app.jobs.runChores();
  const rows = await server.db
    .selectFrom('storePurchases')
    .selectAll()
    .execute();
  const isKept = ({originalTransactionId}) =>
    rows.some(row => row.purchaseId === originalTransactionId);
  expect(purchases.map(isKept)).toEqual([false, true, true]);
});

test('any order of the same news, with repeats, ends in the same state', async () => {
  const everyStepTwice = [0, 1, 2, 3, 4, 5, 0, 1, 2, 3, 4, 5];
  const orders = fc.shuffledSubarray(everyStepTwice, {minLength: 12});
  const endsAlike = fc.asyncProperty(orders, async order => {
    const user = await server.signIn();
    const first = firstMonth(user, month(-40, -10));
    const renewed = {...first, ...month(-10, 20)};
    const upgraded = {...first, ...month(-5, 25), productId: PRODUCT_IDS.pro};
    const cancelled = {autoRenewStatus: 0};
    const firstRefunded = saidOn(-2, {...first, revocationDate: day(-2)});
    const steps = [
      () => server.present(user, first),
      () => server.notify(renewed),
      () => server.notify(upgraded),
      () => server.notify(saidOn(-3, upgraded), cancelled),
      () => server.notify(firstRefunded, cancelled),
      () => server.present(user, saidOn(-1, upgraded)),
    ];
    for (const index of order) {
      await steps[index]();
    }
    expect(await billingOf(user)).toMatchObject({
      tier: 'pro',
      subscription: {status: 'cancelled', until: isoAt(day(25))},
    });
  });
  await fc.assert(endsAlike, {seed: 8, numRuns: 8});
});

test('a forged notification is refused, and a test one is accepted', async () => {
  const forger = await createAppStore(await createRoot());
  const forged = await forger.notification(firstMonth(ana));
  expect((await server.deliver(forged)).status).toBe(400);
  expect((await server.deliver({})).status).toBe(400);
  expect(await tierOf(ana)).toBe('free');

  const signedPayload = await server.store.sign({
    notificationType: 'TEST',
    signedDate: day(0),
  });
  expect((await server.deliver({signedPayload})).status).toBe(204);
});
