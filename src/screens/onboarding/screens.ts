import type {Screens} from '../../navigation/routes';
import {OnboardingScreen} from './OnboardingScreen';

declare module '../../navigation/routes' {
  interface ScreenParams {
    Onboarding: undefined;
  }
}

export const firstRunScreens: Screens = {
  Onboarding: {component: OnboardingScreen},
};

export const goalScreens: Screens = {};
