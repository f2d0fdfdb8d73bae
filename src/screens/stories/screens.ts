import type {LocalFile} from '../../device/files';
import type {Screens} from '../../navigation/routes';
import {PhotoScreen} from './feed/PhotoScreen';
import {BlockedScreen} from './people/BlockedScreen';
import {PeopleScreen} from './people/PeopleScreen';
import {NewStoryScreen} from './post/NewStoryScreen';

declare module '../../navigation/routes' {
  interface TabParams {
    Stories: undefined;
  }
  interface ScreenParams {
    NewStory: {workoutId?: string; photo?: LocalFile} | undefined;
    StoryPhoto: {mediaKey: string; authorName: string; photo?: LocalFile};
    People: undefined;
    Blocked: undefined;
  }
}

export const storyScreens: Screens = {
  NewStory: {component: NewStoryScreen},
  StoryPhoto: {component: PhotoScreen},
  People: {component: PeopleScreen, link: 'people'},
  Blocked: {component: BlockedScreen},
};
