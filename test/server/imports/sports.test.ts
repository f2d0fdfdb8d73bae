import {readAll, readOne} from './readFiles';
import {
  gpxDocument,
  gpxTrack,
  later,
  run,
  START,
  toFit,
  toGpx,
  toTcx,
  without,
  withRest,
} from './workoutFiles';

it.each([
  ['running', 'trail', 'run'],
  ['running', 'treadmill', 'treadmill'],
  ['running', 'virtual_activity', 'treadmill'],
  ['walking', 'indoor_walking', 'treadmill'],
  ['fitness_equipment', 'treadmill', 'treadmill'],
  ['walking', 'generic', 'walk'],
  ['hiking', 'generic', 'trek'],
  ['cycling', 'mountain', 'cycle'],
  ['cycling', 'virtual_activity', 'cycle'],
  ['e_biking', 'generic', 'cycle'],
  ['training', 'strength_training', 'strength'],
  ['training', 'cardio_training', 'strength'],
  ['training', 'yoga', 'yoga'],
])('a FIT session of %s, %s is a %s', async (sport, subSport, type) => {
  const file = toFit(run(), {sessions: [{sport, subSport}]});
  expect((await readOne(file)).type).toBe(type);
});

it.each([
  [{type: 'TrailRun'}, 2000, 'run'],
  [{type: 'mountainbike'}, 5000, 'cycle'],
  [{type: '10'}, 3500, 'walk'],
  [{type: 'Laufen'}, 5000, 'run'],
  [{name: 'Sunday hike'}, 2000, 'trek'],
  [{name: 'School run'}, 12_000, 'cycle'],
  [{}, 2000, 'walk'],
  [{}, 5000, 'run'],
  [{}, 12_000, 'cycle'],
])('a GPX track with %j over %d m is a %s', async (labels, distanceM, type) => {
  expect((await readOne(toGpx([run({distanceM})], labels))).type).toBe(type);
});

it('tells a ride by its speed while moving', async () => {
  const samples = withRest(run({distanceM: 10_000}), 7200).flat();
  expect((await readOne(toGpx([samples]))).type).toBe('cycle');
});

it.each([
  ['however slow', run({distanceM: 2000, seconds: 4000})],
  ['without positions', without(run(), 'lat', 'lon')],
])('keeps what a watch calls a run, %s', async (_oddity, samples) => {
  const file = toFit(samples, {sessions: [{sport: 'running'}]});
  expect((await readOne(file)).type).toBe('run');
});

it.each([
  [
    'run to bike transition',
    toFit(run(), {
      sessions: [{sport: 'transition', subSport: 'run_to_bike_transition'}],
    }),
  ],
  [
    'cross country skiing',
    toTcx([run()])
      .replace('Running', 'Other')
      .replace(
        '</Activity>',
        '<Training><Plan><Name>Cross-country skiing</Name></Plan></Training>$&',
      ),
  ],
  ['motorbike', toGpx([run()], {type: 'motorbike'})],
])('does not take %s for one of our sports', async (sport, file) => {
  await expect(readAll(file)).rejects.toThrow(`does not track ${sport}.`);
});

it('takes a TCX run with no positions for a treadmill run', async () => {
  const file = toTcx([without(run(), 'lat', 'lon')]);
  expect(await readOne(file)).toMatchObject({
    type: 'treadmill',
    elevGainM: null,
  });
});

it('draws no map of a virtual world', async () => {
  const sessions = [{sport: 'cycling', subSport: 'virtual_activity'}];
  const {route, distanceM} = await readOne(toFit(run(), {sessions}));
  expect(route.flat().filter(point => point.lat !== null)).toEqual([]);
  expect(distanceM).toBeCloseTo(5000);
});

it('gives a workout for each sport of a triathlon that we support', async () => {
  const legs = ['swimming', 'transition', 'cycling', 'transition', 'running'];
  const sessions = legs.map((sport, index) => ({
    sport,
    startAt: START + index * 300_000,
    timerS: 300,
    distanceM: 1000,
  }));
  const workouts = await readAll(toFit(run(), {sessions}));
  expect(workouts).toMatchObject([
    {type: 'cycle', startAt: '2027-02-27T07:10:00.000Z', distanceM: 1000},
    {type: 'run', startAt: '2027-02-27T07:20:00.000Z', distanceM: 1000},
  ]);
  expect(workouts[1].route[0][0].distanceM).toBe(0);
});

it('ends a session before the wait for the next, in whatever order they come', async () => {
  const sessions = [{timerS: 1500, startAt: START + 7_200_000}, {timerS: 1500}];
  const file = toFit([...run(), ...later(run(), 7200)], {sessions});
  expect(await readAll(file)).toMatchObject([
    {durationS: 1500},
    {durationS: 1500},
  ]);
});

it('reads every file of a chained FIT file', async () => {
  const files = [toFit(run()), toFit([]), toFit(later(run(), 86_400))];
  expect(await readAll(Buffer.concat(files))).toHaveLength(2);
});

it('joins the tracks of one outing, and keeps those of two days apart', async () => {
  const tracks = restS =>
    gpxDocument(
      withRest(run(), restS)
        .map(half => gpxTrack([half]))
        .join(''),
    );
  expect(await readAll(tracks(120))).toHaveLength(1);
  expect(await readAll(tracks(86_400))).toHaveLength(2);
});

it("gives a workout for each day of a handheld's running log", async () => {
  const log = toGpx([...withRest(run(), 3600), later(run(), 3 * 86_400)]);
  expect(await readAll(log)).toMatchObject([
    {durationS: 5100},
    {durationS: 1500},
  ]);
});
