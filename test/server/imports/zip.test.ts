import {randomBytes} from 'node:crypto';
import {gzipSync} from 'node:zlib';
import {sql} from 'kysely';
import {serverForThisFile} from '../../support/testServer';
import {later, run, toFit, toGpx, toTcx, toZip, without} from './workoutFiles';

const server = serverForThisFile();

const daysAgo = days => later(run({everyS: 30}), -days * 86_400);
const send = (athlete, zip) => athlete.upload('/imports', zip, 'export.zip');
const newest = async athlete => (await athlete.get('/imports')).body.items[0];
const storedChunks = () =>
  server.db.selectFrom('archiveChunks').select('seq').execute();

function monthOfRuns() {
  const files = Array.from({length: 30}, (_, day) => toFit(daysAgo(day)));
  return toZip({...files});
}

afterEach(async () => {
  expect(await storedChunks()).toEqual([]);
});

it('imports a whole history in the background, and passes over the rest', async () => {
  const ana = await server.signIn();
  const zip = await toZip({
    'activities.csv': 'Activity ID,Name',
    'media/finish.jpg': randomBytes(600_000),
    'activities/1.fit.gz': gzipSync(toFit(daysAgo(1))),
    'activities/2.tcx.gz': gzipSync(`   ${toTcx([daysAgo(2)])}`),
    'activities/3': toGpx([daysAgo(3)]),
    'activities/4.fit': toFit(daysAgo(4)).subarray(0, 500),
    '__MACOSX/activities/._4.fit': 'Finder',
    'routes/planned.gpx': toGpx([without(run(), 't')]),
    'DI_CONNECT/UploadedFiles_0.zip': await toZip({
      'again.fit': toFit(daysAgo(1)),
      'run.fit': toFit(daysAgo(5)),
      'sleep.fit': toFit([], {kind: 'monitoring'}),
      'firmware.bin': Buffer.concat([Buffer.alloc(2), randomBytes(600_000)]),
    }),
  });
  const {body} = await send(ana, zip);
  expect(body).toMatchObject({status: 'unpacking', progress: {total: 6}});

  await server.app.jobs.runQueued();
  expect(await newest(ana)).toMatchObject({
    status: 'finished',
    progress: {total: 9, imported: 4, duplicate: 1, refused: 1, skipped: 3},
  });
  expect((await ana.get('/workouts')).body.items).toHaveLength(4);

  const refused = `/imports?zipId=${body.id}&status=refused`;
  expect((await ana.get(refused)).body.items).toMatchObject([
    {fileName: '4.fit', reason: expect.stringMatching(/cut off/)},
  ]);
  expect((await (await server.signIn()).get(refused)).body.items).toEqual([]);
});

it('is finished by another instance when its own has died', async () => {
  const ana = await server.signIn();
  await send(ana, await monthOfRuns());
  await sql`select graphile_worker.complete_jobs(array_agg(id))
    from graphile_worker.jobs`.execute(server.db);

  const {jobs} = await server.addInstance();
  await jobs.runChores();
  await jobs.runQueued();
  expect(await newest(ana)).toMatchObject({
    status: 'finished',
    progress: {total: 30, imported: 30},
  });
});

it('counts each file once when two instances take up one ZIP', async () => {
  const ana = await server.signIn();
  await send(ana, await monthOfRuns());
  const {jobs} = await server.addInstance();
  await jobs.runChores();
  await Promise.all([jobs.runQueued(), server.app.jobs.runQueued()]);
  expect(await newest(ana)).toMatchObject({
    status: 'finished',
    progress: {total: 30, imported: 30, duplicate: 0},
  });
});

it("takes titles, notes and missing sports from Strava's table", async () => {
  const ana = await server.signIn();
  const zip = await toZip({
    'export/activities/1.gpx': toGpx([daysAgo(1)]),
    'export/activities/2.fit.gz': gzipSync(
      toFit(daysAgo(2), {sessions: [{subSport: 'treadmill'}]}),
    ),
    'export/activities/3.gpx': toGpx([daysAgo(3)], {name: 'Not listed'}),
    'export/activities.csv': [
      '\ufeffAktivitäts-ID,Datum,Name,Art,Beschreibung,Distanz,Dateiname',
      '1,"Feb 26, 2027","Côte, twice",Ride,"Windy,\r\nwet",5,activities/1.gpx',
      'a broken row',
      '2,"Feb 25, 2027",Hotel gym,Run,,5,activities/2.fit.gz',
    ].join('\r\n'),
  });
  await send(ana, zip);
  await server.app.jobs.runQueued();
  const {items} = (await ana.get('/workouts')).body;
  expect(items).toMatchObject([
    {title: 'Côte, twice', type: 'cycle'},
    {title: 'Hotel gym', type: 'treadmill'},
    {title: 'Not listed', type: 'run'},
  ]);
  const ride = await ana.get(`/workouts/${items[0].id}`);
  expect(ride.body.notes).toBe('Windy,\nwet');
});

it('opens ZIPs three deep and no deeper', async () => {
  const ana = await server.signIn();
  let zip = await toZip({'run.fit': toFit(daysAgo(4))});
  for (const day of [3, 2, 1]) {
    zip = await toZip({'run.fit': toFit(daysAgo(day)), 'inner.zip': zip});
  }
  await send(ana, zip);
  await server.app.jobs.runQueued();
  expect((await newest(ana)).progress).toMatchObject({imported: 3, refused: 1});
});

/** Rewrites the unpacked size that the ZIP's directory gives for each file. */
function declaring(sizeBytes, zip) {
  for (const {index} of zip.toString('latin1').matchAll(/PK\cA\cB/g)) {
    zip.writeUInt32LE(sizeBytes, index + 24);
  }
  return zip;
}

it('refuses a file that is larger than its ZIP declared', async () => {
  const ana = await server.signIn();
  await send(ana, declaring(100, await toZip({'run.fit': toFit(run())})));
  await server.app.jobs.runQueued();
  expect((await newest(ana)).progress).toMatchObject({total: 1, refused: 1});
});

it.each([
  [
    'cut off',
    async () => (await toZip({a: 'a'})).subarray(0, 60),
    /incomplete/,
  ],
  ['without workouts', () => toZip({'a.jpg': 'a'}), /no FIT, TCX or GPX/],
  [
    'that would unpack to 24 GB',
    async () => declaring(4e9, await toZip({...[...'abcdef']})),
    /unpacked ZIP is larger/,
  ],
])('refuses a ZIP %s at once', async (_kind, makeZip, cause) => {
  const ana = await server.signIn();
  expect((await send(ana, await makeZip())).body.message).toMatch(cause);
  expect((await ana.get('/imports')).body.items).toMatchObject([
    {status: 'refused'},
  ]);
});
