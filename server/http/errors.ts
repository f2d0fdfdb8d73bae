import type {ErrorBody} from '@stridekin/core/api/endpoint';
import type {FastifyError, FastifyInstance} from 'fastify';

/** A refusal. The message is shown to the athlete, so it says what to do. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export const badRequest = (message: string, code = 'invalid_request') =>
  new HttpError(400, code, message);

export const forbidden = (message: string, code = 'forbidden') =>
  new HttpError(403, code, message);

/** Also the answer for what exists but belongs to someone else. */
export const notFound = (thing: string) =>
  new HttpError(404, 'not_found', `That ${thing} could not be found.`);

export const conflict = (message: string, code = 'conflict') =>
  new HttpError(409, code, message);

/** The tier is too low. The message names the tier that would do. */
export const upgradeNeeded = (message: string) =>
  forbidden(message, 'upgrade_needed');

export function toHttpError(error: FastifyError): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  const issue = error.validation?.[0];
  if (issue) {
    // Our own messages are whole sentences; zod's need the field's name.
    const message = issue.message ?? 'Invalid input';
    const field = issue.instancePath.slice(1) || error.validationContext;
    return badRequest(message.endsWith('.') ? message : `${field}: ${message}`);
  }
  if (error.statusCode && error.statusCode < 500) {
    return new HttpError(error.statusCode, 'invalid_request', error.message);
  }
  return new HttpError(
    500,
    'server_error',
    'Something went wrong on our side. Try again in a moment.',
  );
}

export function answerErrors(app: FastifyInstance): void {
  app.setErrorHandler((error: FastifyError, request, reply) => {
    const {status, code, message} = toHttpError(error);
    if (code === 'server_error') {
      request.log.error({err: error}, 'request failed');
    }
    const body: ErrorBody = {code, message};
    return reply.status(status).type('application/json').send(body);
  });
  app.setNotFoundHandler(() => {
    throw notFound('address');
  });
}
