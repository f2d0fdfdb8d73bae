import Geolocation, {
  type GeolocationOptions,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import {SECOND_MS, type Clock} from '@stridekin/core/clock';
import type {Fix} from '@stridekin/core/track/types';
import {Platform} from 'react-native';
import {SharedLocation} from '../../tasks/SharedLocation';
import type {Sensor} from '../sensors';
import {FixTimes} from './FixTimes';

const EVERY_FRESH_FIX: GeolocationOptions = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  maximumAge: 0,
  interval: SECOND_MS,
  fastestInterval: SECOND_MS / 2,
};

/** iOS marks an unknown value with a negative accuracy, Android with zero. */
function toFix({coords}: GeolocationResponse, t: number): Fix {
  const hasAltitude =
    Platform.OS === 'ios'
      ? (coords.altitudeAccuracy ?? 0) > 0
      : coords.altitude !== 0;
  return {
    t,
    lat: coords.latitude,
    lon: coords.longitude,
    altM: hasAltitude ? coords.altitude : null,
    accuracyM: coords.accuracy > 0 ? coords.accuracy : null,
  };
}

export function createLocation(clock: Clock): Sensor<Fix> {
  const times = new FixTimes(clock);
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: true,
    // The library stays on Android's own provider where Play services are missing.
    locationProvider: 'playServices',
  });

  // One watch at most: the library reuses the id of a second one while it is live.
  return new SharedLocation({
    watch(onFix, onUnavailable) {
      function onPosition(position: GeolocationResponse) {
        const hasCoordinates = position.coords.accuracy >= 0;
        if (hasCoordinates) {
          onFix(toFix(position, times.onDeviceClock(position.timestamp)));
        }
      }
      const watchId = Geolocation.watchPosition(
        onPosition,
        onUnavailable,
        EVERY_FRESH_FIX,
      );
      return () => Geolocation.clearWatch(watchId);
    },
  });
}
