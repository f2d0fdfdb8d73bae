import {SECOND_MS} from '@stridekin/core/clock';
import {isUsableFix, signalQuality} from '@stridekin/core/track/signal';
import type {Fix} from '@stridekin/core/track/types';
import {useEffect, useState} from 'react';
import {useSession} from '../../../contexts/SessionContext';
import type {MapMarker} from '../../../device/views';
import {useIsInBackground} from '../../../hooks/useIsInBackground';
import {useIsOnScreen} from '../../../hooks/useIsOnScreen';
import {useNow} from '../../../hooks/useTime';
import {onDeviceClock} from '../../../tasks/recording/onDeviceClock';
import {SignalMap} from '../SignalMap';

function markerAt(fix: Fix): MapMarker {
  const kind = isUsableFix(fix) ? 'position' : 'stalePosition';
  return {kind, lat: fix.lat, lon: fix.lon};
}

/** Warms the receiver up before Start, but only while the athlete is looking. */
export function StartingPlace() {
  const {location, device} = useSession();
  const isOnScreen = useIsOnScreen();
  const isInBackground = useIsInBackground();
  const [fix, setFix] = useState<Fix | null>(null);
  const now = useNow(5 * SECOND_MS);

  useEffect(() => {
    if (isOnScreen && !isInBackground) {
      return location.watch(onDeviceClock(device.clock, setFix));
    }
    setFix(null);
  }, [device, isInBackground, isOnScreen, location]);

  return (
    <SignalMap
      label="Map of where you are"
      lines={[]}
      markers={fix ? [markerAt(fix)] : []}
      signal={signalQuality(fix, now)}
    />
  );
}
