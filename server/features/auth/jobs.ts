import type {FastifyInstance} from 'fastify';
import {forgetOldHits} from '../../http/rateLimit';
import {forgetExpiredLinks} from './signInLinks';

export default async function authJobs({db, jobs, services}: FastifyInstance) {
  jobs.hourly('forget_expired_sign_ins', async () => {
    const now = services.clock.now();
    await forgetExpiredLinks(db, now);
    await forgetOldHits(db, now);
  });
}
