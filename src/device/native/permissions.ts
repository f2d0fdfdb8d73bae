import {Platform} from 'react-native';
import * as system from 'react-native-permissions';
import type {
  PermissionName,
  Permissions,
  PermissionState,
} from '../permissions';
import type {KeyValueStorage} from '../storage';
import {rememberRefusals} from './rememberRefusals';

type Action = 'check' | 'request';
type Question = (action: Action) => Promise<PermissionState>;

const {ANDROID, IOS} = system.PERMISSIONS;

/** A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
const PRECISE_LOCATION = {purposeKey: 'MeasureRoute'};

function stateOf(
  status: system.PermissionStatus,
  action: Action,
): PermissionState {
  if (status === 'granted' || status === 'limited') {
    return 'granted';
  }
  // The library says "denied" for what may still be asked, "blocked" otherwise.
  return status === 'denied' && action === 'check' ? 'askable' : 'denied';
}

const iosLocation: Question = async action => {
  const state = stateOf(await system[action](IOS.LOCATION_WHEN_IN_USE), action);
  if (state !== 'granted') {
    return state;
  }
  const accuracy = await (action === 'check'
    ? system.checkLocationAccuracy()
    : system.requestLocationAccuracy(PRECISE_LOCATION).catch(() => 'reduced'));
  return accuracy === 'full' ? 'granted' : 'approximate';
};

/** Android 12 and later ignore a request for the fine location alone. */
const androidLocation: Question = async action => {
  const fine = ANDROID.ACCESS_FINE_LOCATION;
  const coarse = ANDROID.ACCESS_COARSE_LOCATION;
  const ask =
    action === 'check' ? system.checkMultiple : system.requestMultiple;
  const statuses = await ask([fine, coarse]);
  return statuses[fine] !== 'granted' && statuses[coarse] === 'granted'
    ? 'approximate'
    : stateOf(statuses[fine], action);
};

const location: Question = action =>
  Platform.OS === 'ios' ? iosLocation(action) : androidLocation(action);

const backgroundLocation: Question = async action => {
  const status = await system[action](
    Platform.OS === 'ios'
      ? IOS.LOCATION_ALWAYS
      : ANDROID.ACCESS_BACKGROUND_LOCATION,
  );
  // Before Android 10, the one location permission covers the background too.
  return status === 'unavailable' ? location(action) : stateOf(status, action);
};

const notifications: Question = async action => {
  const {status} = await (action === 'check'
    ? system.checkNotifications()
    : system.requestNotifications(['alert', 'sound']));
  return stateOf(status, action);
};

/** The library has no name for this one, but passes on any of Android's. */
const READ_HEART_RATE =
  'android.permission.health.READ_HEART_RATE' as system.Permission;
const LAST_API_WITH_BODY_SENSORS = 35;

const heartRate: Question = async action => {
  const permission =
    Number(Platform.Version) > LAST_API_WITH_BODY_SENSORS
      ? READ_HEART_RATE
      : ANDROID.BODY_SENSORS;
  return stateOf(await system[action](permission), action);
};

const noSuchSensor: Question = async () => 'denied';

export function createPermissions(
  storage: KeyValueStorage,
  hardware: 'phone' | 'watch' = 'phone',
): Permissions {
  const questions: Record<PermissionName, Question> = {
    location,
    backgroundLocation,
    notifications,
    heartRate: hardware === 'watch' ? heartRate : noSuchSensor,
  };
  const permissions: Permissions = {
    check: name => questions[name]('check'),
    request: name => questions[name]('request'),
    openSettings: () => system.openSettings(),
  };
  return Platform.OS === 'android'
    ? rememberRefusals(permissions, storage)
    : permissions;
}
