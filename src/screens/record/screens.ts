import type {Screens} from '../../navigation/routes';
import {RecordingScreen} from './RecordingScreen';
import type {RecordPane} from './RecordTab';

declare module '../../navigation/routes' {
  interface TabParams {
    Record: {pane: RecordPane} | undefined;
  }
  interface ScreenParams {
    Recording: undefined;
  }
}

export const recordScreens: Screens = {
  Recording: {component: RecordingScreen, link: 'recording'},
};
