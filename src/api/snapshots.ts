import type {
  Endpoint,
  ErrorBody,
  RequestOf,
  ResponseOf,
} from '@stridekin/core/api/endpoint';
import {useMemo} from 'react';
import {useSession} from '../contexts/SessionContext';
import {useIsOnScreen} from '../hooks/useIsOnScreen';
import {useObservable} from '../hooks/useObservable';
import type {Write} from '../tasks/outbox/writes';
import type {Session} from '../tasks/Session';
import type {Tagged} from './ApiClient';
import {ApiError} from './ApiError';

/** Something that is being read. `data` stays while a later read fails. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: ApiError | null;
  refresh(): Promise<unknown>;
}

export interface ServerData<Data> extends Loadable<Data> {
  /** The outbox's writes that `data` may not reflect yet, oldest first. */
  writes: Write[];
}

export interface ReadOptions {
  enabled?: boolean;
  /** False keeps the answer out of the device's storage. */
  persist?: boolean;
  /** Reads again at this interval while on screen. */
  pollMs?: number;
}

/** The server's answer at one moment. */
export interface Snapshot<Value> extends Tagged<Value> {
  /**
   * The last delivery before the request. Unlike the request's own time, it
   * leaves an unchanged answer equal to the one before, so nothing is redrawn.
   */
  reflectsUpTo: number;
  /** "Gone" and "not for you" are answers too, and replace what was cached. */
  refusal?: ErrorBody & {status: number};
}

export async function takeSnapshot<E extends Endpoint>(
  {api, outbox}: Session,
  endpoint: E,
  request: RequestOf<E>,
  earlier?: Snapshot<ResponseOf<E>>,
): Promise<Snapshot<ResponseOf<E>>> {
  const deliveries = outbox.writes.get().map(write => write.deliveredAt ?? 0);
  const reflectsUpTo = Math.max(0, ...deliveries);
  try {
    return {reflectsUpTo, ...(await api.read(endpoint, request, earlier))};
  } catch (error) {
    if (error instanceof ApiError && [403, 404].includes(error.status)) {
      const {status, code, message} = error;
      return {reflectsUpTo, refusal: {status, code, message}};
    }
    throw error;
  }
}

/** A covered screen stops reading, and reads again when it comes back. */
export function useQueryOptions({enabled, persist, pollMs}: ReadOptions) {
  const subscribed = useIsOnScreen();
  return {enabled, subscribed, meta: {persist}, refetchInterval: pollMs};
}

export function useSnapshotState(
  snapshot: Snapshot<unknown> | undefined,
  query: {error: Error | null; refetch(): Promise<unknown>},
): Omit<ServerData<unknown>, 'data'> {
  const allWrites = useObservable(useSession().outbox.writes);
  const {reflectsUpTo = 0, refusal} = snapshot ?? {};
  const writes = useMemo(
    () =>
      allWrites.filter(
        ({deliveredAt = Infinity}) => deliveredAt > reflectsUpTo,
      ),
    [allWrites, reflectsUpTo],
  );
  const error = useMemo(() => {
    if (refusal) {
      return new ApiError(refusal.status, refusal.code, refusal.message);
    }
    return query.error instanceof ApiError ? query.error : null;
  }, [query.error, refusal]);
  return {
    error,
    writes: writes.length > 0 ? writes : NO_WRITES,
    refresh: query.refetch,
  };
}

// One value for "none", so that what is derived from it need not be redone.
const NO_WRITES: Write[] = [];
