import {HOUR_MS} from '@stridekin/core/clock';
import {formatPace} from '@stridekin/core/units';
import {speedOf} from '@stridekin/core/workout/figures';
import {ManualClock} from '../../../../dev/ManualClock';
import {MemoryStorage} from '../../../support/MemoryStorage';
import {
  createTestDevice,
  settle,
  testNetwork,
} from '../../../support/testDevice';
import {openApp, SIX_MINUTE_PACE, startRecording} from './recordingPhone';

/** Each state of the disk, with what the screen showed just before the next. */
async function everyKillPoint(activity) {
  const app = await openApp();
  const {storage, clock} = app.device;
  const points = [];
  let values;
  storage.onChange = () => {
    points.push({values, shown: app.live(), t: clock.now()});
    values = new Map(storage.values);
  };
  await app.recorder.start({activity});
  await app.move(130, {stepsAMinute: 168});
  app.recorder.pause();
  await app.move(11);
  app.recorder.resume();
  await app.move(41, {stepsAMinute: 168});
  const shown = app.live();
  await app.recorder.finish();
  await settle();
  points.push({values, t: clock.now()});
  return points
    .slice(1)
    .map(point => ({...point, shown: point.shown ?? shown}));
}

test.each(['run', 'treadmill', 'yoga'])(
  'killed between any two writes, a %s becomes one workout with at most 5 s missing',
  async activity => {
    const killPoints = await everyKillPoint(activity);
    expect(killPoints.length).toBeGreaterThan(85);

    for (const {values, shown, t} of killPoints) {
      const storage = new MemoryStorage(values);
      const clock = new ManualClock(t + HOUR_MS);
      const app = await openApp(createTestDevice({storage, clock}));
      if (app.live()) {
        expect(app.live()).toMatchObject({paused: true, wasInterrupted: true});
        await app.recorder.finish();
      }

      expect(app.saved()).toHaveLength(1);
      const [{workout}] = app.saved();
      expect(workout.id).toBe(shown.id);
      expect(Math.abs(shown.movingS - workout.movingS)).toBeLessThanOrEqual(5);
      expect(Math.abs(shown.distanceM - workout.distanceM)).toBeLessThanOrEqual(
        5 * SIX_MINUTE_PACE,
      );
      expect(await app.storedKeys()).toEqual([]);
    }
  },
);

test('paused, killed and resumed an hour later, it is one workout without the hour', async () => {
  const before = await startRecording();
  await before.move(360);
  before.recorder.pause();

  const app = await before.killAndReopen(HOUR_MS);
  expect(app.live().paused).toBe(true);
  expect(app.device.location.watchers.size).toBe(0);
  app.recorder.resume();
  await app.move(360);
  await app.recorder.finish();

  const [{workout}] = app.saved();
  expect(workout.distanceM).toBeCloseTo(2000, -1.3);
  expect(workout.movingS).toBeCloseTo(720, -1);
});

test('killed again and again, 3 km in 18:00 is still 6:00 /km', async () => {
  let app = await startRecording();
  for (let kilometre = 0; kilometre < 3; kilometre++) {
    app.recorder.resume();
    await app.move(360);
    app = await (await app.killAndReopen(HOUR_MS)).killAndReopen(HOUR_MS);
  }
  await app.recorder.finish();

  const [{workout}] = app.saved();
  expect(workout.distanceM).toBeCloseTo(3000, -1.5);
  expect(formatPace(speedOf(workout), 'km')).toBe('6:00 /km');
});

test('each write stays small, however long the recording', async () => {
  const app = await startRecording();
  const setItem = jest.spyOn(app.device.storage, 'setItem');
  await app.move(3600);

  const sizes = setItem.mock.calls.map(([, value]) => value.length);
  expect(Math.max(...sizes)).toBeLessThan(16_000);
  expect(sizes.length).toBeLessThan(1900);
  expect((await app.storedKeys()).length).toBeLessThan(40);
});

describe('with a full disk', () => {
  async function fillDiskAfter(seconds) {
    const app = await openApp();
    app.device.storage.isFull = seconds === 0;
    await app.recorder.start({activity: 'run'});
    await app.move(seconds);
    app.device.storage.isFull = true;
    await app.move(360 - seconds);
    return app;
  }

  test.each([0, 150])(
    'from second %i, it says so, records on and catches up',
    async seconds => {
      const app = await fillDiskAfter(seconds);
      expect(app.live().isDiskFull).toBe(true);

      app.device.storage.isFull = false;
      await app.move(4, {speedMps: 0});
      expect(app.live().isDiskFull).toBe(false);
      expect((await app.killAndReopen()).live().distanceM).toBeCloseTo(
        1000,
        -1.3,
      );
    },
  );

  test('offline, Finish keeps the recording until there is room', async () => {
    const app = await fillDiskAfter(150);
    app.device.network.isOnline.set(false);
    await expect(app.recorder.finish()).rejects.toThrow('Free up some space');
    expect(app.live()).toMatchObject({paused: true, isEnding: false});

    app.device.storage.isFull = false;
    await app.recorder.finish();
    expect(app.saved()[0].workout.distanceM).toBeCloseTo(1000, -1.3);
  });

  test('online, Finish sends the workout straight to the server', async () => {
    const app = await fillDiskAfter(150);
    app.session.token.set('token');
    await app.recorder.finish();

    const [{body}] = app.device.network.requests;
    expect(body.distanceM).toBeCloseTo(1000, -1.3);
    expect(await app.storedKeys()).toEqual([]);
  });
});

test('a recording that cannot be read now survives the next one', async () => {
  const first = await startRecording();
  await first.move(360);
  const storage = new MemoryStorage(first.device.storage.values);
  const getItem = jest
    .spyOn(storage, 'getItem')
    .mockRejectedValue(new Error('I/O error'));
  const app = await openApp(
    createTestDevice({
      storage,
      clock: new ManualClock(first.device.clock.now()),
    }),
  );
  getItem.mockRestore();
  await app.recorder.start({activity: 'yoga'});
  await app.recorder.finish();

  expect(app.device.crashReports.crashes).toHaveLength(1);
  expect((await app.killAndReopen()).live().distanceM).toBeCloseTo(1000, -1.3);
});

test('a 401 stops nothing, and the workout syncs after the next sign-in', async () => {
  const network = testNetwork(({token}) => ({
    status: token === 'new' ? 200 : 401,
    body: {code: 'signed_out'},
  }));
  const app = await openApp(createTestDevice({network}));
  app.session.token.set('expired');
  await app.recorder.start({activity: 'run'});
  await app.move(180);
  await expect(
    app.session.api.send({method: 'GET', path: '/account'}, {}),
  ).rejects.toThrow();
  expect(app.session.token.get()).toBeNull();
  await app.move(180);
  await app.recorder.finish();

  app.session.token.set('new');
  await settle();
  expect(network.requests.at(-1).body.distanceM).toBeCloseTo(1000, -1.3);
});
