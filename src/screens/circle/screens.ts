import type {Screens} from '../../navigation/routes';
import {AlertScreen} from './alerts/AlertScreen';
import {BackByScreen} from './backBy/BackByScreen';
import {ConversationScreen} from './inbox/ConversationScreen';
import {InboxScreen} from './inbox/InboxScreen';
import {LiveViewScreen} from './live/LiveViewScreen';
import {SosScreen} from './sos/SosScreen';

export type CirclePane = 'members' | 'pending' | 'watching';

declare module '../../navigation/routes' {
  interface TabParams {
    Circle: {pane?: CirclePane} | undefined;
  }
  interface ScreenParams {
    Sos: {id: string};
    Alert: {id: string};
    LiveView: {athleteId: string};
    BackBy: undefined;
    Inbox: undefined;
    Conversation: {contactId: string};
  }
}

export const circleScreens: Screens = {
  Sos: {component: SosScreen, link: 'sos/:id'},
  Alert: {component: AlertScreen, link: 'alert/:id'},
  LiveView: {component: LiveViewScreen},
  BackBy: {component: BackByScreen, link: 'back-by'},
  Inbox: {component: InboxScreen, link: 'inbox'},
  Conversation: {component: ConversationScreen, link: 'messages/:contactId'},
};
