import type {Endpoint, RequestOf} from '@stridekin/core/api/endpoint';
import * as events from '@stridekin/core/api/events';
import {useSession} from '../contexts/SessionContext';
import {usePagedQuery} from './usePagedQuery';
import {useServerQuery} from './useServerQuery';

export const useEvents = (scope: events.EventScope) =>
  usePagedQuery(events.listEvents, {query: {scope}});

export const useEvent = (id: string) =>
  useServerQuery(events.getEvent, {params: {id}});

export const useStandings = (id: string) =>
  usePagedQuery(events.listStandings, {params: {id}, query: {}});

/** These concern other people, so they wait for the server's answer. */
export function useEventActions(id: string) {
  const session = useSession();
  const params = {id};

  async function send<E extends Endpoint>(endpoint: E, request: RequestOf<E>) {
    await session.api.call(endpoint, request);
    await session.refresh(events.getEvent, events.listStandings);
  }

  return {
    create: (terms: events.EventTerms) =>
      send(events.createEvent, {body: {...terms, id}}),
    change: (body: events.EventTerms) =>
      send(events.changeEvent, {params, body}),
    end: () => send(events.endEvent, {params}),
    join: () => send(events.joinEvent, {params}),
    leave: () => session.api.call(events.leaveEvent, {params}),
    remove: (userId: string) =>
      send(events.removeParticipant, {params: {id, userId}}),
  };
}

export function useJoinByCode() {
  const {api} = useSession();
  return (code: string) => api.call(events.joinEventByCode, {body: {code}});
}
