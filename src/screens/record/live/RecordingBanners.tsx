import {usesGps} from '@stridekin/core/workout/activity';
import {Banner} from '../../../components/Banner';
import {useSession} from '../../../contexts/SessionContext';
import {useObservable} from '../../../hooks/useObservable';
import {usePermission} from '../../../hooks/usePermission';
import {isFirstFixOverdue} from '../../../tasks/recording/cues';
import type {LiveRecording} from '../../../tasks/recording/types';
import {LocationBanner} from '../LocationBanner';

export function RecordingBanners({recording}: {recording: LiveRecording}) {
  const isBackgroundRefused = useObservable(useSession().background.isRefused);
  const location = usePermission('location');
  return (
    <>
      {recording.wasInterrupted && (
        <Banner
          tone="good"
          title="Your workout is safe"
          message="It paused when the app closed. Resume or finish it."
        />
      )}
      {recording.isDiskFull && (
        <Banner
          tone="problem"
          title="Your phone’s storage is full"
          message="Still recording. Free up some space, and do not close Stridekin until you have finished."
        />
      )}
      {isBackgroundRefused && (
        <Banner
          tone="warning"
          title="Keep this screen open"
          message="Your phone is not letting Stridekin record in the background."
        />
      )}
      {location.state === 'granted' && isFirstFixOverdue(recording) && (
        <Banner
          tone="warning"
          icon="satellite-dish"
          title="No GPS signal yet"
          message="Check that your phone’s location is switched on, and find some open sky."
        />
      )}
      {usesGps(recording.activity) && <LocationBanner {...location} />}
    </>
  );
}
