import type {Endpoint, RequestOf} from '@stridekin/core/api/endpoint';
import {
  countPeople,
  listPeople,
  searchPeople,
  type PeopleList,
} from '@stridekin/core/api/people';
import {useSession} from '../contexts/SessionContext';
import {usePagedQuery} from './usePagedQuery';
import {useServerQuery} from './useServerQuery';

export function useFollowRequestCount(): number {
  return useServerQuery(countPeople, {}).data?.requests ?? 0;
}

export function usePeople(list: PeopleList) {
  return usePagedQuery(listPeople, {params: {list}, query: {}});
}

export function usePeopleSearch(name: string) {
  return usePagedQuery(searchPeople, {query: {name}}, {persist: false});
}

/** A follow, block or report reaches into the feed, circle and events alike. */
export function usePeopleChange() {
  const session = useSession();
  return async <E extends Endpoint>(endpoint: E, request: RequestOf<E>) => {
    await session.api.call(endpoint, request);
    await session.refresh();
  };
}
