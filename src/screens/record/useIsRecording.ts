import {useSyncExternalStore} from 'react';
import {useRecorder} from '../../contexts/RecordingContext';

/** Whether a workout is under way, without a render for each of its seconds. */
export function useIsRecording(): boolean {
  const {subscribe, get} = useRecorder().live;
  return useSyncExternalStore(subscribe, () => Boolean(get()));
}
