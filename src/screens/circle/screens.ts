import type {Screens} from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface TabParams {
    Circle: undefined;
  }
}

export const circleScreens: Screens = {};
