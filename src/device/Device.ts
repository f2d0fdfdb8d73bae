import type {Clock} from '@stridekin/core/clock';
import type {
  Fix,
  HeartRateSample,
  MotionSample,
} from '@stridekin/core/track/types';
import type {BackgroundService, KeepAwake} from './background';
import type {Billing} from './billing';
import type {Speech, Vibration} from './cues';
import type {CaptureView, Files, Photos, Sharing} from './files';
import type {CrashReports, DeviceInfo} from './info';
import type {Links} from './links';
import type {Network} from './network';
import type {Notifications, PushGateway} from './notifications';
import type {Permissions} from './permissions';
import type {Sensor} from './sensors';
import type {KeyValueStorage, TokenVault} from './storage';
import type {PlatformViews} from './views';

/** What recording and syncing need. The watch has this much. */
export interface RecordingDevice {
  serverUrl: string;
  clock: Clock;
  storage: KeyValueStorage;
  tokenVault: TokenVault;
  network: Network;
  location: Sensor<Fix>;
  motion: Sensor<MotionSample>;
  heartRate?: Sensor<HeartRateSample>;
  permissions: Permissions;
  background: BackgroundService;
  keepAwake: KeepAwake;
  vibration: Vibration;
  info: DeviceInfo;
  crashReports: CrashReports;
}

/** Everything the phone app asks of its platform. An entry point hands it in. */
export interface Device extends RecordingDevice {
  speech: Speech;
  notifications: Notifications;
  push?: PushGateway;
  links: Links;
  billing: Billing;
  files: Files;
  photos: Photos;
  sharing: Sharing;
  captureView: CaptureView;
  views: PlatformViews;
}
