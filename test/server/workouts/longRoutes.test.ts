import {serverForThisFile} from '../../support/testServer';
import {addWorkout, anUpload} from '../../support/workouts';

const server = serverForThisFile();

/** Enough points to be worked on in a thread. */
const ULTRA = {durationS: 18_000, distanceM: 50_000, everyS: 1};
const at = time => `2027-03-01T${time}.000Z`;

test('a long route is stored, merged, trimmed, read and exported', async () => {
  const ana = await server.signIn();
  const id = await addWorkout(ana, {...ULTRA, startAt: at('01:00:00')});
  const fromWatch = {deviceId: 'watch', hr: 150, startAt: at('01:00:10')};
  const merge = await ana.post('/workouts', anUpload({...ULTRA, ...fromWatch}));
  expect(merge.body).toEqual({outcome: 'merged', workoutId: id});

  const trim = {fromAt: at('01:00:00'), toAt: at('05:00:00')};
  await ana.patch(`/workouts/${id}`, {trim});

  const {body: workout} = await ana.get(`/workouts/${id}`);
  expect(workout).toMatchObject({distanceM: 40_000, avgHr: 150});
  expect(workout.splits).toHaveLength(40);
  const gpx = String((await ana.get(`/workouts/${id}/gpx`)).body);
  expect(gpx.match(/<trkpt /g)).toHaveLength(14_401);
});

test('a long route is refused with its cause, as a short one is', async () => {
  const ana = await server.signIn();
  const upload = anUpload(ULTRA);
  const route = {...upload.route, lon: undefined};

  expect(await ana.post('/workouts', {...upload, route})).toMatchObject({
    status: 400,
    body: {message: 'The route has half of a position.'},
  });
});
