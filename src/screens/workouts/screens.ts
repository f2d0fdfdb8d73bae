import type {Screens} from '../../navigation/routes';

export const workoutScreens: Screens = {};
