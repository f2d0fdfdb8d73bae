import {randomUUID} from 'node:crypto';
import {gzipSync} from 'node:zlib';
import {isoAt} from '@stridekin/core/clock';
import {clientOf, serverForThisFile} from '../../support/testServer';
import {later, run, START, toFit, toGpx, toTcx, without} from './workoutFiles';

const server = serverForThisFile();
const tcx = toTcx([run()], {timerS: 1500, distanceM: 5000});

const send = (client, file, name = 'run.tcx') =>
  client.upload('/imports', file, name);
const itemsAt = async (client, url) => (await client.get(url)).body.items;
const detailOf = async (client, {body}) =>
  (await client.get(`/workouts/${body.workouts[0].id}`)).body;

it('stores a run once, with splits and zones, however often it comes', async () => {
  const ana = await server.signIn();
  const first = await send(ana, tcx);
  server.clock.advance(1000);
  await send(ana, gzipSync(tcx), 'Läufchen.gz');

  expect(await itemsAt(ana, '/workouts')).toHaveLength(1);
  expect(await itemsAt(ana, '/imports')).toMatchObject([
    {
      fileName: 'Läufchen.gz',
      status: 'duplicate',
      workouts: first.body.workouts,
    },
    {fileName: 'run.tcx', status: 'imported', workouts: [{type: 'run'}]},
  ]);
  const workout = await detailOf(ana, first);
  expect(workout).toMatchObject({source: 'import', title: 'Morning run'});
  expect(workout.splits.map(split => split.durationS)).toEqual([
    300, 300, 300, 300, 300,
  ]);
  expect(workout.hrZonesS).toEqual([0, 90, 505, 905, 0]);
});

it('knows a run again however its file was saved', async () => {
  const ana = await server.signIn();
  const gpx = toGpx([run()], {name: 'Côte à côte'});
  await send(ana, gpx);
  for (const file of [
    gpx.replaceAll('\n', '\r\n'),
    `\ufeff${gpx}`,
    gpx.normalize('NFD'),
  ]) {
    expect((await send(ana, file)).body.status).toBe('duplicate');
  }
});

describe('a TCX run without GPS', () => {
  const bandFile = ana => send(ana, toTcx([without(run(), 'lat', 'lon')]));
  const mappedRun = ana => send(ana, toFit(run()));
  const treadmill = ana =>
    ana.post('/workouts', {
      id: randomUUID(),
      type: 'treadmill',
      startAt: isoAt(START),
      timeZone: 'UTC',
      durationS: 1500,
      movingS: 1500,
    });

  it.each([
    ['an earlier', 'run', [mappedRun, bandFile]],
    ['a later', 'run', [bandFile, mappedRun]],
    ['an earlier', 'treadmill', [treadmill, bandFile]],
    ['a later', 'treadmill', [bandFile, treadmill]],
  ])('is one workout with %s %s recording', async (_order, type, arrivals) => {
    const ana = await server.signIn();
    for (const arrive of arrivals) {
      await arrive(ana);
    }
    expect(await itemsAt(ana, '/workouts')).toMatchObject([{type}]);
  });
});

it('leaves one workout after twenty simultaneous uploads to two instances', async () => {
  const ana = await server.signIn();
  const clients = [ana, clientOf(await server.addInstance(), ana.token)];
  const files = [tcx, toFit(run()), toGpx([run()])];
  const replies = await Promise.all(
    Array.from({length: 20}, (_, n) => send(clients[n % 2], files[n % 3])),
  );
  expect(replies.map(reply => reply.status)).toEqual(Array(20).fill(200));
  expect(replies.filter(({body}) => body.status === 'imported')).toHaveLength(
    1,
  );
  expect(await itemsAt(ana, '/workouts')).toHaveLength(1);
});

it("gives the phone's recording of the same run its heart rate", async () => {
  const ana = await server.signIn();
  const id = randomUUID();
  await ana.post('/workouts', {
    id,
    type: 'run',
    startAt: isoAt(START - 70_000),
    timeZone: 'UTC',
    durationS: 1600,
    movingS: 1550,
    distanceM: 5100,
  });
  await ana.patch(`/workouts/${id}`, {title: 'With Ben'});

  const reply = await send(ana, tcx);
  expect(reply.body.status).toBe('merged');
  expect(await detailOf(ana, reply)).toMatchObject({
    id,
    title: 'With Ben',
    distanceM: 5100,
    maxHr: 170,
  });
});

it("knows a file again by the sender's id", async () => {
  const ana = await server.signIn();
  const url = '/imports?externalId=activity-17';
  await ana.upload(url, tcx, 'run.tcx');
  const edited = await ana.upload(url, toTcx([later(run(), 3600)]), 'run.tcx');
  expect(edited.body.status).toBe('duplicate');
});

it('does not bring back a deleted workout', async () => {
  const ana = await server.signIn();
  const {body} = await send(ana, tcx);
  await ana.delete(`/workouts/${body.workouts[0].id}`);
  expect((await send(ana, tcx)).body).toMatchObject({
    status: 'duplicate',
    reason: expect.stringMatching(/deleted/),
  });
  expect(await itemsAt(ana, '/workouts')).toEqual([]);
  expect(await itemsAt(ana, '/imports')).toMatchObject([
    {workouts: []},
    {workouts: []},
  ]);
});

it('saves a treadmill run with its distance and zones', async () => {
  const ana = await server.signIn();
  const samples = without(run({seconds: 1800}), 'lat', 'lon', 'distanceM');
  const reply = await send(
    ana,
    toTcx([samples], {timerS: 1800, distanceM: 5000}),
  );
  const workout = await detailOf(ana, reply);
  expect(workout).toMatchObject({type: 'treadmill', distanceM: 5000});
  expect(workout.splits.map(split => split.durationS)).toEqual([
    360, 360, 360, 360, 360,
  ]);
  expect(workout.hrZonesS[3]).toBeGreaterThan(1000);
});

it("dates a file without a zone by the athlete's", async () => {
  const ana = await server.signIn({timeZone: 'Australia/Sydney'});
  const file = toGpx([run({startAt: Date.parse('2024-03-02T23:30:00Z')})]);
  expect((await send(ana, file)).body.workouts[0].date).toBe('2024-03-03');
});

it('tells the sender and the list why a file was refused', async () => {
  const ana = await server.signIn();
  const {status, body} = await send(ana, toGpx([without(run(), 't')]));
  expect(status).toBe(422);
  expect(body.message).toMatch(/no times/);
  expect(await itemsAt(ana, '/imports')).toMatchObject([
    {status: 'refused', reason: body.message},
  ]);
  expect(await itemsAt(await server.signIn(), '/imports')).toEqual([]);
});

it('refuses a file past the size limit', async () => {
  const ana = await server.signIn();
  const {status, body} = await send(ana, Buffer.alloc(101 * 2 ** 20));
  expect([status, body.message]).toEqual([
    413,
    'The file is larger than 100 MB.',
  ]);
});
