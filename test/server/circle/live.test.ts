import {randomUUID} from 'node:crypto';
import {ageOf, isStale} from '@stridekin/core/circle/position';
import {HOUR_MS, isoAt, MINUTE_MS} from '@stridekin/core/clock';
import {circleOf, connect} from '../../support/circle';
import {twoInstancesForThisFile} from './twoInstances';

const server = twoInstancesForThisFile();

const NOT_SHARING = {sharing: false, position: null};

const fixTaken = (minutesAgo, fields = {}) => ({
  type: 'live:position',
  lat: 52,
  lon: 13,
  at: server.clock.now() - minutesAgo * MINUTE_MS,
  ...fields,
});

async function anaWatchedByBen() {
  const [ana, ben] = await circleOf(server, 'Ben');
  const phone = await connect(server.here, ana);
  const view = async () => (await ben.get(`/circle/live/${ana.id}`)).body;
  const viewAfter = async (...frames) => {
    frames.forEach(phone.send);
    await phone.settle();
    return view();
  };
  return {ana, ben, phone, view, viewAfter};
}

test('a bare position reaches a member, timed as text or as a number', async () => {
  const {ana, ben, phone} = await anaWatchedByBen();
  const member = await connect(server.there, ben);
  const at = isoAt(server.clock.now() - MINUTE_MS);

  phone.send(fixTaken(0, {at}));
  phone.send(fixTaken(0, {lat: 53, activity: 'run'}));

  await member.nth('live:position', 1);
  expect(member.all('live:position')).toMatchObject([
    {userId: ana.id, lat: 52, lon: 13, at},
    {userId: ana.id, lat: 53, activity: 'run'},
  ]);
  expect((await connect(server.here, ben)).all('live:position')).toMatchObject([
    {lat: 53},
  ]);
});

test('watching over someone does not show them where you are', async () => {
  const {ana, ben} = await anaWatchedByBen();
  const member = await connect(server.here, ben);
  member.send(fixTaken(0));
  await member.settle();

  expect((await ana.get(`/circle/live/${ben.id}`)).status).toBe(404);
  expect((await connect(server.here, ana)).all('live:position')).toEqual([]);
});

test('the newest fix stays, whichever arrives last', async () => {
  const {viewAfter} = await anaWatchedByBen();

  const old = await viewAfter(fixTaken(16));
  expect(isStale(old.position, server.clock.now())).toBe(true);

  const {position} = await viewAfter(fixTaken(1, {lat: 53}), fixTaken(16));
  expect(position.lat).toBe(53);
  expect(ageOf(position, server.clock.now())).toBe(MINUTE_MS);
});

test('a fix dated in the future does not block later ones', async () => {
  const {viewAfter} = await anaWatchedByBen();

  const {position} = await viewAfter(fixTaken(-600), fixTaken(0, {lat: 53}));

  expect(position.lat).toBe(53);
});

test('stopping erases the position, and no late frame brings it back', async () => {
  const {ana, viewAfter} = await anaWatchedByBen();
  const shareId = randomUUID();
  const start = {type: 'live:start', shareId};
  expect((await viewAfter(start, fixTaken(0, {shareId}))).position.lat).toBe(
    52,
  );

  expect(await viewAfter({type: 'live:stop', shareId})).toMatchObject(
    NOT_SHARING,
  );
  expect(
    await viewAfter(fixTaken(0, {shareId}), start, fixTaken(0)),
  ).toMatchObject(NOT_SHARING);

  const stored = server.db.selectFrom('liveSessions').select('position');
  expect(await stored.where('userId', '=', ana.id).execute()).toEqual([
    {position: null},
  ]);
});

test('a stop that overtakes its start wins, and a late stop spares the next share', async () => {
  const {viewAfter} = await anaWatchedByBen();
  const [first, second] = [{shareId: randomUUID()}, {shareId: randomUUID()}];

  expect(
    await viewAfter(
      {type: 'live:stop', ...first},
      {type: 'live:start', ...first},
    ),
  ).toMatchObject(NOT_SHARING);
  expect(
    await viewAfter(
      {type: 'live:start', ...second},
      {type: 'live:stop', ...first},
    ),
  ).toMatchObject({sharing: true});
});

test('a stop without an id ends whatever share is running', async () => {
  const {viewAfter} = await anaWatchedByBen();

  expect(
    await viewAfter(fixTaken(1), {type: 'live:stop'}, fixTaken(0)),
  ).toMatchObject(NOT_SHARING);
});

test('signing out ends the share', async () => {
  const {ana, view, viewAfter} = await anaWatchedByBen();
  await viewAfter(fixTaken(0));

  await ana.post('/auth/sign-out');

  expect(await view()).toMatchObject(NOT_SHARING);
});

test('a forgotten share ends after 12 hours', async () => {
  const {view, viewAfter} = await anaWatchedByBen();
  await viewAfter(fixTaken(0));
  const endsAt = server.clock.now() + 12 * HOUR_MS;

  server.clock.advance(12 * HOUR_MS - MINUTE_MS);
  await server.sweepUntil(async () =>
    expect(await view()).toMatchObject(NOT_SHARING),
  );

  expect(server.clock.now()).toBeGreaterThanOrEqual(endsAt);
});
