import {useEffect} from 'react';
import {useRecordingDevice} from '../contexts/DeviceContext';
import {useIsOnScreen} from './useIsOnScreen';

/** Keeps the display on for as long as this screen is in front. */
export function useKeepAwake(): void {
  const {keepAwake} = useRecordingDevice();
  const isOnScreen = useIsOnScreen();
  useEffect(() => {
    if (isOnScreen) {
      keepAwake.activate();
      return () => keepAwake.deactivate();
    }
  }, [isOnScreen, keepAwake]);
}
