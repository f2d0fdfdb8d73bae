import {useEffect, useSyncExternalStore, type PropsWithChildren} from 'react';
import {useIsInBackground} from '../hooks/useIsInBackground';
import {createAnnouncer} from '../tasks/recording/Announcer';
import {createRecorder} from '../tasks/recording/Recorder';
import {useAthlete} from './AthleteContext';
import {useDevice} from './DeviceContext';
import {useSession} from './SessionContext';

/** Brings an interrupted recording back, and hands the cues their settings. */
export function RecordingProvider({children}: PropsWithChildren) {
  const announcer = useSession().task(createAnnouncer);
  const {speech, vibration} = useDevice();
  const {units, voiceCues, vibrationCues} = useAthlete();
  useEffect(() => {
    announcer.configure({
      units,
      speech: voiceCues ? speech : undefined,
      vibration: vibrationCues ? vibration : undefined,
    });
  }, [announcer, speech, units, vibration, vibrationCues, voiceCues]);
  return children;
}

export const useRecorder = () => useSession().task(createRecorder);

const ignoreChanges = () => () => {};

/** The workout under way, renewed every second while anyone can see it. */
export function useLiveRecording() {
  const {subscribe, get} = useRecorder().live;
  return useSyncExternalStore(
    useIsInBackground() ? ignoreChanges : subscribe,
    get,
  );
}
