import type {Screens} from '../../navigation/routes';
import {ChangeGoalScreen, type GoalPart} from './ChangeGoalScreen';
import {OnboardingScreen} from './OnboardingScreen';

declare module '../../navigation/routes' {
  interface ScreenParams {
    Onboarding: undefined;
    ChangeGoal: {part: GoalPart} | undefined;
  }
}

export const firstRunScreens: Screens = {
  Onboarding: {component: OnboardingScreen},
};

export const goalScreens: Screens = {
  // A swipe meant to turn one page back would throw every answer away.
  ChangeGoal: {component: ChangeGoalScreen, options: {gestureEnabled: false}},
};
