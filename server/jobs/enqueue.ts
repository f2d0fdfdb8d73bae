import {sql} from 'kysely';
import type {Database} from '../db/database';

/** A kind of job. Payloads hold ids, and the job reads the rest when it runs. */
export interface Job<Payload> {
  name: string;
  maxAttempts?: number;
  /** Lower numbers run first; the default is 0. */
  priority?: number;
  /** Jobs with the same queue name run one after another. */
  queueOf?(payload: Payload): string;
}

/** Given a transaction, the job exists only if that commits. */
export async function enqueue<Payload>(
  db: Database,
  job: Job<Payload>,
  payload: Payload,
): Promise<void> {
  await sql`select graphile_worker.add_job(
    ${job.name},
    ${JSON.stringify(payload)}::json,
    queue_name => ${job.queueOf?.(payload) ?? null},
    max_attempts => ${job.maxAttempts ?? null},
    priority => ${job.priority ?? null}
  )`.execute(db);
}
