import {native, runOn, settle} from '../../../support/nativeModules';
import {DeviceEventEmitter, Vibration} from 'react-native';
import {ManualClock} from '../../../../dev/ManualClock';
import {createHeartRate} from '../../../../src/device/native/heartRate';
import {createLocation} from '../../../../src/device/native/location';
import {motion} from '../../../../src/device/native/motion';
import {vibration} from '../../../../src/device/native/vibration';

function report(coords = {}, timestamp = 1000.4) {
  DeviceEventEmitter.emit('geolocationDidChange', {
    timestamp,
    coords: {latitude: 52, longitude: 13, altitude: 34, accuracy: 5, ...coords},
  });
}

describe('location', () => {
  const fix = {t: 1000, lat: 52, lon: 13, altM: 34, accuracyM: 5};

  test.each([
    ['ios', {altitudeAccuracy: 3}, [fix]],
    ['ios', {altitudeAccuracy: 3, altitude: 0}, [{...fix, altM: 0}]],
    ['ios', {altitudeAccuracy: -1}, [{...fix, altM: null}]],
    ['ios', {accuracy: -1}, []],
    ['android', {}, [fix]],
    [
      'android',
      {altitude: 0, accuracy: 0},
      [{...fix, altM: null, accuracyM: null}],
    ],
  ])('on %s, %j is read as %j', (os, coords, expected) => {
    runOn(os);
    const fixes = [];
    const stop = createLocation(new ManualClock(1200)).watch(
      each => fixes.push(each),
      jest.fn(),
    );
    report(coords);
    stop();
    expect(fixes).toEqual(expected);
  });

  test('watchers share one precise watch, which ends with the last of them', () => {
    const {startObserving, stopObserving} = native.RNCGeolocation;
    const location = createLocation(new ManualClock(1200));
    const onFix = jest.fn();
    const stopFirst = location.watch(jest.fn(), jest.fn());
    const stopSecond = location.watch(jest.fn(), jest.fn());
    stopFirst();
    const stopThird = location.watch(onFix, jest.fn());
    stopSecond();
    report();

    expect(onFix).toHaveBeenCalledTimes(1);
    expect(startObserving.mock.calls).toMatchObject([
      [
        {
          enableHighAccuracy: true,
          distanceFilter: 0,
          maximumAge: 0,
          interval: 1000,
        },
      ],
    ]);
    expect(stopObserving).not.toHaveBeenCalled();
    stopThird();
    expect(stopObserving).toHaveBeenCalledTimes(1);
  });
});

describe("a fix's time", () => {
  const SATELLITE_START = 1_800_000_000_000;

  function receiver(clockAheadS) {
    const clock = new ManualClock(SATELLITE_START + clockAheadS * 1000);
    const agesS = [];
    let satelliteT = SATELLITE_START;
    const stop = createLocation(clock).watch(
      fix => agesS.push((clock.now() - fix.t) / 1000),
      jest.fn(),
    );
    function deliver(...trueAgesS) {
      for (const ageS of trueAgesS) {
        report({}, satelliteT - ageS * 1000);
        satelliteT += 1000;
        clock.advance(1000);
      }
    }
    return {clock, agesS, deliver, stop};
  }

  test.each([
    ['is kept on a right clock', 0, [0.2, 0.5, 0], [0.2, 0.5, 0]],
    ['stays old when it is', 0, [600, 0, 0], [600, 0, 0]],
    ['stays old when repeated', 0, [60, 61, 62, 63, 64], [60, 61, 62, 63, 64]],
    ['joins a slow clock at once', -300, [0, 0.5, 0], [0, 0.5, 0]],
    ['soon joins a fast clock', 90, [0, 0, 0, 0, 0.5], [90, 90, 90, 0, 0.5]],
  ])('%s', (_, clockAheadS, trueAgesS, expected) => {
    const {agesS, deliver, stop} = receiver(clockAheadS);
    deliver(...trueAgesS);
    stop();
    expect(agesS).toEqual(expected);
  });

  test.each([300, -300])('follows a clock put right by %i s', aheadS => {
    const {clock, agesS, deliver, stop} = receiver(aheadS);
    deliver(0, 0, 0, 0);
    clock.jump(-aheadS * 1000);
    deliver(0, 0, 0, 0);
    stop();
    expect(agesS.at(-1)).toBe(0);
  });
});

describe('heart rate', () => {
  const feel = bpm => DeviceEventEmitter.emit('heartRateDidChange', bpm);

  test('is repeated while steady, but not off the wrist or once the sensor falls silent', () => {
    const clock = new ManualClock(0);
    const pulses = [];
    const stop = createHeartRate(clock).watch(
      ({bpm}) => pulses.push(bpm),
      jest.fn(),
    );
    feel(140);
    clock.advance(2000);
    feel(0);
    clock.advance(5000);
    feel(150);
    clock.advance(120_000);
    stop();

    expect(pulses).toEqual([140, 140, ...Array(30).fill(150)]);
    expect(native.HeartRate.stop).toHaveBeenCalledTimes(1);
  });

  test.each([
    [true, 0],
    [false, 1],
  ])(
    'when starting gives %s, is called unavailable %i times',
    async (runs, times) => {
      native.HeartRate.start.mockResolvedValue(runs);
      const onUnavailable = jest.fn();
      const stop = createHeartRate(new ManualClock(0)).watch(
        jest.fn(),
        onUnavailable,
      );
      await settle();
      stop();
      expect(onUnavailable).toHaveBeenCalledTimes(times);
    },
  );
});

test.each([
  ['ios', -1],
  ['android', 9.80665],
])('on %s, a phone lying flat reads 9.81 m/s² at 50 Hz', async (os, z) => {
  runOn(os);
  const onSample = jest.fn();
  const stop = motion.watch(onSample, jest.fn());
  await settle();
  DeviceEventEmitter.emit('RNSensorsAccelerometer', {
    timestamp: 7,
    x: 0,
    y: 0,
    z,
  });
  stop();

  expect(onSample.mock.calls).toMatchObject([[{t: 7, z: 9.80665}]]);
  expect(native.RNSensorsAccelerometer.setUpdateInterval).toHaveBeenCalledWith(
    20,
  );
  expect(native.RNSensorsAccelerometer.stopUpdates).toHaveBeenCalled();
});

test.each([
  ['ios', [0, 600]],
  ['android', [0, 400, 200, 400]],
])('on %s, two buzzes are the pattern %j', (os, pattern) => {
  runOn(os);
  vibration.buzz(2);
  expect(Vibration.vibrate).toHaveBeenCalledWith(pattern);
});
