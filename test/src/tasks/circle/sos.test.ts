import {HOUR_MS, MINUTE_MS, SECOND_MS} from '@stridekin/core/clock';
import {createCircleWorld, gapsS} from './circleWorld';

const stageOn = phone => phone.circle.sos.state.get().sos?.stage;

test('an SOS leaves at once without a fix, and the first fix follows it', async () => {
  const {server, openPhone, pass} = createCircleWorld();
  const ana = await openPhone('Ana');

  const id = ana.circle.sos.raise();
  expect(server.all('sos:send')).toHaveLength(1);
  expect(stageOn(ana)).toBe('unsent');

  await pass(SECOND_MS);
  expect(server.all('sos:send').map(frame => [frame.id, frame.lat])).toEqual([
    [id, undefined],
    [id, 52.52],
  ]);
  expect(stageOn(ana)).toBe('stored');
});

test('unanswered, it is sent every 15 seconds for 10 minutes, and then says so', async () => {
  const {server, openPhone, pass} = createCircleWorld();
  const ana = await openPhone('Ana');
  const deliver = server.deliver.bind(server);
  server.deliver = (peer, frame) =>
    frame.type !== 'sos:ack' && deliver(peer, frame);
  ana.hasSignal = false;

  ana.circle.sos.raise();
  await pass(10 * MINUTE_MS - SECOND_MS);
  expect(stageOn(ana)).toBe('unsent');
  expect(ana.background.notice.title).toBe('SOS is active');
  await pass(MINUTE_MS);

  const times = server.all('sos:send').map(frame => frame.receivedAt);
  expect(gapsS(times)).toEqual(Array(39).fill(15));
  expect(stageOn(ana)).toBe('givenUp');
  expect(ana.notifications.shown).toMatchObject([
    {title: 'Your SOS was not delivered'},
  ]);
  expect(ana.background.notice).toBeNull();
  expect(ana.location.watchers.size).toBe(0);
});

test('an SOS raised offline survives a restart', async () => {
  const {clock, server, openPhone, pass} = createCircleWorld();
  let ana = await openPhone('Ana');
  const raisedAt = clock.now();
  server.goDown();
  const id = ana.circle.sos.raise();

  ana = await ana.restart({afterMs: 5 * MINUTE_MS});
  expect(stageOn(ana)).toBe('unsent');
  await pass(2 * MINUTE_MS);
  server.isDown = false;
  await pass(15 * SECOND_MS);

  expect(server.all('sos:send')[0]).toMatchObject({id, raisedAt});
  expect(stageOn(ana)).toBe('stored');
});

test('reopened an hour later, it waits to be sent again, as a new alert', async () => {
  const {server, openPhone, pass} = createCircleWorld();
  let ana = await openPhone('Ana');
  server.goDown();
  const id = ana.circle.sos.raise();
  await pass(0);

  server.isDown = false;
  ana = await ana.restart({afterMs: HOUR_MS});
  expect(stageOn(ana)).toBe('givenUp');
  expect(server.all('sos:send')).toEqual([]);

  // Had the first arrived unconfirmed, its id would alert no one now.
  expect(ana.circle.sos.raise()).not.toBe(id);
  await pass(0);
  expect(stageOn(ana)).toBe('stored');
});

test('cancelled offline, only the cancellation is ever sent', async () => {
  const {server, openPhone, pass} = createCircleWorld();
  let ana = await openPhone('Ana');
  server.goDown();
  const id = ana.circle.sos.raise();
  ana.circle.sos.cancel(id);
  await pass(0);

  server.isDown = false;
  ana = await ana.restart();

  expect(server.all('sos:send')).toEqual([]);
  expect(server.all('sos:cancel')).toMatchObject([{id}]);
  expect(ana.circle.sos.state.get().cancelling).toEqual([]);
});

test('a full disk does not stop an SOS', async () => {
  const {openPhone, pass} = createCircleWorld();
  const ana = await openPhone('Ana');
  ana.storage.isFull = true;

  ana.circle.sos.raise();
  await pass(0);

  expect(stageOn(ana)).toBe('stored');
});

test('held again while it is being retried, it stays one alert', async () => {
  const {server, openPhone} = createCircleWorld();
  const ana = await openPhone('Ana');
  server.goDown();

  expect(ana.circle.sos.raise()).toBe(ana.circle.sos.raise());
});

test('a refused session is warned of at once, and the SOS leaves after signing in', async () => {
  const {server, openPhone, pass} = createCircleWorld();
  const ana = await openPhone('Ana');
  server.isSilent = true;
  ana.circle.sos.raise();

  ana.session.token.set(null);
  await pass(MINUTE_MS);
  expect(ana.notifications.shown).toMatchObject([
    {body: 'Sign in again to send it, or call for help.'},
  ]);

  server.isSilent = false;
  ana.session.token.set('Ana');
  await pass(0);
  expect(stageOn(ana)).toBe('stored');
});

test('an SOS that another phone cancels is over on this one too', async () => {
  const {server, openPhone, pass} = createCircleWorld();
  const ana = await openPhone('Ana');
  ana.circle.sos.raise();
  await pass(0);
  const deliver = server.deliver.bind(server);
  server.deliver = (peer, frame) => deliver(peer, {...frame, cancelled: true});

  server.broadcast({type: 'changed', topic: 'alerts'});
  await pass(0);

  expect(stageOn(ana)).toBeUndefined();
  expect(ana.location.watchers.size).toBe(0);
});
