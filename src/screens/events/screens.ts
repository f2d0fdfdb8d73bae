import type {Screens} from '../../navigation/routes';

export const eventScreens: Screens = {};
