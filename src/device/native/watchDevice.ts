import {BackHandler} from 'react-native';
import type {WatchDevice} from '../WatchDevice';
import {createHeartRate} from './heartRate';
import {createPermissions} from './permissions';
import {createRecordingDevice} from './recordingDevice';
import {Gradient} from './views/Gradient';

export function createWatchDevice(): WatchDevice {
  const device = createRecordingDevice();
  return {
    ...device,
    heartRate: createHeartRate(device.clock),
    permissions: createPermissions(device.storage, 'watch'),
    views: {Gradient},
    onBackButton(listener) {
      const presses = BackHandler.addEventListener('hardwareBackPress', () => {
        listener();
        return true;
      });
      return () => presses.remove();
    },
  };
}
