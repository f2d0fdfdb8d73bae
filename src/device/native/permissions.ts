import {Platform} from 'react-native';
import * as system from 'react-native-permissions';
import type {
  PermissionName,
  Permissions,
  PermissionState,
} from '../permissions';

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

const QUESTIONS: Record<PermissionName, Question> = {
  location,
  backgroundLocation,
  notifications,
  // A phone has no heart-rate sensor.
  heartRate: async () => 'denied',
};

export const permissions: Permissions = {
  check: name => QUESTIONS[name]('check'),
  request: name => QUESTIONS[name]('request'),
  openSettings: () => system.openSettings(),
};
