import type {z} from 'zod';

/** What a bearer token was issued to: the phone app, a watch or a sync tool. */
export type TokenKind = 'app' | 'watch' | 'import';

/**
 * One call of the API. The server builds its route, validation and OpenAPI
 * entry from it, and the app its typed request.
 */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `:name` for each of `params`. */
  path: string;
  summary: string;
  /** The kinds of token that may call it. */
  access: 'public' | readonly TokenKind[];
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** True when the request is multipart, with one part named `file`. */
  upload?: true;
  /** The JSON reply. With neither this nor `produces`, the reply is 204. */
  response?: z.ZodType;
  /** The media type of a reply that is a file or a page. */
  produces?: string;
}

export function defineEndpoint<const E extends Endpoint>(endpoint: E): E {
  return endpoint;
}

type Part = 'params' | 'query' | 'body';

/** A request to any endpoint. */
export type RequestParts = Partial<Record<Part, unknown>>;

export function fillPath(path: string, params: unknown = {}): string {
  const values = params as Record<string, string>;
  return path.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(values[name] ?? ''),
  );
}

/** What a caller passes: only the parts that the endpoint declares. */
export type RequestOf<E extends Endpoint> = {
  [P in Part & keyof E]: z.input<E[P]>;
};

/** The same parts after validation, as the server's handler gets them. */
export type ParsedRequestOf<E extends Endpoint> = {
  [P in Part & keyof E]: z.output<E[P]>;
};

export type ResponseOf<E extends Endpoint> = E extends {
  response: infer Schema;
}
  ? z.output<Schema>
  : void;

/** The body of every refusal. `message` is fit to show to the athlete. */
export interface ErrorBody {
  code: string;
  message: string;
}
