import {
  fillPath,
  type Endpoint,
  type ErrorBody,
  type RequestOf,
  type RequestParts,
  type ResponseOf,
} from '@stridekin/core/api/endpoint';
import {MINUTE_MS, SECOND_MS} from '@stridekin/core/clock';
import axios, {type AxiosInstance, type AxiosResponse} from 'axios';
import type {RecordingDevice} from '../device/Device';
import type {Observable} from '../tasks/Observable';
import {ApiError} from './ApiError';

const READ_TIMEOUT_MS = 20 * SECOND_MS;
const WRITE_TIMEOUT_MS = MINUTE_MS;
const UPLOAD_TIMEOUT_MS = 30 * MINUTE_MS;

export interface CallOptions {
  /** The body of an upload, from `files.toFormData`. */
  form?: FormData;
  /** How much of the body has been sent, from 0 to 1. */
  onProgress?(share: number): void;
  timeoutMs?: number;
}

/** An answer, with the server's name for it if it gave one. */
export interface Tagged<Value> {
  value?: Value;
  etag?: string;
}

type Route = Pick<Endpoint, 'method' | 'path'>;

function defaultTimeout({method}: Route, form?: FormData): number {
  if (form) {
    return UPLOAD_TIMEOUT_MS;
  }
  return method === 'GET' ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS;
}

// A hotel network's sign-in page also answers 200, but not like this.
const isOurSuccess = ({status, data}: AxiosResponse) =>
  status === 204 || (status < 300 && typeof data === 'object');

export class ApiClient {
  private readonly http: AxiosInstance;

  /** A 401 sets `token` to null. */
  constructor(
    device: Pick<RecordingDevice, 'serverUrl' | 'network'>,
    private readonly token?: Observable<string | null>,
  ) {
    this.http = axios.create({
      baseURL: device.serverUrl,
      adapter: device.network.transport,
      validateStatus: null,
    });
  }

  call<E extends Endpoint>(
    endpoint: E,
    request: RequestOf<E>,
    options?: CallOptions,
  ): Promise<ResponseOf<E>> {
    return this.send(endpoint, request, options) as Promise<ResponseOf<E>>;
  }

  /** A GET that keeps the earlier answer when the server says that it still stands. */
  async read<E extends Endpoint>(
    endpoint: E,
    request: RequestOf<E>,
    {value, etag}: Tagged<ResponseOf<E>> = {},
  ): Promise<Tagged<ResponseOf<E>>> {
    const response = await this.exchange(endpoint, request, {etag});
    return response.status === 304
      ? {value, etag}
      : {value: response.data, etag: response.headers.etag ?? ''};
  }

  /** The address and headers of a GET, for an `<Image>` or a download. */
  locate<E extends Endpoint>(endpoint: E, request: RequestOf<E>) {
    const {headers, ...config} = this.configFor(endpoint, request);
    return {url: this.http.getUri(config), headers};
  }

  /** `call` without its types, for requests that come back from storage. */
  async send(
    route: Route,
    request: RequestParts,
    options: CallOptions = {},
  ): Promise<unknown> {
    const response = await this.exchange(route, request, options);
    return response.data;
  }

  private async exchange(
    route: Route,
    request: RequestParts,
    {form, onProgress, timeoutMs, etag}: CallOptions & {etag?: string},
  ): Promise<AxiosResponse> {
    const sentToken = this.token?.get();
    const config = this.configFor(route, request);
    const bodyType = request.body !== undefined && 'application/json';
    const response = await this.http
      .request({
        ...config,
        headers: {
          ...config.headers,
          ...(etag && {'If-None-Match': etag}),
          'Content-Type': form ? 'multipart/form-data' : bodyType,
        },
        data: form ?? request.body,
        timeout: timeoutMs ?? defaultTimeout(route, form),
        onUploadProgress:
          onProgress && (event => onProgress(event.progress ?? 0)),
      })
      .catch(() => Promise.reject(ApiError.unreachable()));
    if (isOurSuccess(response) || (etag && response.status === 304)) {
      return response;
    }
    const {code, message}: Partial<ErrorBody> = response.data ?? {};
    // A late answer to an old token must not end the session that followed it.
    if (response.status === 401 && code && this.token?.get() === sentToken) {
      this.token?.set(null);
    }
    throw refusalOf(response.status, {code, message});
  }

  private configFor({method, path}: Route, {params, query}: RequestParts) {
    const token = this.token?.get();
    const headers: Record<string, string> = token
      ? {Authorization: `Bearer ${token}`}
      : {};
    return {method, url: fillPath(path, params), params: query, headers};
  }
}

export function refusalOf(status: number, body: Partial<ErrorBody> = {}) {
  if (status < 400) {
    return ApiError.unreachable();
  }
  return new ApiError(
    status,
    body.code ?? 'refused',
    body.message ?? 'The server could not do that. Try again in a moment.',
  );
}
