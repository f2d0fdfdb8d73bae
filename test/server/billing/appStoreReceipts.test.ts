import {PRODUCT_IDS} from '@stridekin/core/billing/products';
import {DAY_MS, isoAt} from '@stridekin/core/clock';
import {LOCAL_STORE} from '../../../dev/billing/localBilling';
import {newPurchase} from '../../../dev/billing/localPurchases';
import {createAppStore, createRoot, day, firstMonth} from './appStore';
import {appStoreServerForThisFile} from './appStoreServer';
import {tierOf} from './billingState';

const server = appStoreServerForThisFile();
const encode = part => Buffer.from(JSON.stringify(part)).toString('base64url');

let ana;
beforeEach(async () => {
  ana = await server.signIn();
});

async function expectRefusal(receipt) {
  expect(await server.post(ana, receipt)).toMatchObject({
    status: 400,
    body: {code: 'invalid_receipt'},
  });
  expect(await tierOf(ana)).toBe('free');
}

test.each([
  ['a leaf without the receipt mark', {leaf: {oid: null}}],
  ['an intermediate without its mark', {intermediate: {oid: null}}],
  ['an intermediate that is no authority', {intermediate: {ca: false}}],
  ['an expired leaf', {leaf: {to: -1}}],
  ['a leaf that is not valid yet', {leaf: {from: 1}}],
  ['an expired intermediate', {intermediate: {to: -1}}],
])('a chain with %s grants nothing', async (_, faults) => {
  const store = await createAppStore(server.root, faults);
  await expectRefusal(await store.sign(firstMonth(ana)));
});

test('a chain that only bears the right names grants nothing', async () => {
  const ownRoot = await createRoot();
  const own = await createAppStore(ownRoot);
  const forgers = [
    own,
    await createAppStore(server.root, {intermediate: {issuer: ownRoot}}),
    await createAppStore(server.root, {leaf: {issuer: own.intermediate}}),
  ];
  for (const forger of forgers) {
    await expectRefusal(await forger.sign(firstMonth(ana)));
  }
});

test('an altered, unsigned or garbled receipt grants nothing', async () => {
  const genuine = await server.store.sign(firstMonth(ana));
  const [header, , signature] = genuine.split('.');
  const pro = encode(firstMonth(ana, {productId: PRODUCT_IDS.pro}));
  await expectRefusal(`${header}.${pro}.${signature}`);
  await expectRefusal(`${encode({alg: 'none'})}.${pro}.`);
  await expectRefusal('not a receipt\u0000');
});

test.each([
  {bundleId: 'com.example.other'},
  {environment: 'Sandbox'},
  {environment: 'Xcode'},
  {productId: 'stridekin.gold.monthly'},
  {expiresDate: undefined},
])('a genuine receipt with %o grants nothing', async changes => {
  await expectRefusal(await server.store.sign(firstMonth(ana, changes)));
});

test.each([
  ['expired', {purchaseDate: day(-31), expiresDate: day(-1)}],
  ['revoked', {revocationDate: day(0)}],
  ['upgraded from', {isUpgraded: true}],
])(
  'a receipt that is %s can be finished, and grants nothing',
  async (_, changes) => {
    expect(await server.present(ana, firstMonth(ana, changes))).toMatchObject({
      status: 200,
      body: {tier: 'free', subscription: null},
    });
  },
);

test("the local store's receipt grants nothing under any name", async () => {
  const receipt = JSON.stringify(
    newPurchase({userId: ana.id, tier: 'pro', days: 30}, day(0)),
  );
  const reply = await ana.post('/billing/receipts', {
    store: LOCAL_STORE,
    receipt,
  });
  expect(reply).toMatchObject({status: 400, body: {code: 'unknown_store'}});
  await expectRefusal(receipt);
});

test('a purchase goes to its buyer, whoever presents it first', async () => {
  const ben = await server.signIn();
  const bought = firstMonth(ana, {appAccountToken: ana.id.toUpperCase()});
  expect(await server.present(ben, bought)).toMatchObject({
    status: 409,
    body: {code: 'purchase_taken'},
  });
  expect([await tierOf(ana), await tierOf(ben)]).toEqual(['lite', 'free']);
});

test('a purchase that names no buyer goes to one of those who race for it', async () => {
  const rivals = [ana, await server.signIn(), await server.signIn()];
  const bought = firstMonth({id: undefined});
  const replies = await Promise.all(
    rivals.map(rival => server.present(rival, bought)),
  );
  expect(replies.map(reply => reply.status).sort()).toEqual([200, 409, 409]);
  const tiers = await Promise.all(rivals.map(tierOf));
  expect(tiers.sort()).toEqual(['free', 'free', 'lite']);
});

test('someone who deleted their account and still pays can restore', async () => {
  const bought = firstMonth(ana);
  await server.present(ana, bought);
  await server.db.deleteFrom('users').where('id', '=', ana.id).execute();
  const anaAgain = await server.signIn();
  expect((await server.present(anaAgain, bought)).body.tier).toBe('lite');
});

test('subscribing again from another account moves the subscription', async () => {
  const ben = await server.signIn();
  const first = firstMonth(ana);
  await server.present(ana, first);
  await server.present(ben, {
    ...first,
    appAccountToken: ben.id,
    productId: PRODUCT_IDS.pro,
    purchaseDate: day(1),
    signedDate: day(1),
  });
  expect((await server.present(ana, first)).status).toBe(409);
  expect([await tierOf(ana), await tierOf(ben)]).toEqual(['free', 'pro']);
});

test('a receipt gives its tier until it expires', async () => {
  const {body} = await server.present(ana, firstMonth(ana));
  expect(body).toEqual({
    tier: 'lite',
    stores: ['app_store'],
    subscription: {
      store: 'app_store',
      tier: 'lite',
      nextTier: 'lite',
      status: 'renewing',
      until: isoAt(day(30)),
    },
  });
  server.clock.advance(30 * DAY_MS - 1);
  expect(await tierOf(ana)).toBe('lite');
  server.clock.advance(1);
  expect(await tierOf(ana)).toBe('free');
});
