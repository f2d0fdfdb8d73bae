import {sql} from 'kysely';
import {withLock, type Database} from '../../db/database';
import type {Job} from '../../jobs/enqueue';

/** It names nobody, so that a failed run leaves no trace of them either. */
export const ERASE_ACCOUNTS: Job<object> = {
  name: 'erase_closed_accounts',
  priority: 5,
  queueOf: () => 'erase_closed_accounts',
};

/** The queue's public view leaves payloads out, so this reads its table. */
async function dropJobsAbout(db: Database, userId: string) {
  await sql`select graphile_worker.complete_jobs(array(
    select id from graphile_worker._private_jobs
    where strpos(payload::text, ${userId}) > 0
  ))`.execute(db);
}

/** Every table of a user's records cascades from their row in `users`. */
export async function eraseClosedAccounts(db: Database): Promise<void> {
  const closed = await db
    .selectFrom('users')
    .select('id')
    .where('deletedAt', 'is not', null)
    .execute();
  for (const {id} of closed) {
    // One at a time: two accounts that share rows could deadlock each other.
    await withLock(db, ERASE_ACCOUNTS.name, async transaction => {
      await dropJobsAbout(transaction, id);
      await transaction.deleteFrom('users').where('id', '=', id).execute();
    });
  }
}
