import {randomUUID} from 'node:crypto';
import {leaveAllEvents} from '../../../server/features/events/participation';
import {serverForThisFile} from '../../support/testServer';
import {addWorkout} from '../../support/workouts';

const server = serverForThisFile();

const TERMS = {
  name: 'Winter kilometres',
  activity: 'run',
  metric: 'distance',
  startDate: '2027-02-20',
  endDate: '2027-03-10',
  teamBased: true,
};

async function organised(terms = {}) {
  const ana = await server.signIn({displayName: 'Ana'});
  const ben = await server.signIn({displayName: 'Ben'});
  const id = randomUUID();
  const {body} = await ana.post('/events', {...TERMS, ...terms, id});
  const path = `/events/${id}`;
  await ben.post('/events/join', {code: body.joinCode});
  return {
    ana,
    ben,
    id,
    path,
    code: body.joinCode,
    total: async () => (await ana.get(path)).body.teamTotal,
    standings: async () => (await ana.get(`${path}/standings`)).body.items,
  };
}

describe('scores', () => {
  test("a day's workouts are summed before the best day is chosen", async () => {
    const {ana, ben, total, standings} = await organised();
    await addWorkout(ana, {startAt: '2027-02-21T07:00:00Z', distanceM: 4000});
    await addWorkout(ana, {startAt: '2027-02-21T18:00:00Z', distanceM: 4000});
    await addWorkout(ana, {startAt: '2027-02-22T07:00:00Z', distanceM: 6000});
    await addWorkout(ben, {startAt: '2027-02-22T07:00:00Z', distanceM: 7000});
    await addWorkout(ben, {startAt: '2027-02-23T07:00:00Z', type: 'walk'});

    expect(await total()).toBe(21_000);
    expect(await standings()).toMatchObject([
      {
        displayName: 'Ana',
        rank: 1,
        bestValue: 8000,
        bestDate: '2027-02-21',
        total: 14_000,
      },
      {displayName: 'Ben', rank: 2, bestValue: 7000, total: 7000},
    ]);
  });

  test('a workout counts on its own local date', async () => {
    const {ana, ben, standings} = await organised();
    await addWorkout(ana, {
      startAt: '2027-02-19T23:30:00Z',
      timeZone: 'Australia/Sydney',
    });
    await addWorkout(ben, {
      startAt: '2027-02-20T02:00:00Z',
      timeZone: 'America/Denver',
    });

    expect(await standings()).toMatchObject([
      {displayName: 'Ana', bestDate: '2027-02-20'},
      {displayName: 'Ben', bestDate: null, total: 0},
    ]);
  });

  test('the total follows a trim, a change of type and a deletion', async () => {
    const {ben, total} = await organised({metric: 'minutes'});
    const path = `/workouts/${await addWorkout(ben)}`;
    expect(await total()).toBe(25);

    const trim = {fromAt: '2027-03-01T07:00:00Z', toAt: '2027-03-01T07:10:00Z'};
    await ben.patch(path, {trim});
    expect(await total()).toBe(10);
    await ben.patch(path, {type: 'cycle'});
    expect(await total()).toBe(0);
    await ben.patch(path, {type: 'run'});
    expect(await total()).toBe(10);
    await ben.delete(path);
    expect(await total()).toBe(0);
  });

  test('a run recorded twice counts once, and a locked one counts too', async () => {
    const {ana, total} = await organised({startDate: '2026-09-01'});
    await addWorkout(ana, {startAt: '2026-09-02T07:00:00Z'});
    await addWorkout(ana, {startAt: '2026-09-02T07:01:10Z', deviceId: 'watch'});
    expect(await total()).toBe(5000);
  });

  test('standings come in pages', async () => {
    const {ana, ben, path} = await organised();
    await addWorkout(ben);

    const first = await ana.get(`${path}/standings?limit=1`);
    const second = await ana.get(
      `${path}/standings?limit=1&cursor=${first.body.nextCursor}`,
    );

    expect(first.body.items).toMatchObject([{id: ben.id}]);
    expect(second.body).toMatchObject({
      items: [{id: ana.id, rank: 2}],
      nextCursor: null,
    });
  });
});

