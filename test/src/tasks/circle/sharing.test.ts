import {HOUR_MS, MINUTE_MS, SECOND_MS} from '@stridekin/core/clock';
import {createCircleWorld, gapsS} from './circleWorld';

const RUN = {id: 'morning', activity: 'run'};
const stateOn = phone => phone.circle.sharing.state.get();

test('the first fix goes at once, and then one every 30 seconds', async () => {
  const {server, openPhone, pass} = createCircleWorld();
  const ana = await openPhone('Ana');

  ana.circle.sharing.start();
  await pass(2 * MINUTE_MS);

  const times = server.all('live:position').map(frame => frame.receivedAt);
  expect(gapsS(times)).toEqual([29, 30, 30, 30]);
  expect(ana.background.notice.usesLocation).toBe(true);
});

test('a receiver’s (0, 0) is not shared', async () => {
  const {clock, server, openPhone} = createCircleWorld();
  const ana = await openPhone('Ana');

  ana.circle.sharing.start();
  ana.location.emit({t: clock.now(), lat: 0, lon: 0, accuracyM: 5});

  expect(server.all('live:position')).toEqual([]);
});

test('after on, off, on, off and a reconnect, no position leaves the phone', async () => {
  const {server, openPhone, pass} = createCircleWorld();
  const ana = await openPhone('Ana');
  for (let round = 0; round < 2; round++) {
    ana.circle.sharing.start();
    await pass(5 * SECOND_MS);
    ana.circle.sharing.stop();
  }
  expect(server.all('live:position')).toHaveLength(2);

  server.goDown();
  server.isDown = false;
  await pass(90 * SECOND_MS);

  expect(ana.circle.socket.isReady.get()).toBe(true);
  expect(server.all('live:position')).toHaveLength(2);
  expect(ana.location.watchers.size).toBe(0);
  expect(ana.background.notice).toBeNull();
});

test('killed and reopened offline, a share can be stopped, and the stop waits', async () => {
  const {server, openPhone, pass} = createCircleWorld();
  let ana = await openPhone('Ana');
  ana.circle.sharing.start();
  await pass(5 * SECOND_MS);
  const shareId = stateOn(ana).share.id;

  server.goDown();
  ana = await ana.restart();
  expect(stateOn(ana).share.id).toBe(shareId);
  ana.circle.sharing.stop();
  ana = await ana.restart();
  expect(stateOn(ana)).toMatchObject({share: null, stopping: [shareId]});

  server.isDown = false;
  await pass(MINUTE_MS);
  expect(stateOn(ana).stopping).toEqual([]);
  expect(server.all('live:stop')).toMatchObject([{shareId}]);
  expect(server.all('live:position')).toHaveLength(1);
});

test('a share does not resume after 12 hours', async () => {
  const {server, openPhone, pass} = createCircleWorld();
  let ana = await openPhone('Ana');
  ana.circle.sharing.start();

  ana = await ana.restart({afterMs: 12 * HOUR_MS});
  await pass(MINUTE_MS);

  expect(stateOn(ana).share).toBeNull();
  expect(server.all('live:position')).toEqual([]);
});

test('a share does not resume at the next sign-in', async () => {
  const {openPhone} = createCircleWorld();
  const ana = await openPhone('Ana');
  ana.circle.sharing.start();

  ana.circle.stop();

  expect(stateOn(await ana.restart()).share).toBeNull();
});

describe('during workouts', () => {
  async function anaWith(shareDuringWorkouts) {
    const world = createCircleWorld();
    const ana = await world.openPhone('Ana');
    ana.circle.applySettings({shareDuringWorkouts});
    return {...world, ana};
  }

  test('sharing starts and ends with an outdoor workout, and names it', async () => {
    const {ana, server, pass} = await anaWith(true);

    ana.live.set(RUN);
    await pass(SECOND_MS);
    ana.live.set(null);
    ana.live.set({id: 'evening', activity: 'yoga'});
    await pass(MINUTE_MS);

    expect(server.all('live:position')).toMatchObject([{activity: 'run'}]);
  });

  test('nothing is shared unless the athlete has asked for it', async () => {
    const {ana} = await anaWith(false);

    ana.live.set(RUN);

    expect(stateOn(ana).share).toBeNull();
  });

  test('switching the setting off ends the share that it started', async () => {
    const {ana} = await anaWith(true);
    ana.live.set(RUN);

    ana.circle.applySettings({shareDuringWorkouts: false});

    expect(stateOn(ana).share).toBeNull();
  });

  test('a share started by hand outlasts the workout', async () => {
    const {ana} = await anaWith(true);
    ana.circle.sharing.start();

    ana.live.set(RUN);
    ana.live.set(null);

    expect(stateOn(ana).share).not.toBeNull();
  });

  test('switched off mid-workout, it stays off after a restart', async () => {
    const {ana} = await anaWith(true);
    ana.live.set(RUN);
    ana.circle.sharing.stop();

    const reopened = await ana.restart();
    reopened.circle.applySettings({shareDuringWorkouts: true});
    reopened.live.set({...RUN});

    expect(stateOn(reopened).share).toBeNull();
  });
});
