import {HOUR_MS, SECOND_MS} from '@stridekin/core/clock';
import {createReceiptSender} from '../../../src/tasks/billing/ReceiptSender';
import {Session} from '../../../src/tasks/Session';
import {createTestDevice, settle, testNetwork} from '../../support/testDevice';

const GRANTED = {status: 200, body: {tier: 'lite'}};

/** The server refuses with each of these statuses in turn, and then grants. */
function open(...statuses) {
  const network = testNetwork(() => {
    const status = statuses.shift();
    return status ? {status, body: {code: 'no', message: 'Not so.'}} : GRANTED;
  });
  const device = createTestDevice({network});
  const session = new Session(device, 'ana');
  session.token.set('first');
  return {
    session,
    network,
    sender: session.task(createReceiptSender),
    purchase: {
      store: 'play',
      receipt: 'token',
      finish: jest.fn(async () => {}),
    },
    async wait(durationMs) {
      device.clock.advance(durationMs);
      await settle();
    },
  };
}

test('a purchase is finished only once the server has granted it', async () => {
  const {sender, purchase, wait} = open(503, 429);
  expect(await sender.send(purchase)).toBeNull();
  await wait(SECOND_MS);
  expect(sender.waiting.get()).toEqual([purchase]);
  expect(purchase.finish).not.toHaveBeenCalled();

  await wait(2 * SECOND_MS);
  expect(sender.waiting.get()).toEqual([]);
  expect(purchase.finish).toHaveBeenCalledTimes(1);
});

test('one announced twice while offline goes out once on reconnecting', async () => {
  const {sender, purchase, network} = open();
  network.isOnline.set(false);
  await sender.send(purchase);
  await sender.send({...purchase});
  network.isOnline.set(true);
  await settle();
  expect(network.requests).toMatchObject([
    {body: {store: 'play', receipt: 'token'}},
  ]);
  expect(purchase.finish).toHaveBeenCalledTimes(1);
});

test('after a 401 it waits for the next sign-in', async () => {
  const {sender, purchase, session, network, wait} = open(401);
  await sender.send(purchase);
  await wait(HOUR_MS);
  session.token.set('second');
  await settle();
  expect(network.requests.map(({token}) => token)).toEqual(['first', 'second']);
  expect(purchase.finish).toHaveBeenCalled();
});

test('a refused purchase is left with the store and not sent again', async () => {
  const {sender, purchase, network, wait} = open(409);
  await expect(sender.send(purchase)).rejects.toThrow('Not so.');
  await wait(HOUR_MS);
  expect(network.requests).toHaveLength(1);
  expect(purchase.finish).not.toHaveBeenCalled();
});

test('a granted purchase counts even if the store fails to finish it', async () => {
  const {sender, purchase} = open();
  purchase.finish.mockRejectedValue(new Error('Service disconnected'));
  expect(await sender.send(purchase)).toEqual(GRANTED.body);
});

test('signing out ends the retries, even in the middle of one', async () => {
  const {sender, purchase, session, network, wait} = open(503);
  const sending = sender.send(purchase);
  session.stop();
  await sending;
  await wait(HOUR_MS);
  expect(network.requests).toHaveLength(1);
});
