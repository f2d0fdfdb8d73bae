import type {FastifyError, FastifyRequest} from 'fastify';
import type {Services} from '../services';
import type {ServerSettings} from '../settings';

/** Logs name what is safe. Query strings and errors' details can hold secrets. */
export function loggerOptions(settings: ServerSettings, services: Services) {
  return {
    level: settings.logLevel,
    stream: services.logStream,
    serializers: {
      req: (request: FastifyRequest) => ({
        method: request.method,
        url: request.routeOptions.url ?? '(no such route)',
      }),
      err: (error: FastifyError) => ({
        type: error.name,
        code: error.code,
        message: error.message,
        stack: error.stack ?? '',
      }),
    },
  };
}
