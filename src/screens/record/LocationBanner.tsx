import {Banner} from '../../components/Banner';
import type {usePermission} from '../../hooks/usePermission';
import {LOCATION_PROBLEMS} from './useLocationAccess';

/** Shows only while location is refused or too coarse. */
export function LocationBanner({
  state,
  openSettings,
}: ReturnType<typeof usePermission>) {
  if (state !== 'denied' && state !== 'approximate') {
    return null;
  }
  return (
    <Banner
      {...LOCATION_PROBLEMS[state]}
      tone="warning"
      icon="map-marker-alt"
      action={{label: 'Open Settings', onPress: openSettings}}
    />
  );
}
