import type {Endpoint, RequestOf} from '@stridekin/core/api/endpoint';
import {useCallback} from 'react';
import {useDevice} from '../contexts/DeviceContext';
import {useSession} from '../contexts/SessionContext';
import {refusalOf} from './ApiClient';
import {ApiError} from './ApiError';

/** Fetches a file from the server into a temporary file of that name. */
export function useDownload() {
  const {api} = useSession();
  const {files} = useDevice();
  return useCallback(
    async <E extends Endpoint & {produces: string}>(
      endpoint: E,
      request: RequestOf<E>,
      name: string,
    ) => {
      const source = api.locate(endpoint, request);
      const result = await files
        .download({...source, name, mimeType: endpoint.produces})
        .catch(() => Promise.reject(ApiError.unreachable()));
      if (!result.ok) {
        throw refusalOf(result.status);
      }
      return result.file;
    },
    [api, files],
  );
}
