import type {ComponentType} from 'react';
import type {IconName} from '../components/Icon';
import {CircleTab} from '../screens/circle/CircleTab';
import {HomeTab} from '../screens/home/HomeTab';
import {ProfileTab} from '../screens/profile/ProfileTab';
import {RecordTab} from '../screens/record/RecordTab';
import {StoriesTab} from '../screens/stories/StoriesTab';
import {TrainingTab} from '../screens/training/TrainingTab';
import type {TabRoutes} from './routes';

interface Tab {
  name: keyof TabRoutes;
  icon: IconName;
  component: ComponentType;
}

export const TABS: Tab[] = [
  {name: 'Home', icon: 'home', component: HomeTab},
  {name: 'Training', icon: 'dumbbell', component: TrainingTab},
  {name: 'Record', icon: 'running', component: RecordTab},
  {name: 'Stories', icon: 'images', component: StoriesTab},
  {name: 'Circle', icon: 'users', component: CircleTab},
  {name: 'Profile', icon: 'user', component: ProfileTab},
];