describe('taking part', () => {
  test('an event is hidden from strangers, and found through the circle', async () => {
    const {ben, path, id} = await organised();
    const cleo = await server.signIn();
    expect((await cleo.get(path)).status).toBe(404);
    expect((await cleo.post(`${path}/join`)).status).toBe(404);
    expect((await cleo.post('/events', {...TERMS, id})).status).toBe(404);

    const invite = await ben.post('/circle/invites', {email: cleo.email});
    await cleo.post(`/circle/invites/${invite.body.id}/accept`);

    const found = await cleo.get('/events?scope=discover');
    expect(found.body.items).toMatchObject([{id, participantCount: 2}]);
    expect((await cleo.get(path)).body.joinCode).toBeNull();
    await cleo.post(`${path}/join`);
    expect((await cleo.get('/events')).body.items).toMatchObject([
      {id, joined: true},
    ]);
  });

  test.each([
    ['2027-02-22', 1, 0],
    ['2027-02-21', 0, 1],
  ])(
    'on 1 March, one that ended on %s is %i current and %i past',
    async (endDate, current, past) => {
      const ana = await server.signIn();
      await ana.post('/events', {...TERMS, endDate, id: randomUUID()});

      expect((await ana.get('/events')).body.items).toHaveLength(current);
      expect((await ana.get('/events?scope=past')).body.items).toHaveLength(
        past,
      );
    },
  );

  test('a code works however it is typed', async () => {
    const {code, id} = await organised();
    const cleo = await server.signIn();
    const typed = ` ${code.slice(0, 4)} - ${code.slice(4)}`.toLowerCase();
    expect((await cleo.post('/events/join', {code: typed})).body.id).toBe(id);
  });

  test('a removed participant stops counting and cannot come back', async () => {
    const {ana, ben, path, code, total} = await organised();
    await addWorkout(ben);

    await ana.delete(`${path}/participants/${ben.id}`);
    await ben.post(`${path}/leave`);

    expect((await ben.post('/events/join', {code})).status).toBe(403);
    expect((await ben.get(path)).status).toBe(404);
    expect(await total()).toBe(0);
  });

  test('an event passes on when its organiser goes, and goes with the last', async () => {
    const {ana, ben, path, code} = await organised();

    await leaveAllEvents(server.db, ana.id);
    expect((await ben.get(path)).body.ownerId).toBe(ben.id);

    await ben.post(`${path}/leave`);
    expect((await ana.post('/events/join', {code})).status).toBe(404);
  });
});

describe('organising', () => {
  test('only the organiser edits, ends and removes', async () => {
    const {ana, ben, path} = await organised();
    const renamed = {...TERMS, name: 'Spring'};

    expect((await ben.put(path, renamed)).status).toBe(403);
    expect((await ben.post(`${path}/end`)).status).toBe(403);
    expect((await ben.delete(`${path}/participants/${ana.id}`)).status).toBe(
      403,
    );

    await ana.put(path, renamed);
    expect((await ben.get(path)).body).toMatchObject({
      name: 'Spring',
      status: 'live',
    });
  });

  test('after the end a late sync still counts, but a later workout does not', async () => {
    const {ana, ben, path, code, total} = await organised();
    await ana.post(`${path}/end`);

    await addWorkout(ben, {startAt: '2027-03-01T07:00:00Z'});
    await addWorkout(ben, {startAt: '2027-03-01T09:00:00Z', distanceM: 3000});

    expect(await total()).toBe(5000);
    const latecomer = await server.signIn();
    expect((await latecomer.post('/events/join', {code})).status).toBe(409);
  });

  test.each([
    [{endDate: '2027-02-19'}, 'The last day cannot come before the first.'],
    [{endDate: '2028-03-01'}, 'An event can last up to a year.'],
    [{activity: 'yoga'}, 'Strength and yoga are counted in minutes.'],
  ])('%j is refused with the cause', async (terms, message) => {
    const ana = await server.signIn();
    const reply = await ana.post('/events', {
      ...TERMS,
      ...terms,
      id: randomUUID(),
    });
    expect([reply.status, reply.body.message]).toEqual([400, message]);
  });
});
