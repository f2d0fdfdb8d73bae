import type {Device} from '../Device';
import {createStoreBilling} from './billing';
import {captureView} from './captureView';
import {files} from './files';
import {createLinks} from './links';
import {createNotifications} from './notifications';
import {photos} from './photos';
import {createRecordingDevice} from './recordingDevice';
import {sharing} from './sharing';
import {speech} from './speech';
import {choosePlatformViews} from './views/platformViews';

export function createPhoneDevice(): Device {
  const recordingDevice = createRecordingDevice();
  return {
    ...recordingDevice,
    speech,
    notifications: createNotifications(recordingDevice.clock),
    links: createLinks(),
    billing: createStoreBilling(),
    files,
    photos,
    sharing,
    captureView,
    views: choosePlatformViews(),
  };
}
