import type {Screens} from '../../navigation/routes';
import type {Design} from './design';
import {MergeGuideScreen} from './MergeGuideScreen';
import {ShareStudioScreen} from './ShareStudioScreen';

declare module '../../navigation/routes' {
  interface ScreenParams {
    ShareStudio: {workoutId?: string} | undefined;
    MergeGuide: {workoutId: string; design: Design} | undefined;
  }
}

export const studioScreens: Screens = {
  ShareStudio: {component: ShareStudioScreen, link: 'studio'},
  MergeGuide: {component: MergeGuideScreen},
};
