import {getModel, getUniqueIdSync, getVersion} from 'react-native-device-info';
import type {DeviceInfo} from '../info';

export function readDeviceInfo(): DeviceInfo {
  return {
    appVersion: getVersion(),
    name: getModel(),
    id: getUniqueIdSync(),
    timeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}
