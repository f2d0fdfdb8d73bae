import type {Readable} from 'node:stream';
import type {
  Endpoint,
  ParsedRequestOf,
  ResponseOf,
} from '@stridekin/core/api/endpoint';
import type {
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  FastifySchema,
  RouteShorthandOptions,
} from 'fastify';
import {z} from 'zod';
import {findCaller, type Caller} from '../features/auth/accessTokens';
import {forbidden, HttpError} from './errors';
import {JsonText} from './JsonText';

type Call<E extends Endpoint> = ParsedRequestOf<E> &
  (E['access'] extends 'public' ? unknown : Caller) & {
    now: number;
    request: FastifyRequest;
    reply: FastifyReply;
  };

type Answer<E extends Endpoint> = E extends {produces: string}
  ? string | Buffer | Readable
  : ResponseOf<E> | JsonText;

const errorSchema = z.object({code: z.string(), message: z.string()});

function successSchema({response, produces}: Endpoint) {
  if (produces) {
    return {200: {content: {[produces]: {schema: z.unknown()}}}};
  }
  return response ? {200: response} : {204: z.undefined()};
}

function schemaOf(endpoint: Endpoint): FastifySchema {
  const {summary, access, params, query, body, upload} = endpoint;
  return {
    summary,
    security: access === 'public' ? [] : [{token: access}],
    ...(params && {params}),
    ...(query && {querystring: query}),
    ...(body && {body}),
    ...(upload && {
      description: 'Send multipart/form-data with one part named `file`.',
    }),
    response: {...successSchema(endpoint), '4xx': errorSchema},
  };
}

async function authorise(request: FastifyRequest, {access}: Endpoint) {
  const {db, services} = request.server;
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '');
  const caller =
    token?.[1] && (await findCaller(db, token[1], services.clock.now()));
  if (!caller) {
    throw new HttpError(
      401,
      'signed_out',
      'This sign-in or key is no longer valid. Sign in or connect again.',
    );
  }
  if (!access.includes(caller.tokenKind)) {
    throw forbidden('This key is not allowed to do that.');
  }
  return caller;
}

/** Serves an endpoint: checks who calls, validates, and shapes the answer. */
export function route<E extends Endpoint>(
  app: FastifyInstance,
  endpoint: E,
  handler: (call: Call<E>) => Promise<Answer<E>>,
  options: Pick<RouteShorthandOptions, 'bodyLimit' | 'errorHandler'> = {},
): void {
  const callers = new WeakMap<FastifyRequest, Caller>();
  app.route({
    ...options,
    method: endpoint.method,
    url: endpoint.path,
    schema: schemaOf(endpoint),
    // Before the body is read, so that a stranger cannot make us parse one.
    async onRequest(request) {
      if (endpoint.access !== 'public') {
        callers.set(request, await authorise(request, endpoint));
      }
    },
    async handler(request, reply) {
      const {params, query, body} = request;
      const now = app.services.clock.now();
      const call = {params, query, body, now, request, reply};
      reply.header('cache-control', 'no-store');
      const answer = await handler({
        ...call,
        ...callers.get(request),
      } as unknown as Call<E>);
      if (answer instanceof JsonText) {
        reply.header('etag', answer.etag);
        return request.headers['if-none-match'] === answer.etag
          ? reply.status(304).send()
          : reply.type('application/json').send(answer.text);
      }
      if (endpoint.produces) {
        reply.type(endpoint.produces);
      } else if (!endpoint.response) {
        return reply.status(204).send();
      }
      return reply.send(answer);
    },
  });
}
