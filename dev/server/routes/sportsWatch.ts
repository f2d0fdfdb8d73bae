import {isoAt} from '@stridekin/core/clock';
import type {FastifyInstance} from 'fastify';
import {z} from 'zod';
import {sha256} from '../../../server/secrets';

const body = z.object({key: z.string()});

/** Ends an upload key's life now, in place of waiting half a year. */
export default async function sportsWatchRoutes(app: FastifyInstance) {
  app.post('/expire-upload-key', async request => {
    const {key} = body.parse(request.body);
    await app.db
      .updateTable('accessTokens')
      .set({expiresAt: isoAt(app.services.clock.now())})
      .where('tokenHash', '=', sha256(key))
      .execute();
    return {};
  });
}
