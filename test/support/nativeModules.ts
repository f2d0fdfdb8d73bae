// Stands in for the phone's native modules alone. Each library's own JavaScript
// runs as it ships, so it validates our calls. Import this before any adapter.
import {AppRegistry, AppState, NativeModules, Platform} from 'react-native';
import 'react-native-gesture-handler/jestSetup';

/** A module whose every method is a spy that resolves, besides those given. */
function spyModule(members = {}) {
  return new Proxy(members, {
    get(target, name) {
      if (typeof name === 'string' && name !== 'then' && !(name in target)) {
        target[name] = jest.fn(async () => {});
      }
      return target[name];
    },
  });
}

const withConstants = (constants, members = {}) =>
  spyModule({...constants, getConstants: () => constants, ...members});

const resolving = value => jest.fn(async () => value);

export const native = {
  RNCConfigModule: spyModule({
    getConfig: () => ({config: {SERVER_URL: 'https://stridekin.example/'}}),
  }),
  RNDeviceInfo: withConstants(
    {appVersion: '1.0.0', model: 'iPhone 16', bundleId: 'com.stridekin.app'},
    {getUniqueIdSync: () => 'device-1'},
  ),
  ReactNativeFs: withConstants({
    CachesDirectoryPath: '/app/Caches',
    DocumentDirectoryPath: '/app/Documents',
  }),
  NativeRNFBTurboApp: withConstants({NATIVE_FIREBASE_APPS: []}),
  NativeRNFBTurboUtils: withConstants({}),
  NativeRNFBTurboCrashlytics: withConstants(
    {
      isCrashlyticsCollectionEnabled: true,
      isErrorGenerationOnJSCrashEnabled: true,
      isCrashlyticsJavascriptExceptionHandlerChainingEnabled: false,
    },
    {
      setAttribute: resolving(null),
      recordErrorPromise: resolving(null),
      crashWithStackPromise: resolving(null),
    },
  ),
  RNAsyncStorage: spyModule({getValues: resolving([]), getKeys: resolving([])}),
  RNCNetInfo: spyModule({
    getCurrentState: resolving({type: 'wifi', isConnected: true}),
  }),
  RNCSafeAreaContext: withConstants({
    initialWindowMetrics: {
      frame: {x: 0, y: 0, width: 390, height: 844},
      insets: {top: 47, right: 0, bottom: 34, left: 0},
    },
  }),
  RNShare: withConstants({}),
  RNSpeech: withConstants({}),
  ReactNativeBlobUtil: withConstants({}),
  HeartRate: spyModule(),
  ImagePicker: spyModule(),
  NotifeeApiModule: spyModule(),
  ReactNativeKCKeepAwake: spyModule(),
  RNBackgroundActions: spyModule(),
  RNCCameraRoll: spyModule(),
  RNCCameraRollPermission: spyModule(),
  RNCClipboard: spyModule(),
  RNCGeolocation: spyModule(),
  RNDocumentPicker: spyModule(),
  RNKeychainManager: spyModule(),
  RNMapsAirModule: spyModule(),
  RNPermissions: spyModule(),
  RNSensorsAccelerometer: spyModule(),
  RNViewShot: spyModule(),
  RnIap: spyModule(),
};
Object.assign(NativeModules, native);
global.XMLHttpRequest = jest.fn(() => spyModule());

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject: name => require('react-native').NativeModules[name],
  },
}));

export function runOn(os, version = os === 'ios' ? '18.0' : 35) {
  Platform.OS = os;
  Platform.select = choices => choices[os] ?? choices.native ?? choices.default;
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

export function moveAppTo(state) {
  AppState.currentState = state;
  for (const [, listener] of AppState.addEventListener.mock.calls) {
    listener(state);
  }
}

/** Makes Android's service start its task, as it does once in the foreground. */
export function startHeadlessTasks() {
  const register = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  native.RNBackgroundActions.start.mockImplementation(async ({taskName}) => {
    const task = register.mock.calls.find(([name]) => name === taskName)?.[1]();
    task?.();
  });
}

/** Lets every promise that can settle do so. */
export const settle = () => new Promise(resolve => setImmediate(resolve));

beforeEach(() => {
  jest.clearAllMocks();
  runOn('ios');
  AppState.currentState = 'active';
});
