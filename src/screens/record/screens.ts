import type {Screens} from '../../navigation/routes';
import {RecordingScreen} from './RecordingScreen';

declare module '../../navigation/routes' {
  interface TabParams {
    Record: undefined;
  }
  interface ScreenParams {
    Recording: undefined;
  }
}

export const recordScreens: Screens = {
  Recording: {component: RecordingScreen, link: 'recording'},
};
