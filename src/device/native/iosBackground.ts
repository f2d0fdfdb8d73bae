import type {Cancel} from '@stridekin/core/clock';
import type {Fix} from '@stridekin/core/track/types';
import {AppState} from 'react-native';
import BackgroundActions from 'react-native-background-actions';
import type {BackgroundService} from '../background';
import type {Sensor} from '../sensors';

const ignore = () => {};

/** About half a minute after the screen locks. The wording is Android's alone. */
function askForExtraTime() {
  return BackgroundActions.start(() => new Promise(ignore), {
    taskName: 'Stridekin',
    taskTitle: '',
    taskDesc: '',
    taskIcon: {name: '', type: ''},
  });
}

/**
 * iOS keeps an app running only while it receives locations, so an indoor
 * workout holds the watch too and discards the fixes. Without the permission
 * the watch stays idle, and the extra time is all there is.
 */
export function createIosBackground(location: Sensor<Fix>): BackgroundService {
  let releaseLocation: Cancel | null = null;

  AppState.addEventListener('change', state => {
    if (state === 'active' && releaseLocation) {
      askForExtraTime();
    }
  });

  return {
    async run() {
      if (!releaseLocation) {
        releaseLocation = location.watch(ignore, ignore);
        await askForExtraTime();
      }
    },
    async stop() {
      releaseLocation?.();
      releaseLocation = null;
      await BackgroundActions.stop();
    },
  };
}
