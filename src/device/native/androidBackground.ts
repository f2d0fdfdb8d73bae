import {SECOND_MS, type Clock} from '@stridekin/core/clock';
import {AppState} from 'react-native';
import BackgroundActions from 'react-native-background-actions';
import type {BackgroundNotice, BackgroundService} from '../background';
import {createQueue} from './createQueue';
import {STATUS_BAR_ICON} from './statusBarIcon';

const START_TIMEOUT_MS = 10 * SECOND_MS;

type ServiceType = 'health' | 'location';

/**
 * Resolves once the service is in the foreground, which its task's start
 * proves. Android ends an app that stops the service before that.
 */
function startService(
  notice: BackgroundNotice,
  types: ServiceType[],
  clock: Clock,
) {
  return new Promise<void>((resolve, reject) => {
    const cancelTimeout = clock.after(START_TIMEOUT_MS, () =>
      reject(new Error('Android did not start the foreground service.')),
    );
    function runUntilStopped() {
      cancelTimeout();
      resolve();
      return new Promise<void>(() => {});
    }
    BackgroundActions.start(runUntilStopped, {
      taskName: 'Stridekin',
      taskTitle: notice.title,
      taskDesc: notice.text,
      taskIcon: {name: STATUS_BAR_ICON.name, type: 'drawable'},
      color: STATUS_BAR_ICON.color,
      foregroundServiceType: types,
    }).catch(reject);
  });
}

/**
 * A foreground service. Gaining a type takes a restart, which Android allows
 * only while the app is on screen, so it waits for that; none is ever shed.
 */
export function createAndroidBackground(clock: Clock): BackgroundService {
  let wanted: BackgroundNotice | null = null;
  let runningTypes: ServiceType[] = [];
  const inTurn = createQueue();

  async function stopService() {
    runningTypes = [];
    await BackgroundActions.stop();
  }

  async function applyWanted() {
    const notice = wanted;
    if (!notice) {
      return stopService();
    }
    const types: ServiceType[] = notice.usesLocation
      ? ['health', 'location']
      : ['health'];
    const lacksType = types.some(type => !runningTypes.includes(type));
    if (lacksType && AppState.currentState === 'active') {
      await stopService();
      await startService(notice, types, clock);
      runningTypes = types;
    } else if (runningTypes.length > 0) {
      await BackgroundActions.updateNotification({
        taskTitle: notice.title,
        taskDesc: notice.text,
      });
    }
  }

  function want(notice: BackgroundNotice | null) {
    wanted = notice;
    return inTurn(applyWanted);
  }

  AppState.addEventListener('change', state => {
    if (state === 'active' && wanted) {
      want(wanted);
    }
  });

  return {run: want, stop: () => want(null)};
}
