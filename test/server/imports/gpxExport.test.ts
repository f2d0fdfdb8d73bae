import {serverForThisFile} from '../../support/testServer';
import {readOne} from './readFiles';
import {
  later,
  run,
  START,
  toFit,
  toTcx,
  without,
  withRest,
} from './workoutFiles';

const server = serverForThisFile();

async function importInto(athlete, file) {
  const {body} = await athlete.upload('/imports', file, 'workout');
  return `/workouts/${body.workouts[0].id}`;
}

async function contentOf(athlete, url) {
  const {body} = await athlete.get(url);
  const {route} = (await athlete.get(`${url}/route`)).body;
  const ownIds = {id: 0, userId: 0, externalId: 0, routeId: 0, titleEdited: 0};
  return {...body, ...ownIds, route};
}

const pausedRun = toTcx(withRest(run(), 300), {timerS: 1500, distanceM: 5000});
const indoors = without(run(), 'lat', 'lon', 'altM');

it.each([
  ['a paused run', pausedRun],
  ['a run abroad', toFit(run(), {utcOffsetH: 11})],
  [
    'a run whose GPS came late',
    toTcx([[...indoors.slice(0, 30), ...run().slice(30)]]),
  ],
  ['a treadmill run', toTcx([indoors])],
  ['yoga', toFit(indoors, {sessions: [{sport: 'training', subSport: 'yoga'}]})],
  ['a typed-in run', toTcx([], {startAt: START, timerS: 900, distanceM: 3000})],
])('%s comes out the same in another account', async (_kind, file) => {
  const [ana, ben] = [await server.signIn(), await server.signIn()];
  const original = await importInto(ana, file);
  await ana.patch(original, {
    title: '</name> & "Zoë" ]]> 🏃',
    notes: 'Two\nlines <b>',
    effort: 7,
  });
  const copy = await importInto(ben, (await ana.get(`${original}/gpx`)).bytes);
  expect(await contentOf(ben, copy)).toEqual(await contentOf(ana, original));
});

it('gives the same run to a reader that knows only plain GPX', async () => {
  const ana = await server.signIn();
  const url = await importInto(ana, pausedRun);
  await ana.patch(url, {title: 'Bell\u0007 lap'});
  const {body, headers} = await ana.get(`${url}/gpx`);
  expect(headers['content-disposition']).toMatch(
    'stridekin-2027-02-27-run.gpx',
  );

  const plain = await readOne(
    body.replace(/<((?:sk|gpxdata):\w+)>.*?<\/\1>/g, ''),
  );
  expect(plain).toMatchObject({
    type: 'run',
    title: 'Bell lap',
    startAt: '2027-02-27T07:00:00.000Z',
    durationS: 1800,
    maxHr: 170,
  });
  expect(Math.abs(plain.distanceM - 5000)).toBeLessThan(25);
  expect(Math.abs(plain.movingS - 1500)).toBeLessThan(10);
});

it("exports neither another's workout nor a locked one", async () => {
  const [ana, ben] = [await server.signIn(), await server.signIn()];
  const old = await importInto(ana, toFit(later(run(), -120 * 86_400)));
  expect((await ben.get(`${old}/gpx`)).status).toBe(404);
  expect((await ana.get(`${old}/gpx`)).status).toBe(403);
});
