import {native} from '../support/nativeModules';
import {XMLParser} from 'fast-xml-parser';
import {readdirSync} from 'node:fs';
import {DeviceEventEmitter, Vibration} from 'react-native';
import {
  exercisePhone,
  exerciseWatch,
  firstArguments,
  read,
  readAll,
} from './exercise';

function readManifest(module) {
  return new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  }).parse(read(`${module}/src/main/AndroidManifest.xml`)).manifest;
}

describe.each([
  ['android/app', exercisePhone, [24, 36]],
  ['android/wear/app', exerciseWatch, [30, 35, 36]],
])('the manifest of %s', (module, exercise, apis) => {
  const manifest = readManifest(module);
  const declaredOn = api =>
    manifest['uses-permission']
      .filter(({maxSdkVersion = Infinity}) => api <= Number(maxSdkVersion))
      .map(({name}) => name);

  test.each(apis)(
    'declares each permission that API %i is asked for',
    async api => {
      await exercise('android', api);
      const impliedByCall = [
        [native.RNPermissions.requestNotifications, 'POST_NOTIFICATIONS'],
        [native.RNBackgroundActions.start, 'FOREGROUND_SERVICE'],
        [native.RNBackgroundActions.start, 'WAKE_LOCK'],
        [Vibration.vibrate, 'VIBRATE'],
      ];
      const needed = impliedByCall
        .filter(([call]) => call.mock.calls.length > 0)
        .map(([, name]) => `android.permission.${name}`)
        .concat(firstArguments(native.RNPermissions.request));

      expect(needed).toContain('android.permission.ACCESS_FINE_LOCATION');
      expect(declaredOn(api)).toEqual(expect.arrayContaining(needed));
    },
  );

  test('declares exactly the service types that are started, and their permissions', async () => {
    await exercise('android', 36);
    const declared = declaredOn(36);
    const starts = firstArguments(native.RNBackgroundActions.start);
    const types = new Set(starts.flatMap(start => start.foregroundServiceType));

    expect(
      new Set(manifest.application.service.foregroundServiceType.split('|')),
    ).toEqual(types);
    for (const type of types) {
      expect(declared).toContain(
        `android.permission.FOREGROUND_SERVICE_${type.toUpperCase()}`,
      );
    }
    expect(
      declared.includes('android.permission.HIGH_SAMPLING_RATE_SENSORS'),
    ).toBe(types.has('health'));
    const {type, name} = starts[0].taskIcon;
    expect(readdirSync(`android/app/src/main/res/${type}-xxhdpi`)).toContain(
      `${name}.png`,
    );
  });

  test('allows no backup', () => {
    expect(manifest.application.allowBackup).toBe('false');
  });
});

test('the Android phone opens stridekin:// links', () => {
  const {activity} = readManifest('android/app').application;
  expect(activity['intent-filter'].map(({data}) => data?.scheme)).toContain(
    'stridekin',
  );
});

describe('the Wear OS project', () => {
  const kotlin = readAll('android/wear/app/src', /\.kt$/).join('\n');

  test('is a standalone watch app whose classes exist', () => {
    const {application, ...manifest} = readManifest('android/wear/app');
    expect(manifest['uses-feature']).toContainEqual({
      name: 'android.hardware.type.watch',
    });
    expect(application['meta-data']).toEqual({
      name: 'com.google.android.wearable.standalone',
      value: 'true',
    });
    for (const {name} of [application, application.activity]) {
      expect(kotlin).toContain(`class ${name.slice(1)} `);
    }
  });

  test('has the heart-rate module, methods and event that the adapter uses', async () => {
    const listen = jest.spyOn(DeviceEventEmitter, 'addListener');
    await exerciseWatch('android', 36);

    expect(kotlin).toContain('NAME = "HeartRate"');
    expect(kotlin.match(/(?<=@ReactMethod\s+fun )\w+/g)).toEqual(
      Object.keys(native.HeartRate),
    );
    expect(kotlin).toContain(`"${listen.mock.lastCall[0]}"`);
  });
});
