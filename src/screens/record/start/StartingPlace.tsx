import {SECOND_MS} from '@stridekin/core/clock';
import {isUsableFix, signalQuality} from '@stridekin/core/track/signal';
import type {Fix} from '@stridekin/core/track/types';
import {useEffect, useState, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {useSession} from '../../../contexts/SessionContext';
import type {MapMarker} from '../../../device/views';
import {useIsOnScreen} from '../../../hooks/useIsOnScreen';
import {useNow} from '../../../hooks/useTime';
import {SignalMap} from '../SignalMap';

function onAppStateChange(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isInForeground = () => AppState.currentState === 'active';

function markerAt(fix: Fix): MapMarker {
  const kind = isUsableFix(fix) ? 'position' : 'stalePosition';
  return {kind, lat: fix.lat, lon: fix.lon};
}

/** Warms the receiver up before Start, but only while the athlete is looking. */
export function StartingPlace() {
  const {location} = useSession();
  const isOnScreen = useIsOnScreen();
  const isAppInFront = useSyncExternalStore(onAppStateChange, isInForeground);
  const [fix, setFix] = useState<Fix | null>(null);
  const now = useNow(5 * SECOND_MS);

  useEffect(() => {
    if (isOnScreen && isAppInFront) {
      return location.watch(setFix);
    }
    setFix(null);
  }, [isAppInFront, isOnScreen, location]);

  return (
    <SignalMap
      label="Map of where you are"
      lines={[]}
      markers={fix ? [markerAt(fix)] : []}
      signal={signalQuality(fix, now)}
    />
  );
}
