import type {Screens} from '../../navigation/routes';
import {ConnectionsScreen} from './ConnectionsScreen';
import {ZipFilesScreen} from './ZipFilesScreen';

declare module '../../navigation/routes' {
  interface ScreenParams {
    Connections: undefined;
    ZipFiles: {zipId: string; fileName: string};
  }
}

export const connectionScreens: Screens = {
  Connections: {component: ConnectionsScreen, link: 'connections'},
  ZipFiles: {component: ZipFilesScreen},
};
