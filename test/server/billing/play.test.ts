import {isoAt} from '@stridekin/core/clock';
import {createPlayVerifier} from '../../../server/features/billing/play/playVerifier';
import {startTestServer} from '../../support/testServer';
import {day} from './appStore';
import {billingOf, tierOf} from './billingState';
import {createServiceAccount, PACKAGE_NAME, startPlay} from './playServer';

const SECRET = 'a'.repeat(32);
const log = [];
let play, server, ana;

const verifierWith = ({serviceAccount}) =>
  createPlayVerifier(
    {packageName: PACKAGE_NAME, serviceAccount, notificationSecret: SECRET},
    play.fetch,
  );

beforeAll(async () => {
  play = await startPlay();
  server = await startTestServer({
    environment: {LOG_LEVEL: 'info'},
    services: {
      receiptVerifiers: [verifierWith(play)],
      logStream: {write: line => log.push(line)},
    },
  });
});
afterAll(() => Promise.all([server?.stop(), play?.close()]));
beforeEach(async () => {
  Object.assign(play, {failures: {}, paths: []});
  ana = await server.signIn();
});

const present = (user, {token}) =>
  user.post('/billing/receipts', {store: 'play', receipt: token});

const push = (event, secret = SECRET) =>
  server.anonymous.post(`/billing/notifications/play?secret=${secret}`, {
    message: {data: Buffer.from(JSON.stringify(event)).toString('base64')},
  });

const notify = ({token}, secret?) =>
  push({subscriptionNotification: {purchaseToken: token}}, secret);

test('a purchase gives its tier and is acknowledged once', async () => {
  const sale = play.sell(ana, {tier: 'pro'});
  expect((await present(ana, sale)).body.tier).toBe('pro');
  expect((await present(ana, sale)).body.tier).toBe('pro');
  expect(sale.acknowledgements).toBe(1);
});

test('notifications are followed through a whole life', async () => {
  const sale = play.sell(ana);
  const life = [
    ['PENDING', 30, 'free', undefined],
    ['ACTIVE', 30, 'lite', 'renewing'],
    ['ACTIVE', 60, 'lite', 'renewing'],
    ['IN_GRACE_PERIOD', 67, 'lite', 'grace'],
    ['ON_HOLD', 67, 'free', 'on_hold'],
    ['PAUSED', 67, 'free', undefined],
    ['CANCELED', 97, 'lite', 'cancelled'],
    ['EXPIRED', 97, 'free', undefined],
  ];
  for (const [state, endsOnDay, tier, status] of life) {
    const reply = await notify(Object.assign(sale, {state, endsOnDay}));
    expect(reply.status).toBe(204);
    expect(await billingOf(ana)).toMatchObject({
      tier,
      subscription: status ? {status, until: isoAt(day(endsOnDay))} : null,
    });
    expect(sale.acknowledgements).toBe(state === 'PENDING' ? 0 : 1);
  }
});

test('a refund ends the tier, and its token grants nothing afterwards', async () => {
  const sale = play.sell(ana);
  await present(ana, sale);
  Object.assign(sale, {state: 'EXPIRED', endsOnDay: 0});
  await push({voidedPurchaseNotification: {purchaseToken: sale.token}});
  expect(await tierOf(ana)).toBe('free');
  expect((await present(ana, sale)).body.tier).toBe('free');
});

test('a replaced token grants nothing, even when it arrives last', async () => {
  const pro = play.sell(ana, {tier: 'pro'});
  await present(ana, play.sell(ana, {replaces: pro.token}));
  expect((await present(ana, pro)).body.tier).toBe('lite');
});

test('one subscription never serves two accounts', async () => {
  const ben = await server.signIn();
  const lite = play.sell(ana);
  await present(ana, lite);
  expect((await present(ben, lite)).status).toBe(409);

  await present(ben, play.sell(ben, {tier: 'pro', replaces: lite.token}));
  expect([await tierOf(ana), await tierOf(ben)]).toEqual(['free', 'pro']);
});

test('a replacement that names no buyer stays with the account', async () => {
  const lite = play.sell(ana);
  await present(ana, lite);
  await notify(play.sell(null, {tier: 'pro', replaces: lite.token}));
  expect(await tierOf(ana)).toBe('pro');
});

test('a made-up, unpaid or foreign token grants nothing', async () => {
  const sales = [
    {token: 'made-up'},
    play.sell(ana, {state: 'PENDING'}),
    play.sell(ana, {tier: 'another.product'}),
  ];
  for (const sale of sales) {
    expect((await present(ana, sale)).body.code).toBe('invalid_receipt');
  }
  expect(await tierOf(ana)).toBe('free');
});

test('a token cannot steer the call to Play', async () => {
  for (const token of ['..', '../../orders', 'a?b', 'a:cancel', '{"a":1}']) {
    expect((await present(ana, {token})).status).toBe(400);
  }
  expect(play.paths).toEqual([]);
});

test.each([{GET: 500}, {GET: 429}, {GET: 403}, {POST: 503}])(
  'after Play answers %o, a retry completes the purchase',
  async failures => {
    const sale = play.sell(ana);
    play.failures = failures;
    expect((await present(ana, sale)).status).toBe(503);
    expect((await notify(sale)).status).toBe(503);
    expect(log.join()).toContain('Not now');
    expect(log.join()).not.toMatch(new RegExp(`${sale.token}|${SECRET}`));

    play.failures = {};
    expect((await present(ana, sale)).body.tier).toBe('lite');
    expect(sale.acknowledgements).toBe(1);
  },
);

test('a key that Google refuses is an outage, not a bad receipt', async () => {
  const verifier = verifierWith(createServiceAccount());
  await expect(
    verifier.verify(play.sell(ana).token, day(0)),
  ).rejects.toMatchObject({
    status: 503,
    cause: 'invalid_grant: Bad key',
  });
});

test('a notification needs the secret, and may be about nothing', async () => {
  expect((await notify(play.sell(ana), 'wrong')).status).toBe(403);
  expect((await push('nonsense')).status).toBe(400);
  expect((await push({testNotification: {version: '1.0'}})).status).toBe(204);
  expect(play.paths).toEqual([]);
});
