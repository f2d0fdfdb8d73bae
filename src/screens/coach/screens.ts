import type {Screens} from '../../navigation/routes';

export const coachScreens: Screens = {};
