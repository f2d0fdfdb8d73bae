import type {Screens} from '../../navigation/routes';
import {policyScreens} from './policies/screens';
import {DetailsScreen} from './settings/DetailsScreen';
import {SettingsScreen} from './settings/SettingsScreen';

declare module '../../navigation/routes' {
  interface TabParams {
    Profile: undefined;
  }
  interface ScreenParams {
    PersonalDetails: undefined;
    Settings: undefined;
  }
}

export const profileScreens: Screens = {
  PersonalDetails: {component: DetailsScreen},
  Settings: {component: SettingsScreen, link: 'settings'},
  ...policyScreens,
};
