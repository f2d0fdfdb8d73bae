import type {Screens} from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface TabParams {
    Stories: undefined;
  }
}

export const storyScreens: Screens = {};
