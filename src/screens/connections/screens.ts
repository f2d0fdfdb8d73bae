import type {Screens} from '../../navigation/routes';

export const connectionScreens: Screens = {};
