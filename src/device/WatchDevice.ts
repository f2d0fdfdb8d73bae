import type {Cancel} from '@stridekin/core/clock';
import type {HeartRateSample} from '@stridekin/core/track/types';
import type {RecordingDevice} from './Device';
import type {Sensor} from './sensors';
import type {PlatformViews} from './views';

/** Everything the watch app asks of its platform. An entry point hands it in. */
export interface WatchDevice extends RecordingDevice {
  heartRate: Sensor<HeartRateSample>;
  /** Takes the back button over. Otherwise it leaves the app. */
  onBackButton(listener: () => void): Cancel;
  views: Pick<PlatformViews, 'Gradient'>;
}
