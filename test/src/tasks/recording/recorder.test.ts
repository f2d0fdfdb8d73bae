import {uploadSchema} from '@stridekin/core/api/workouts';
import {MINUTE_MS} from '@stridekin/core/clock';
import {moveBy} from '@stridekin/core/track/geo';
import {routeLines} from '@stridekin/core/track/lines';
import {
  createTestDevice,
  settle,
  TestSensor,
} from '../../../support/testDevice';
import {BERLIN, openApp, startRecording} from './recordingPhone';

test('a finished run is saved as the screen showed it, and lets everything go', async () => {
  const app = await startRecording();
  await app.move(720);
  expect(app.device.background.notice).toMatchObject({usesLocation: true});
  app.recorder.pause();
  const shown = app.live();

  const id = await app.recorder.finish();
  await settle();

  const [{request}] = app.session.outbox.writes.get();
  expect(uploadSchema.parse(request.body)).toMatchObject({
    id,
    type: 'run',
    timeZone: 'Europe/Berlin',
    durationS: 720,
    distanceM: shown.distanceM,
    movingS: shown.movingS,
  });
  expect(shown.distanceM).toBeCloseTo(2000, -1.3);
  expect(app.live()).toBeNull();
  expect(await app.storedKeys()).toEqual([]);
  expect(app.device.background.notice).toBeNull();
  expect(app.device.location.watchers.size).toBe(0);
  expect(app.device.motion.watchers.size).toBe(0);
});

test('a fix from before Start is discarded', async () => {
  const app = await startRecording();
  const elsewhere = moveBy(BERLIN, {east: 20, north: 0});
  app.device.location.emit({
    ...elsewhere,
    t: app.device.clock.now() - 5000,
    altM: 40,
    accuracyM: 5,
  });
  await app.move(60);
  await app.recorder.finish();

  const places = routeLines(app.saved()[0].route).flat();
  expect(places.map(place => place.lon)).toEqual(places.map(() => BERLIN.lon));
});

function fixAt(northM, t) {
  return {
    ...moveBy(BERLIN, {east: 0, north: northM}),
    t,
    altM: 40,
    accuracyM: 5,
  };
}

test('fixes that arrive late, in a batch, keep their own times', async () => {
  const {device, recorder, saved} = await startRecording();
  const startT = device.clock.now();
  device.clock.advance(MINUTE_MS);
  for (let second = 1; second <= 60; second++) {
    device.location.emit(fixAt(3 * second, startT + second * 1000));
  }
  await recorder.finish();

  expect(saved()[0].workout).toMatchObject({
    distanceM: expect.closeTo(180, -1),
    durationS: 60,
  });
});

test('ground covered in a pause is left out, and breaks the line', async () => {
  const app = await startRecording();
  await app.move(360);
  app.recorder.pause();
  await app.move(300, {speedMps: 10});
  app.recorder.resume();
  await app.move(360);
  expect(app.live().lines).toHaveLength(2);
  await app.recorder.finish();

  const [{workout, route}] = app.saved();
  expect(workout.distanceM).toBeCloseTo(2000, -1.3);
  expect(workout.movingS).toBeCloseTo(720, -1);
  expect(workout.durationS).toBe(1020);
  expect(routeLines(route)).toHaveLength(2);
});

test.each([
  [true, 60],
  [false, 180],
])(
  'with auto-pause %s, a minute of running and two of standing move for %i s',
  async (autoPause, movingS) => {
    const app = await startRecording({activity: 'run'}, {autoPause});
    await app.move(60);
    await app.move(120, {speedMps: 0});

    expect(app.live().autoPaused).toBe(autoPause);
    expect(app.live().movingS).toBeCloseTo(movingS, -1.3);
  },
);

test('a long pause rests the sensors, and resuming wakes them', async () => {
  const app = await startRecording();
  await app.move(36);
  app.recorder.pause();
  app.device.clock.advance(20 * MINUTE_MS);
  await settle();
  expect(app.device.location.watchers.size).toBe(0);
  expect(app.device.background.notice).toBeNull();

  app.recorder.resume();
  await app.move(36);
  expect(app.device.background.notice).not.toBeNull();
  expect(app.live().distanceM).toBeCloseTo(200, -1.3);
});

test('two taps on Start or on Finish give one workout', async () => {
  const app = await openApp();
  const twice = async action =>
    (await Promise.allSettled([action(), action()])).map(each => each.status);

  expect(await twice(() => app.recorder.start({activity: 'walk'}))).toEqual([
    'fulfilled',
    'rejected',
  ]);
  await app.move(30);
  expect(await twice(app.recorder.finish)).toEqual(['fulfilled', 'rejected']);
  expect(app.saved()).toHaveLength(1);
});

test('a discarded recording leaves nothing behind', async () => {
  const app = await startRecording();
  await app.move(250);
  await app.recorder.discard();
  await app.move(5);

  expect(await app.storedKeys()).toEqual([]);
  expect(app.saved()).toEqual([]);
  expect((await app.killAndReopen()).live()).toBeNull();
});

test.each(['run', 'strength'])(
  'a heart-rate sensor is recorded in a %s workout',
  async activity => {
    const heartRate = new TestSensor();
    const app = await openApp(createTestDevice({heartRate}));
    await app.recorder.start({activity});
    for (let second = 0; second < 60; second++) {
      heartRate.emit({t: app.device.clock.now(), bpm: 150});
      await app.move(1);
    }
    expect(app.live().hr).toBe(150);
    await app.recorder.finish();

    expect(app.saved()[0].workout).toMatchObject({avgHr: 150, maxHr: 150});
  },
);
