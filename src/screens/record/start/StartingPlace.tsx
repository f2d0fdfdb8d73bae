import {isUsableFix} from '@stridekin/core/track/signal';
import type {Fix} from '@stridekin/core/track/types';
import type {MapMarker} from '../../../device/views';
import {useWarmLocation} from '../../../hooks/useWarmLocation';
import {SignalMap} from '../SignalMap';

function markerAt(fix: Fix): MapMarker {
  const kind = isUsableFix(fix) ? 'position' : 'stalePosition';
  return {kind, lat: fix.lat, lon: fix.lon};
}

export function StartingPlace() {
  const {fix, signal} = useWarmLocation();
  return (
    <SignalMap
      label="Map of where you are"
      lines={[]}
      markers={fix ? [markerAt(fix)] : []}
      signal={signal}
    />
  );
}
