import type {FastifyInstance} from 'fastify';
import {forgetAbandonedPhotos} from './photos';

export default async function mediaJobs({db, jobs, services}: FastifyInstance) {
  jobs.hourly('forget_abandoned_photos', () =>
    forgetAbandonedPhotos(db, services.clock.now()),
  );
}
