import type {FastifyInstance} from 'fastify';
import {forgetExpiredDeletionLinks} from './deletionLinks';
import {ERASE_ACCOUNTS, eraseClosedAccounts} from './eraseAccounts';

export default async function deletionJobs({
  db,
  jobs,
  services,
}: FastifyInstance) {
  jobs.handle(ERASE_ACCOUNTS, () => eraseClosedAccounts(db));
  // Also catches an account whose job was lost with its instance.
  jobs.hourly('finish_deletions', async () => {
    await forgetExpiredDeletionLinks(db, services.clock.now());
    await eraseClosedAccounts(db);
  });
}
