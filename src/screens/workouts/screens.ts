import type {ListedWorkout} from '@stridekin/core/api/workouts';
import type {LocalDate} from '@stridekin/core/calendar';
import type {Activity} from '@stridekin/core/workout/activity';
import type {Screens} from '../../navigation/routes';
import {AddWorkoutScreen} from './AddWorkoutScreen';
import {EditWorkoutScreen} from './EditWorkoutScreen';
import {HistoryScreen} from './HistoryScreen';
import {ProgressScreen} from './ProgressScreen';
import {TrimWorkoutScreen} from './TrimWorkoutScreen';
import {WorkoutScreen} from './WorkoutScreen';

declare module '../../navigation/routes' {
  interface ScreenParams {
    /** `listed` lets the screen name a workout that it may not read. */
    Workout: {id: string; justFinished?: boolean; listed?: ListedWorkout};
    EditWorkout: {id: string; startsAtNotes?: boolean};
    TrimWorkout: {id: string};
    /** The form's first values, such as those of a planned session. */
    AddWorkout:
      {type?: Activity; date?: LocalDate; minutes?: number} | undefined;
    History: undefined;
    Progress: undefined;
  }
}

export const workoutScreens: Screens = {
  Workout: {component: WorkoutScreen, link: 'workout/:id'},
  EditWorkout: {component: EditWorkoutScreen},
  TrimWorkout: {component: TrimWorkoutScreen},
  AddWorkout: {component: AddWorkoutScreen},
  History: {component: HistoryScreen, link: 'history'},
  Progress: {component: ProgressScreen, link: 'progress'},
};
