import type {Screens} from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface TabParams {
    Training: undefined;
  }
}

export const trainingScreens: Screens = {};
