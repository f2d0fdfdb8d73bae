import {isoAt, MINUTE_MS} from '@stridekin/core/clock';
import {formatMinutes} from '@stridekin/core/units';
import {sql} from 'kysely';
import type {Database} from '../db/database';
import type {Timestamp} from '../db/tables';
import {sha256} from '../secrets';
import {HttpError} from './errors';

declare module '../db/tables' {
  interface Tables {
    rateLimits: {keyHash: Buffer; hits: number; resetsAt: Timestamp};
  }
}

export interface RateLimit {
  /** What is counted, as in "Too many sign-in emails". */
  counts: string;
  most: number;
  windowMs: number;
}

/** Counts one hit for the subject, and refuses with 429 past the limit. */
export async function enforceLimit(
  db: Database,
  limit: RateLimit,
  subject: string,
  now: number,
): Promise<void> {
  const windowOver = sql`rate_limits.resets_at <= ${isoAt(now)}`;
  const {hits, resetsAt} = await db
    .insertInto('rateLimits')
    .values({
      keyHash: sha256(`${limit.counts}:${subject}`),
      hits: 1,
      resetsAt: isoAt(now + limit.windowMs),
    })
    .onConflict(known =>
      known.column('keyHash').doUpdateSet({
        hits: sql`case when ${windowOver} then 1 else rate_limits.hits + 1 end`,
        resetsAt: sql`case when ${windowOver}
          then excluded.resets_at else rate_limits.resets_at end`,
      }),
    )
    .returning(['hits', 'resetsAt'])
    .executeTakeFirstOrThrow();
  if (hits > limit.most) {
    const waitMin = Math.ceil((Date.parse(resetsAt) - now) / MINUTE_MS);
    throw new HttpError(
      429,
      'rate_limited',
      `Too many ${limit.counts}. Try again in ${formatMinutes(waitMin)}.`,
    );
  }
}

export async function forgetOldHits(db: Database, now: number): Promise<void> {
  await db
    .deleteFrom('rateLimits')
    .where('resetsAt', '<', isoAt(now))
    .execute();
}
