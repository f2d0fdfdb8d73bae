import type {FastifyInstance} from 'fastify';
import {forgetOwnerlessPurchases} from './purchases';

export default async function billingJobs({
  db,
  jobs,
  services,
}: FastifyInstance) {
  jobs.hourly('forget_ownerless_purchases', () =>
    forgetOwnerlessPurchases(db, services.clock.now()),
  );
}
