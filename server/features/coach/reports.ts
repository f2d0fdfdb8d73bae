import type {ReportReason} from '@stridekin/core/api/coach';
import {isoAt} from '@stridekin/core/clock';
import type {Database} from '../../db/database';

export async function addReport(
  db: Database,
  exchangeId: string,
  reason: ReportReason,
  now: number,
) {
  await db
    .insertInto('coachReports')
    .values({exchangeId, reason, reportedAt: isoAt(now)})
    .onConflict(known => known.doNothing())
    .execute();
}

/** Oldest first, and without saying whose they are. */
export function openReports(db: Database) {
  return db
    .selectFrom('coachReports')
    .innerJoin('coachExchanges', 'coachExchanges.id', 'exchangeId')
    .innerJoin('users', 'users.id', 'userId')
    .select(['exchangeId', 'reason', 'reportedAt', 'question', 'reply'])
    .where('isClosed', '=', false)
    .where('users.deletedAt', 'is', null)
    .orderBy('reportedAt')
    .execute();
}

/** False when there is no such report. */
export async function closeReport(db: Database, exchangeId: string) {
  const {numUpdatedRows} = await db
    .updateTable('coachReports')
    .set({isClosed: true})
    .where('exchangeId', '=', exchangeId)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}
