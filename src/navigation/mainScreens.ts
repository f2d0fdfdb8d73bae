import {circleScreens} from '../screens/circle/screens';
import {coachScreens} from '../screens/coach/screens';
import {connectionScreens} from '../screens/connections/screens';
import {eventScreens} from '../screens/events/screens';
import {goalScreens} from '../screens/onboarding/screens';
import {profileScreens} from '../screens/profile/screens';
import {recordScreens} from '../screens/record/screens';
import {storyScreens} from '../screens/stories/screens';
import {studioScreens} from '../screens/studio/screens';
import {subscriptionScreens} from '../screens/subscription/screens';
import {syncScreens} from '../screens/sync/screens';
import {trainingScreens} from '../screens/training/screens';
import {workoutScreens} from '../screens/workouts/screens';
import type {Screens} from './routes';
import {TabsScreen} from './TabsScreen';

export const MAIN_SCREENS: Screens = {
  Tabs: {component: TabsScreen},
  ...goalScreens,
  ...trainingScreens,
  ...coachScreens,
  ...recordScreens,
  ...workoutScreens,
  ...circleScreens,
  ...connectionScreens,
  ...storyScreens,
  ...studioScreens,
  ...eventScreens,
  ...subscriptionScreens,
  ...profileScreens,
  ...syncScreens,
};
