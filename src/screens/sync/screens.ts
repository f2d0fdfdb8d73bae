import type {Screens} from '../../navigation/routes';
import {SyncScreen} from './SyncScreen';

declare module '../../navigation/routes' {
  interface ScreenParams {
    Sync: undefined;
  }
}

export const syncScreens: Screens = {Sync: {component: SyncScreen}};
