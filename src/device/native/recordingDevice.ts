import {systemClock} from '@stridekin/core/clock';
import {Platform} from 'react-native';
import type {RecordingDevice} from '../Device';
import {createAndroidBackground} from './androidBackground';
import {buildSettings} from './buildSettings';
import {createCrashReports} from './crashReports';
import {readDeviceInfo} from './info';
import {createIosBackground} from './iosBackground';
import {keepAwake} from './keepAwake';
import {createLocation} from './location';
import {motion} from './motion';
import {createNetwork} from './network';
import {createPermissions} from './permissions';
import {storage} from './storage';
import {tokenVault} from './tokenVault';
import {vibration} from './vibration';

/** What the phone and the watch share. It imports no map, store or picker. */
export function createRecordingDevice(): RecordingDevice {
  const crashReports = createCrashReports();
  const location = createLocation(systemClock);
  return {
    serverUrl: buildSettings.serverUrl,
    clock: systemClock,
    storage,
    tokenVault,
    network: createNetwork(),
    location,
    motion,
    permissions: createPermissions(storage),
    background:
      Platform.OS === 'ios'
        ? createIosBackground(location)
        : createAndroidBackground(systemClock),
    keepAwake,
    vibration,
    info: readDeviceInfo(),
    crashReports,
  };
}
