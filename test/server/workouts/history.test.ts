import {randomUUID} from 'node:crypto';
import {DAY_MS, isoAt} from '@stridekin/core/clock';
import {issueToken} from '../../../server/features/auth/accessTokens';
import {
  clientOf,
  serverForThisFile,
  TEST_START,
} from '../../support/testServer';
import {addWorkout, anUpload} from '../../support/workouts';

const server = serverForThisFile();
const daysAgo = days => ({startAt: isoAt(TEST_START - days * DAY_MS)});

describe('an uploaded workout', () => {
  it('comes back with its route, and splits in the units of the day', async () => {
    const ana = await server.signIn();
    const upload = anUpload();
    await ana.post('/workouts', upload);

    const inKm = await ana.get(`/workouts/${upload.id}`);
    await ana.patch('/account', {units: 'mi'});
    const inMiles = await ana.get(`/workouts/${upload.id}`);
    const {body} = await ana.get(`/workouts/${upload.id}/route`);

    expect(inKm.body).toMatchObject({title: 'Morning run', source: 'phone'});
    expect(inKm.body.splits).toHaveLength(5);
    expect(inMiles.body.splits.map(split => split.durationS)).toEqual([
      483, 483, 483, 51,
    ]);
    expect(body.route).toEqual(upload.route);
  });

  it('has zones that follow a corrected maximum heart rate', async () => {
    const ana = await server.signIn();
    const id = await addWorkout(ana, {hr: 150});
    const zones = async () => (await ana.get(`/workouts/${id}`)).body.hrZonesS;

    expect(await zones()).toEqual([0, 0, 1500, 0, 0]);
    await ana.patch('/account', {maxHr: 160});
    expect(await zones()).toEqual([0, 0, 0, 0, 1500]);
  });

  it('falls on the date of the place where it was recorded', async () => {
    const ana = await server.signIn({tier: 'pro'});
    const id = await addWorkout(ana, {
      startAt: '2024-03-02T23:30:00Z',
      timeZone: 'Australia/Sydney',
    });
    const {body} = await ana.get(
      '/workouts/by-date?from=2024-03-03&to=2024-03-03',
    );
    expect(body.items).toMatchObject([{id, date: '2024-03-03'}]);
  });

  it('may come from a watch, which cannot read it back', async () => {
    const ana = await server.signIn();
    const grant = {userId: ana.id, kind: 'watch'};
    const {token} = await issueToken(server.db, grant, TEST_START);
    const watch = clientOf(server.app, token);
    const id = await addWorkout(watch);

    expect((await ana.get(`/workouts/${id}`)).body.source).toBe('watch');
    expect((await watch.get(`/workouts/${id}`)).status).toBe(403);
  });

  it('is refused with the cause when its route is broken', async () => {
    const ana = await server.signIn();
    const upload = anUpload();
    const reply = await ana.post('/workouts', {
      ...upload,
      route: {...upload.route, stretches: [3]},
    });
    expect(reply.status).toBe(400);
    expect(reply.body.message).toMatch(/route/);
  });

  it('cannot be read, replaced, changed or deleted by someone else', async () => {
    const [ana, ben] = [await server.signIn(), await server.signIn()];
    const id = await addWorkout(ana, {title: 'Mine'});
    const url = `/workouts/${id}`;

    expect((await ben.get(url)).status).toBe(404);
    expect((await ben.get(`${url}/route`)).status).toBe(404);
    expect((await ben.post('/workouts', anUpload({id}))).status).toBe(409);
    expect((await ben.patch(url, {title: 'His'})).status).toBe(404);
    await ben.delete(url);
    expect((await ana.get(url)).body.title).toBe('Mine');
  });
});

describe('history', () => {
  it('pages newest first and filters by type', async () => {
    const ana = await server.signIn();
    const oldest = await addWorkout(ana, daysAgo(3));
    const newest = await addWorkout(ana, daysAgo(1));
    const walk = await addWorkout(ana, {...daysAgo(2), type: 'walk'});

    const first = (await ana.get('/workouts?limit=2')).body;
    const second = (await ana.get(`/workouts?cursor=${first.nextCursor}`)).body;
    const walks = (await ana.get('/workouts?type=walk')).body;

    expect(first.items).toMatchObject([{id: newest}, {id: walk}]);
    expect(second).toMatchObject({items: [{id: oldest}], nextCursor: null});
    expect(walks.items).toMatchObject([{id: walk}]);
  });

  it.each([
    ['free', 90, 200],
    ['free', 91, 403],
    ['lite', 365, 200],
    ['lite', 366, 403],
    ['pro', 4000, 200],
  ])('on %s, a workout %i days old answers %i', async (tier, days, status) => {
    const ana = await server.signIn({tier});
    const id = await addWorkout(ana, daysAgo(days));

    expect((await ana.get(`/workouts/${id}`)).status).toBe(status);
    expect((await ana.get(`/workouts/${id}/route`)).status).toBe(status);
    expect((await ana.get('/workouts')).body.items).toMatchObject([
      {locked: status === 403},
    ]);
  });

  it('names a locked workout without figures, and opens it on upgrade', async () => {
    const ana = await server.signIn();
    const id = await addWorkout(ana, daysAgo(120));

    expect((await ana.get('/workouts')).body.items).toEqual([
      {
        id,
        type: 'run',
        title: 'Morning run',
        ...daysAgo(120),
        date: '2026-11-01',
        locked: true,
      },
    ]);
    expect((await ana.get(`/workouts/${id}`)).body).toEqual({
      code: 'upgrade_needed',
      message: expect.stringContaining('opens with Lite'),
    });
    await server.setTier(ana.id, 'lite');
    expect((await ana.get(`/workouts/${id}`)).body.distanceM).toBe(5000);
  });
});

describe('editing', () => {
  it('ignores a late repeat of an older edit', async () => {
    const ana = await server.signIn();
    const url = `/workouts/${await addWorkout(ana)}`;
    const older = {editId: randomUUID(), title: 'First thought'};

    await ana.patch(url, older);
    await ana.patch(url, {editId: randomUUID(), title: 'Park loop', effort: 7});

    expect((await ana.patch(url, older)).status).toBe(204);
    expect((await ana.get(url)).body).toMatchObject({
      title: 'Park loop',
      effort: 7,
    });
  });

  it('stores a trim, which a replayed upload does not undo', async () => {
    const ana = await server.signIn();
    const upload = anUpload();
    const url = `/workouts/${upload.id}`;
    await ana.post('/workouts', upload);

    const trim = {fromAt: upload.startAt, toAt: '2027-03-01T07:10:00Z'};
    await ana.patch(url, {trim});
    await ana.post('/workouts', upload);

    const {body} = await ana.get(url);
    expect(body).toMatchObject({distanceM: 2000, movingS: 600});
    expect(body.splits).toHaveLength(2);
  });

  it.each([
    [{consoleDistanceM: 5000}, /treadmill/],
    [
      {trim: {fromAt: '2020-01-01T07:00:00Z', toAt: '2020-01-01T08:00:00Z'}},
      /Nothing was recorded/,
    ],
    [{title: 'x'.repeat(101)}, /up to 100 characters/],
  ])('refuses what makes no sense (%#)', async (edit, reason) => {
    const ana = await server.signIn();
    const reply = await ana.patch(`/workouts/${await addWorkout(ana)}`, edit);
    expect(reply.status).toBe(400);
    expect(reply.body.message).toMatch(reason);
  });
});
