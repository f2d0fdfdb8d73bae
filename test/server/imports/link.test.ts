import {DAY_MS, isoAt} from '@stridekin/core/clock';
import {clientOf, serverForThisFile} from '../../support/testServer';
import {run, toTcx} from './workoutFiles';

const server = serverForThisFile();
const LINK = '/connections/sports_watch';

async function link(athlete) {
  const {body} = await athlete.post(LINK);
  return clientOf(server.app, body.key);
}

const sync = async platform =>
  (await platform.upload('/imports', toTcx([run()]), 'run.tcx')).status;
const stateOf = async athlete => (await athlete.get(LINK)).body;

it("puts what the key's holder sends into the athlete's history", async () => {
  const ana = await server.signIn();
  expect(await stateOf(ana)).toMatchObject({status: 'unlinked'});
  const platform = await link(ana);
  expect(await stateOf(ana)).toMatchObject({
    status: 'linked',
    lastSyncAt: null,
  });

  expect(await sync(platform)).toBe(200);
  expect((await ana.get('/workouts')).body.items).toHaveLength(1);
  expect(await stateOf(ana)).toEqual({
    provider: 'sports_watch',
    status: 'linked',
    lastSyncAt: isoAt(server.clock.now()),
    expiresAt: isoAt(server.clock.now() + 180 * DAY_MS),
  });
});

it('lets the key do nothing but upload', async () => {
  const platform = await link(await server.signIn());
  for (const url of ['/account', '/workouts', '/imports', LINK]) {
    expect((await platform.get(url)).status).toBe(403);
  }
  expect((await platform.post(LINK)).status).toBe(403);
  const {body} = await platform.upload('/imports', toTcx([run()]), 'run.tcx');
  expect(body).toMatchObject({status: 'imported', workouts: []});
});

it('expires, and reconnecting gives a key that works', async () => {
  const ana = await server.signIn();
  const platform = await link(ana);
  server.clock.advance(180 * DAY_MS);
  expect(await stateOf(ana)).toMatchObject({status: 'expired'});
  expect(await sync(platform)).toBe(401);
  expect(await sync(await link(ana))).toBe(200);
});

it('ends a key when it is replaced or unlinked', async () => {
  const ana = await server.signIn();
  const first = await link(ana);
  const second = await link(ana);
  expect(await sync(first)).toBe(401);
  await ana.delete(LINK);
  expect(await sync(second)).toBe(401);
  expect(await stateOf(ana)).toMatchObject({status: 'unlinked'});
});
