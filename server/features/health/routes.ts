import {checkHealth} from '@stridekin/core/api/health';
import type {FastifyInstance} from 'fastify';
import {HttpError} from '../../http/errors';
import {route} from '../../http/route';

export default async function healthRoutes(app: FastifyInstance) {
  route(app, checkHealth, async () => {
    await app.pool.query('select 1').catch(() => {
      throw new HttpError(503, 'no_database', 'The database does not answer.');
    });
    return {status: 'ok' as const};
  });
}
