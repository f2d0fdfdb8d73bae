import {native, runOn, settle} from '../../../support/nativeModules';
import {DeviceEventEmitter, Vibration} from 'react-native';
import {createLocation} from '../../../../src/device/native/location';
import {motion} from '../../../../src/device/native/motion';
import {vibration} from '../../../../src/device/native/vibration';

function report(coords = {}) {
  DeviceEventEmitter.emit('geolocationDidChange', {
    timestamp: 1000.4,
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
    const stop = createLocation().watch(each => fixes.push(each), jest.fn());
    report(coords);
    stop();
    expect(fixes).toEqual(expected);
  });

  test('watchers share one precise watch, which ends with the last of them', () => {
    const {startObserving, stopObserving} = native.RNCGeolocation;
    const location = createLocation();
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
