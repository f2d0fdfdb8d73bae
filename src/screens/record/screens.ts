import type {Screens} from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface TabParams {
    Record: undefined;
  }
}

export const recordScreens: Screens = {};
