import type {EventSummary} from '@stridekin/core/api/events';
import type {Screens} from '../../navigation/routes';
import {EventFormScreen} from './EventFormScreen';
import {EventMembersScreen} from './EventMembersScreen';
import {EventScreen} from './EventScreen';
import {EventsScreen} from './EventsScreen';
import {JoinEventScreen} from './JoinEventScreen';

declare module '../../navigation/routes' {
  interface ScreenParams {
    Events: undefined;
    Event: {id: string};
    /** Without an event, it makes a new one. */
    EventForm: {event?: EventSummary};
    EventMembers: {id: string};
    JoinEvent: undefined;
  }
}

export const eventScreens: Screens = {
  Events: {component: EventsScreen, link: 'events'},
  Event: {component: EventScreen, link: 'event/:id'},
  EventForm: {component: EventFormScreen},
  EventMembers: {component: EventMembersScreen},
  JoinEvent: {component: JoinEventScreen},
};
