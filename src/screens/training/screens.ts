import type {LocalDate} from '@stridekin/core/calendar';
import type {Screens} from '../../navigation/routes';
import {GoalScreen} from './goal/GoalScreen';
import {PacesScreen} from './goal/PacesScreen';
import {RaceResultScreen} from './goal/RaceResultScreen';
import {PlanCalendarScreen} from './plan/PlanCalendarScreen';
import {PlanDayScreen} from './plan/PlanDayScreen';
import {CheckInScreen} from './readiness/CheckInScreen';
import type {TrainingSection} from './TrainingTab';

declare module '../../navigation/routes' {
  interface TabParams {
    Training: {section: TrainingSection} | undefined;
  }
  interface ScreenParams {
    CheckIn: undefined;
    PlanDay: {date: LocalDate};
    PlanCalendar: undefined;
    Goal: undefined;
    Paces: undefined;
    RaceResult: {ofGoal: true} | undefined;
  }
}

export const trainingScreens: Screens = {
  CheckIn: {component: CheckInScreen, link: 'check-in'},
  PlanDay: {component: PlanDayScreen},
  PlanCalendar: {component: PlanCalendarScreen},
  Goal: {component: GoalScreen},
  Paces: {component: PacesScreen},
  RaceResult: {component: RaceResultScreen},
};
