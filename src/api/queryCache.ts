import {DAY_MS, HOUR_MS} from '@stridekin/core/clock';
import {
  experimental_createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import {QueryClient, type InfiniteData} from '@tanstack/react-query';
import type {Shelf} from '../tasks/storage/Shelf';

const STORED_FOR_MS = 90 * DAY_MS;
// Android cannot read back a value over 2 MB.
const STORED_PAGES = 5;

function withFewPages(query: PersistedQuery): PersistedQuery {
  const {pages, pageParams} = query.state.data as Partial<
    InfiniteData<unknown>
  >;
  if (!pages || !pageParams) {
    return query;
  }
  const data = {
    pages: pages.slice(0, STORED_PAGES),
    pageParams: pageParams.slice(0, STORED_PAGES),
  };
  return {...query, state: {...query.state, data}};
}

/** What the server last said, with one storage key a query. */
export function createQueryCache(shelf: Shelf) {
  const persister = experimental_createQueryPersister<PersistedQuery>({
    storage: {
      getItem: key => shelf.read(key),
      // The server still has it, so a full disk costs nothing here.
      setItem: (key, query) => Promise.allSettled([shelf.write(key, query)]),
      removeItem: key => shelf.remove(key),
      async entries() {
        const queries = await shelf.readAll<PersistedQuery>();
        return queries.map(query => [`query-${query.queryHash}`, query]);
      },
    },
    prefix: 'query',
    maxAge: STORED_FOR_MS,
    serialize: withFewPages,
    deserialize: query => query,
    refetchOnRestore: 'always',
    filters: {predicate: query => query.meta?.persist !== false},
  });
  const queries = new QueryClient({
    defaultOptions: {
      queries: {
        persister: persister.persisterFn,
        networkMode: 'always',
        retry: false,
        gcTime: HOUR_MS,
      },
    },
  });
  return {queries, removeExpired: persister.persisterGc};
}
