import type {Screens} from '../../navigation/routes';

export const subscriptionScreens: Screens = {};
