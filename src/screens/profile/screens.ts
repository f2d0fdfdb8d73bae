import type {Screens} from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface TabParams {
    Profile: undefined;
  }
}

export const profileScreens: Screens = {};
