import type {Screens} from '../../navigation/routes';
import {ConnectionsScreen} from './ConnectionsScreen';
import {PairWatchScreen} from './PairWatchScreen';
import {ZipFilesScreen} from './ZipFilesScreen';

declare module '../../navigation/routes' {
  interface ScreenParams {
    Connections: undefined;
    PairWatch: undefined;
    ZipFiles: {zipId: string; fileName: string};
  }
}

export const connectionScreens: Screens = {
  Connections: {component: ConnectionsScreen, link: 'connections'},
  PairWatch: {component: PairWatchScreen},
  ZipFiles: {component: ZipFilesScreen},
};
