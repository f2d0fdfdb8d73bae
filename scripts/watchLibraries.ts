import {execFileSync} from 'node:child_process';

/** The native libraries that the Wear OS app links. */
const WATCH_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  '@react-native-vector-icons/fontawesome5',
  '@sayem314/react-native-keep-awake',
  'react-native-background-actions',
  'react-native-config',
  'react-native-device-info',
  'react-native-get-random-values',
  'react-native-keychain',
  'react-native-linear-gradient',
  'react-native-permissions',
  'react-native-safe-area-context',
  'react-native-sensors',
  'react-native-svg',
];

/** React Native's autolinking config cut down for the watch, and what was cut. */
export function watchAutolinking() {
  const config: {dependencies: Record<string, unknown>} = JSON.parse(
    execFileSync(
      process.execPath,
      ['node_modules/react-native/cli.js', 'config'],
      {encoding: 'utf8'},
    ),
  );
  const phoneOnly = Object.keys(config.dependencies).filter(
    library => !WATCH_LIBRARIES.includes(library),
  );
  phoneOnly.forEach(library => delete config.dependencies[library]);
  return {config, phoneOnly};
}
