import {
  moveAppTo,
  native,
  runOn,
  settle,
  startHeadlessTasks,
} from '../../../support/nativeModules';
import {ManualClock} from '../../../../dev/ManualClock';
import {createAndroidBackground} from '../../../../src/device/native/androidBackground';
import {createIosBackground} from '../../../../src/device/native/iosBackground';
import {createLocation} from '../../../../src/device/native/location';

const {start, stop, updateNotification} = native.RNBackgroundActions;
const indoors = {title: 'Treadmill', text: 'Recording', usesLocation: false};
const outdoors = {title: 'Run', text: 'Recording', usesLocation: true};
const startedTypes = () =>
  start.mock.calls.map(([options]) => options.foregroundServiceType.join('+'));

describe('on Android', () => {
  let clock;
  let service;
  beforeEach(() => {
    runOn('android');
    startHeadlessTasks();
    clock = new ManualClock(0);
    service = createAndroidBackground(clock);
  });

  test('the service restarts to gain location, and for nothing else', async () => {
    await service.run(indoors);
    await service.run(outdoors);
    await service.run({...indoors, text: 'Paused'});

    expect(startedTypes()).toEqual(['health', 'health+location']);
    expect(updateNotification.mock.calls).toMatchObject([
      [{taskDesc: 'Paused'}],
    ]);
  });

  test('behind a locked screen the service keeps running, and changes later', async () => {
    await service.run(indoors);
    stop.mockClear();
    moveAppTo('background');
    await service.run(outdoors);
    expect(stop).not.toHaveBeenCalled();
    expect(startedTypes()).toEqual(['health']);

    moveAppTo('active');
    await settle();
    expect(startedTypes()).toEqual(['health', 'health+location']);
  });

  test('a stopped service stays stopped when the app returns', async () => {
    await service.run(outdoors);
    await service.stop();
    moveAppTo('active');
    await settle();
    expect(start).toHaveBeenCalledTimes(1);
  });

  test('a starting service is not stopped, and one that never starts is reported', async () => {
    start.mockImplementationOnce(async () => {});
    const failure = service.run(outdoors).catch(error => error.message);
    await settle();
    stop.mockClear();
    const stopping = service.stop();
    await settle();
    expect(stop).not.toHaveBeenCalled();

    clock.advance(10_000);
    await stopping;
    expect(await failure).toMatch('did not start');
    expect(stop).toHaveBeenCalled();
  });
});

test('on iOS, an indoor workout holds location updates until it ends', async () => {
  const service = createIosBackground(createLocation());
  await service.run(indoors);
  await service.run(outdoors);
  expect(native.RNCGeolocation.startObserving).toHaveBeenCalledTimes(1);
  expect(native.RNCGeolocation.requestAuthorization).not.toHaveBeenCalled();

  await service.stop();
  expect(native.RNCGeolocation.stopObserving).toHaveBeenCalledTimes(1);
});
