import type {
  Endpoint,
  RequestOf,
  ResponseOf,
} from '@stridekin/core/api/endpoint';
import type {Page} from '@stridekin/core/api/paging';
import {useInfiniteQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useSession} from '../contexts/SessionContext';
import {
  takeSnapshot,
  useQueryOptions,
  useSnapshotState,
  type Loadable,
  type ReadOptions,
  type ServerData,
  type Snapshot,
} from './snapshots';

export interface Paged<Item> extends Loadable<Item[]> {
  hasMore: boolean;
  loadMore(): void;
}

type ItemOf<E extends Endpoint> =
  ResponseOf<E> extends Page<infer Item> ? Item : never;

/** A list that the server gives as `{items, nextCursor}`. */
export function usePagedQuery<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E> & {query: object},
  options: ReadOptions = {},
): Paged<ItemOf<E>> & ServerData<ItemOf<E>[]> {
  const session = useSession();
  const query = useInfiniteQuery({
    ...useQueryOptions(options),
    queryKey: [endpoint.path, request, 'pages'],
    queryFn({pageParam: cursor}) {
      const pageRequest = {...request, query: {...request.query, cursor}};
      const snapshot = takeSnapshot(session, endpoint, pageRequest);
      return snapshot as Promise<Snapshot<Page<ItemOf<E>>>>;
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: last => last.value?.nextCursor,
  });
  const pages = query.data?.pages;
  const data = useMemo(
    () => pages?.[0]?.value && pages.flatMap(page => page.value?.items ?? []),
    [pages],
  );
  return {
    ...useSnapshotState(pages?.[0], query),
    data,
    hasMore: query.hasNextPage,
    async loadMore() {
      // A refresh under way finishes first; it would otherwise swallow this.
      if (query.isFetching && !query.isFetchingNextPage) {
        await query.refetch({cancelRefetch: false});
      }
      await query.fetchNextPage({cancelRefetch: false});
    },
  };
}
