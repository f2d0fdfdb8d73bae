import type {Screens} from '../../navigation/routes';

export const studioScreens: Screens = {};
