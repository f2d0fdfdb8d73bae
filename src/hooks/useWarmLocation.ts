import {SECOND_MS} from '@stridekin/core/clock';
import {signalQuality} from '@stridekin/core/track/signal';
import type {Fix} from '@stridekin/core/track/types';
import {useEffect, useState} from 'react';
import {useSession} from '../contexts/SessionContext';
import {useIsInBackground} from './useIsInBackground';
import {useIsOnScreen} from './useIsOnScreen';
import {useNow} from './useTime';

/** Warms the receiver up before Start, but only while the athlete is looking. */
export function useWarmLocation() {
  const {location} = useSession();
  const isOnScreen = useIsOnScreen();
  const isInBackground = useIsInBackground();
  const [fix, setFix] = useState<Fix | null>(null);
  const now = useNow(5 * SECOND_MS);

  useEffect(() => {
    if (isOnScreen && !isInBackground) {
      return location.watch(setFix);
    }
    setFix(null);
  }, [isInBackground, isOnScreen, location]);

  return {fix, signal: signalQuality(fix, now)};
}
