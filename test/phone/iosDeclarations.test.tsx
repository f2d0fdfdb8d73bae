import {native} from '../support/nativeModules';
import {readdirSync} from 'node:fs';
import plist from 'plist';
import {dependencies, version} from '../../package.json';
import {exercisePhone, firstArguments, read, readAll} from './exercise';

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
