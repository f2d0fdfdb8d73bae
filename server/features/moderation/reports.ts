import type {Report} from '@stridekin/core/api/reports';
import {DAY_MS, isoAt} from '@stridekin/core/clock';
import type {Database} from '../../db/database';
import {badRequest, notFound} from '../../http/errors';
import {enforceLimit, type RateLimit} from '../../http/rateLimit';
import {findUser} from '../account/users';
import {visibleStories} from '../stories/visibility';

const REPORTS: RateLimit = {counts: 'reports', most: 50, windowMs: DAY_MS};

export async function fileReport(
  db: Database,
  reporterId: string,
  {userId: reportedId, storyId, reason}: Report,
  now: number,
): Promise<void> {
  if (reportedId === reporterId) {
    throw badRequest('You cannot report yourself.');
  }
  if (storyId) {
    await visibleStories(db, reporterId)
      .where('id', '=', storyId)
      .where('userId', '=', reportedId)
      .executeTakeFirstOrThrow(() => notFound('story'));
  } else if (!(await findUser(db, reportedId, now))) {
    throw notFound('person');
  }
  await enforceLimit(db, REPORTS, reporterId, now);
  await db
    .insertInto('reports')
    .values({reporterId, reportedId, storyId, reason, createdAt: isoAt(now)})
    .onConflict(known => known.doNothing())
    .execute();
}

/** Oldest first. */
export function selectOpenReports(db: Database) {
  return db
    .selectFrom('reports')
    .innerJoin('users as reported', 'reported.id', 'reportedId')
    .innerJoin('users as reporter', 'reporter.id', 'reporterId')
    .leftJoin('stories', 'stories.id', 'storyId')
    .select([
      'reports.id',
      'reports.createdAt',
      'reason',
      'reportedId',
      'storyId',
      'caption',
      'mediaKey',
      'reported.displayName as name',
      'reported.email',
      'reporter.email as reporterEmail',
    ])
    .where('dismissed', '=', false)
    .where('reported.deletedAt', 'is', null)
    .orderBy('reports.id');
}

export async function dismissReport(db: Database, id: number) {
  await db
    .updateTable('reports')
    .set({dismissed: true})
    .where('id', '=', id)
    .execute();
}
