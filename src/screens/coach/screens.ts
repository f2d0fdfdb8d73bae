import type {Screens} from '../../navigation/routes';
import {WarningSignsScreen} from './WarningSignsScreen';
import {WeeklyReviewScreen} from './WeeklyReviewScreen';
import {YogaRoutineScreen} from './yoga/YogaRoutineScreen';

declare module '../../navigation/routes' {
  interface ScreenParams {
    WarningSigns: undefined;
    WeeklyReview: undefined;
    YogaRoutine: {id: string};
  }
}

export const coachScreens: Screens = {
  WarningSigns: {component: WarningSignsScreen},
  WeeklyReview: {component: WeeklyReviewScreen},
  YogaRoutine: {component: YogaRoutineScreen},
};
