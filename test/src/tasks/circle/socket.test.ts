import {CLOSED_SIGNED_OUT} from '@stridekin/core/api/socket';
import {MINUTE_MS, SECOND_MS} from '@stridekin/core/clock';
import {createCircleWorld, gapsS} from './circleWorld';

test('it reconnects ever more slowly, but at least every 30 seconds', async () => {
  const {server, openPhone, pass} = createCircleWorld();
  const {circle} = await openPhone('Ana');

  server.goDown();
  await pass(5 * MINUTE_MS);

  const gaps = gapsS(server.attempts);
  expect(gaps[0]).toBe(1);
  expect(Math.min(...gaps.slice(5))).toBeGreaterThanOrEqual(15);
  expect(Math.max(...gaps)).toBeLessThanOrEqual(30);

  server.isDown = false;
  await pass(30 * SECOND_MS);
  expect(circle.socket.isReady.get()).toBe(true);
});

test('it does not sit out its wait when the network returns', async () => {
  const {server, openPhone, pass} = createCircleWorld();
  const {circle, network} = await openPhone('Ana');
  server.goDown();
  network.isOnline.set(false);
  await pass(5 * MINUTE_MS);

  server.isDown = false;
  network.isOnline.set(true);
  await pass(0);

  expect(circle.socket.isReady.get()).toBe(true);
});

test('it keeps a quiet connection, and drops one that has gone dead', async () => {
  const {server, openPhone, pass} = createCircleWorld();
  const {circle} = await openPhone('Ana');
  await pass(5 * MINUTE_MS);
  expect(server.attempts).toHaveLength(1);

  server.isSilent = true;
  await pass(40 * SECOND_MS);

  expect(circle.socket.isReady.get()).toBe(false);
});

test('a refused token leads to sign-in, not to more attempts', async () => {
  const {server, openPhone, pass} = createCircleWorld();
  const {session} = await openPhone('Ana');

  server.goDown(CLOSED_SIGNED_OUT);
  await pass(MINUTE_MS);

  expect(session.token.get()).toBeNull();
  expect(server.attempts).toHaveLength(1);
});
