import type {
  Endpoint,
  RequestOf,
  ResponseOf,
} from '@stridekin/core/api/endpoint';
import {useQuery} from '@tanstack/react-query';
import {useSession} from '../contexts/SessionContext';
import {
  takeSnapshot,
  useQueryOptions,
  useSnapshotState,
  type ReadOptions,
  type ServerData,
} from './snapshots';

/** Answers from the device at once where it can, and then from the server. */
export function useServerQuery<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  options: ReadOptions = {},
): ServerData<ResponseOf<E>> {
  const session = useSession();
  const query = useQuery({
    ...useQueryOptions(options),
    queryKey: [endpoint.path, request],
    queryFn: ({client, queryKey}) =>
      takeSnapshot(session, endpoint, request, client.getQueryData(queryKey)),
  });
  return {data: query.data?.value, ...useSnapshotState(query.data, query)};
}
