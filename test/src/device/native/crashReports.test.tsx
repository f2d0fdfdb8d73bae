import {native, settle} from '../../../support/nativeModules';
import {createCrashReports} from '../../../../src/device/native/crashReports';

native.NativeRNFBTurboApp.NATIVE_FIREBASE_APPS.push({
  appConfig: {name: '[DEFAULT]'},
  options: {},
});
const crashlytics = native.NativeRNFBTurboCrashlytics;
const crashReports = createCrashReports();

function saveFix() {
  return new RangeError('Bad fix 52.5163,13.3777\n    at 171 bpm 10:15:30');
}

test.each([
  ['recordErrorPromise', error => crashReports.record(error)],
  [
    'crashWithStackPromise',
    error => ErrorUtils.getGlobalHandler()(error, true),
  ],
])(
  '%s gets the kind and the stack, and none of the message',
  async (method, raise) => {
    raise(saveFix());
    await settle();

    const [report] = crashlytics[method].mock.lastCall;
    expect(report.message).toBe('RangeError');
    expect(report.frames[0].fn).toBe('saveFix');
    expect(JSON.stringify(report)).not.toMatch(/52\.5163|bpm/);
  },
);

test('an uncaught error that is not fatal does not end the app', async () => {
  ErrorUtils.getGlobalHandler()(saveFix(), false);
  await settle();
  expect(crashlytics.recordErrorPromise).toHaveBeenCalledTimes(1);
  expect(crashlytics.crashWithStackPromise).not.toHaveBeenCalled();
});

test('a thrown object is reported without its contents', async () => {
  crashReports.record({lat: 52.5163});
  await settle();
  expect(crashlytics.recordErrorPromise.mock.lastCall[0].message).toBe(
    'Thrown object',
  );
});
