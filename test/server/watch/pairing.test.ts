import {randomUUID} from 'node:crypto';
import {HOUR_MS, isoAt, MINUTE_MS} from '@stridekin/core/clock';
import {clientOf, serverForThisFile} from '../../support/testServer';
import {addWorkout} from '../../support/workouts';
import {athleteWithPlan, goToDay, runBody} from '../plans/requests';

const server = serverForThisFile();
const COMPANION = '/connections/watch_companion';

function newWatch(name = 'Pixel Watch') {
  const body = {secret: randomUUID(), name};
  return {
    ask: async () => (await server.anonymous.post('/watch/pairing', body)).body,
  };
}

async function confirm(athlete, watch) {
  const {code} = await watch.ask();
  return athlete.post(COMPANION, {code});
}

async function pairedWatch(athlete, watch = newWatch()) {
  await confirm(athlete, watch);
  return clientOf(server.app, (await watch.ask()).token);
}

const statusOfToday = async token =>
  (await clientOf(server.app, token).get('/watch/today')).status;

describe("today's session", () => {
  test('is given until it is done, with only the settings that recording needs', async () => {
    const ana = await athleteWithPlan(server);
    await ana.patch('/account', {displayName: 'Ana', units: 'mi'});
    const watch = await pairedWatch(ana);
    const today = async () => (await watch.get('/watch/today')).body;
    expect(await today()).toEqual({
      wearer: {
        id: ana.id,
        displayName: 'Ana',
        units: 'mi',
        autoPause: true,
        vibrationCues: true,
      },
      session: null,
      paces: null,
    });

    goToDay(server, 1);
    const [{id, date}] = (await ana.plan()).sessions;
    const race = {id: randomUUID(), date, distanceM: 5000, elapsedS: 1500};
    await ana.post('/races', race);
    const {session, paces} = await today();
    expect(session).toMatchObject({id, date, type: 'run'});
    expect(paces.easy.slowMps).toBeGreaterThan(2);

    await watch.post('/workouts', runBody(date));
    expect((await today()).session).toBeNull();
  });
});

describe('a code', () => {
  test('pairs its watch, typed with a space too, and the phone then sees it sync', async () => {
    const ana = await server.signIn();
    const watch = newWatch();
    const {code} = await watch.ask();
    expect(await watch.ask()).toEqual({status: 'waiting', code});

    const typed = ` ${code.slice(0, 4)} ${code.slice(4)}`;
    expect((await ana.post(COMPANION, {code: typed})).body).toEqual({
      provider: 'watch_companion',
      status: 'linked',
      name: 'Pixel Watch',
      lastSyncAt: null,
    });
    const {token, wearer} = await watch.ask();
    expect(wearer).not.toHaveProperty('email');
    expect(await statusOfToday(token)).toBe(200);
    expect((await ana.get(COMPANION)).body.lastSyncAt).toBe(
      isoAt(server.clock.now()),
    );
  });

  test('works for one athlete only, who may repeat it', async () => {
    const athletes = [await server.signIn(), await server.signIn()];
    const {code} = await newWatch().ask();
    const tryBoth = () =>
      Promise.all(
        athletes.map(async each => (await each.post(COMPANION, {code})).status),
      );

    const statuses = await tryBoth();
    expect([...statuses].sort()).toEqual([200, 400]);
    expect(await tryBoth()).toEqual(statuses);
  });

  test('expires after ten minutes, and the watch is given another', async () => {
    const ana = await server.signIn();
    const watch = newWatch();
    const {code} = await watch.ask();
    server.clock.jump(10 * MINUTE_MS);

    expect((await ana.post(COMPANION, {code})).body.code).toBe('wrong_code');
    expect((await confirm(ana, watch)).status).toBe(200);
  });

  test('cannot be found by trying more than ten in an hour', async () => {
    const guesser = await server.signIn();
    for (let guess = 0; guess < 10; guess++) {
      await guesser.post(COMPANION, {code: `0000000${guess}`});
    }
    expect((await confirm(guesser, newWatch())).status).toBe(429);
    server.clock.jump(HOUR_MS);
    expect((await confirm(guesser, newWatch())).status).toBe(200);
  });

  test('is given to one network 300 times an hour', async () => {
    server.clock.jump(HOUR_MS);
    const first = newWatch();
    await first.ask();
    await Promise.all(Array.from({length: 299}, () => newWatch().ask()));

    expect((await newWatch().ask()).code).toBe('rate_limited');
    expect((await first.ask()).status).toBe('waiting');
    server.clock.jump(HOUR_MS);
  });
});

describe("a watch's token", () => {
  test('is replaced when its reply was lost, however late, until one is used', async () => {
    const watch = newWatch();
    await confirm(await server.signIn(), watch);
    const lost = await watch.ask();
    server.clock.jump(5 * HOUR_MS);
    const received = await watch.ask();

    expect(await statusOfToday(lost.token)).toBe(401);
    expect(await statusOfToday(received.token)).toBe(200);
    expect((await watch.ask()).status).toBe('waiting');
  });

  test('uploads workouts, and can neither read them nor do anything else', async () => {
    const ana = await server.signIn();
    const watch = await pairedWatch(ana);
    const id = await addWorkout(watch, {hr: 150});
    expect((await ana.get(`/workouts/${id}`)).body).toMatchObject({
      source: 'watch',
      avgHr: 150,
    });

    const replies = await Promise.all([
      ...['/workouts', `/workouts/${id}`, '/account', '/plan'].map(watch.get),
      watch.delete(`/workouts/${id}`),
      confirm(watch, newWatch()),
    ]);
    expect(new Set(replies.map(reply => reply.status))).toEqual(new Set([403]));
  });

  test('ends with unpairing, even before the watch has fetched it', async () => {
    const ana = await server.signIn();
    const {token} = await pairedWatch(ana);
    await ana.delete(COMPANION);
    expect(await statusOfToday(token)).toBe(401);
    expect((await ana.get(COMPANION)).body.status).toBe('unlinked');

    const slow = newWatch();
    await confirm(ana, slow);
    await ana.delete(COMPANION);
    expect((await slow.ask()).status).toBe('waiting');
  });

  test('ends when another watch is paired, but not at a wrong code', async () => {
    const ana = await server.signIn();
    const {token} = await pairedWatch(ana);
    await ana.post(COMPANION, {code: '00000000'});
    expect(await statusOfToday(token)).toBe(200);

    await confirm(ana, newWatch('Galaxy Watch'));
    expect(await statusOfToday(token)).toBe(401);
    expect((await ana.get(COMPANION)).body.name).toBe('Galaxy Watch');
  });
});
