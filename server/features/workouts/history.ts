import type {User} from '@stridekin/core/api/account';
import type {Page, PageQuery} from '@stridekin/core/api/paging';
import {summarySchema, type ListedWorkout} from '@stridekin/core/api/workouts';
import type {LocalDate} from '@stridekin/core/calendar';
import type {Activity} from '@stridekin/core/workout/activity';
import {toListed} from '@stridekin/core/workout/lock';
import type {Database} from '../../db/database';
import {newestFirst} from '../../db/paging';
import {oldestOpenDateFor} from './historyLock';

const SUMMARY_COLUMNS = summarySchema.keyof().options;

const summariesOf = (db: Database, user: User) =>
  db
    .selectFrom('workouts')
    .select(SUMMARY_COLUMNS)
    .where('userId', '=', user.id);

export async function historyPage(
  db: Database,
  user: User,
  {type, ...page}: PageQuery & {type?: Activity},
  now: number,
): Promise<Page<ListedWorkout>> {
  const all = summariesOf(db, user);
  const {items, nextCursor} = await newestFirst(
    type ? all.where('type', '=', type) : all,
    {time: 'startAt', id: 'id', timeOf: row => row.startAt},
    page,
  );
  const oldestOpen = oldestOpenDateFor(user, now);
  return {items: items.map(row => toListed(row, oldestOpen)), nextCursor};
}

export async function historyBetween(
  db: Database,
  user: User,
  {from, to}: {from: LocalDate; to: LocalDate},
  now: number,
): Promise<ListedWorkout[]> {
  const rows = await summariesOf(db, user)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .orderBy('date')
    .orderBy('startAt')
    .execute();
  const oldestOpen = oldestOpenDateFor(user, now);
  return rows.map(row => toListed(row, oldestOpen));
}
