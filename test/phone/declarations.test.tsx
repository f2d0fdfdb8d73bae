// Uses the adapters, notes what reaches the native modules, and holds that
// against what the Android and iOS projects declare.
import {native, runOn, startHeadlessTasks} from '../support/nativeModules';
import {XMLParser} from 'fast-xml-parser';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import plist from 'plist';
import {DeviceEventEmitter, Vibration} from 'react-native';
import {dependencies, version} from '../../package.json';
import {createPhoneDevice} from '../../src/device/native/phoneDevice';
import {createWatchDevice} from '../../src/device/native/watchDevice';

const read = path => readFileSync(path, 'utf8');
const firstArguments = spy => spy.mock.calls.map(([first]) => first);

function readAll(folder, pattern) {
  const names = existsSync(folder)
    ? readdirSync(folder, {recursive: true})
    : [];
  return names
    .filter(name => pattern.test(name))
    .map(name => read(`${folder}/${name}`));
}

const PERMISSION_NAMES = /type PermissionName =([^;]+)/
  .exec(read('src/device/permissions.ts'))[1]
  .match(/\w+/g);

async function exerciseRecording(device, permissionNames) {
  startHeadlessTasks();
  native.RNPermissions.request.mockResolvedValue('granted');
  native.RNPermissions.requestNotifications.mockResolvedValue({
    status: 'granted',
  });

  for (const name of permissionNames) {
    await device.permissions.request(name);
  }
  for (const usesLocation of [false, true]) {
    await device.background.run({
      title: 'Run',
      text: 'Recording',
      usesLocation,
    });
  }
  await device.background.stop();
  device.vibration.buzz(1);
}

async function exercisePhone(os, osVersion) {
  runOn(os, osVersion);
  const device = createPhoneDevice();
  await exerciseRecording(device, PERMISSION_NAMES);
  await device.notifications.show({
    id: '1',
    channel: 'alerts',
    title: 'SOS',
    body: 'Ana',
  });
  await device.photos.saveToLibrary({uri: 'file:///card.png'});
  device.speech.say('One kilometre.');
}

async function exerciseWatch(os, osVersion) {
  runOn(os, osVersion);
  const device = createWatchDevice();
  // Every recording on the watch is started on screen.
  await exerciseRecording(
    device,
    PERMISSION_NAMES.filter(name => name !== 'backgroundLocation'),
  );
  const stop = device.heartRate.watch(jest.fn(), jest.fn());
  stop();
}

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

describe('the iOS project', () => {
  const info = plist.parse(read('ios/Stridekin/Info.plist'));
  const project = read('ios/Stridekin.xcodeproj/project.pbxproj');
  const SENTENCE = /^[A-Z].{20,}\.$/;
  beforeEach(() => exercisePhone('ios'));

  test('has a handler and a usage text for each permission that is asked for', () => {
    const handlers = readAll(
      'node_modules/react-native-permissions/ios',
      /Handler\w+\.mm$/,
    );
    const requested = firstArguments(native.RNPermissions.request);
    expect(requested).not.toEqual([]);

    for (const permission of requested) {
      const handler = handlers.find(source =>
        source.includes(`"${permission}"`),
      );
      const [, name] = /@implementation RNPermissionHandler(\w+)/.exec(handler);
      const [key] = /NS\w+UsageDescription/.exec(handler);
      expect(read('ios/Podfile')).toContain(`'${name}'`);
      expect(info[key]).toMatch(SENTENCE);
    }
  });

  test('has a handler for each question that has a call of its own', () => {
    const {RNPermissions} = native;
    const names = Object.keys(RNPermissions).flatMap(
      call => /^request(\w+)/.exec(call)?.[1] ?? [],
    );
    for (const name of names) {
      expect(read('ios/Podfile')).toContain(`'${name}'`);
    }
    const [purpose] = RNPermissions.requestLocationAccuracy.mock.lastCall;
    expect(info.NSLocationTemporaryUsageDescriptionDictionary[purpose]).toMatch(
      SENTENCE,
    );
  });

  test('has a usage text for each guarded API that a library links', () => {
    const keyOfApi = {
      AVCaptureDevice: 'NSCameraUsageDescription',
      CBCentralManager: 'NSBluetoothAlwaysUsageDescription',
      CLLocationManager: 'NSLocationWhenInUseUsageDescription',
      CMAltimeter: 'NSMotionUsageDescription',
      CNContactStore: 'NSContactsUsageDescription',
      HKHealthStore: 'NSHealthShareUsageDescription',
      PHAssetChangeRequest: 'NSPhotoLibraryAddUsageDescription',
      PHPhotoLibrary: 'NSPhotoLibraryUsageDescription',
    };
    // Of the permission handlers, only those that the Podfile names are built.
    const sources = Object.keys(dependencies)
      .filter(library => library !== 'react-native-permissions')
      .flatMap(library =>
        readAll(`node_modules/${library}/ios`, /\.(mm?|swift)$/),
      );
    const linked = Object.keys(keyOfApi).filter(api =>
      sources.some(source => source.includes(api)),
    );

    expect(linked).toContain('CLLocationManager');
    expect(linked.filter(api => !SENTENCE.test(info[keyOfApi[api]]))).toEqual(
      [],
    );
  });

  test('has the background modes and entitlements that the calls rely on', () => {
    const [location] = native.RNCGeolocation.setConfiguration.mock.lastCall;
    const [notification] =
      native.NotifeeApiModule.displayNotification.mock.lastCall;
    const speaks = native.RNSpeech.speakWithOptions.mock.calls.length > 0;
    const entitlements = plist.parse(
      read('ios/Stridekin/Stridekin.entitlements'),
    );

    expect(info.UIBackgroundModes.includes('location')).toBe(
      location.enableBackgroundLocationUpdates,
    );
    expect(info.UIBackgroundModes.includes('audio')).toBe(speaks);
    expect(
      entitlements['com.apple.developer.usernotifications.time-sensitive'],
    ).toBe(notification.ios.interruptionLevel === 'timeSensitive');
  });

  test("compiles each Swift file, opens stridekin:// links and has the app's version", () => {
    for (const file of readdirSync('ios/Stridekin').filter(name =>
      name.endsWith('.swift'),
    )) {
      expect(project).toContain(`/* ${file} in Sources */,`);
    }
    expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(['stridekin']);
    expect(project.match(/(?<=MARKETING_VERSION = )[\d.]+/g)).toEqual([
      version,
      version,
    ]);
  });
});

test.each(readdirSync('patches'))('%s is for the installed version', patch => {
  const parts = patch.replace('.patch', '').split('+');
  const patchedVersion = parts.pop();
  const installed = JSON.parse(
    read(`node_modules/${parts.join('/')}/package.json`),
  );
  expect(installed.version).toBe(patchedVersion);
});
