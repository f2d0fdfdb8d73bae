import type {Standing} from '@stridekin/core/api/events';
import type {Page, PageQuery} from '@stridekin/core/api/paging';
import {sql} from 'kysely';
import type {Database} from '../../db/database';
import type {EventRow} from './tables';

/** A participant's entries: what they did on each local date of the event. */
function entriesOf(db: Database, event: EventRow) {
  const value =
    event.metric === 'distance'
      ? sql<number>`coalesce(sum(distance_m), 0)`
      : sql<number>`sum(moving_s)::float / 60`;
  let entries = db
    .selectFrom('workouts')
    .select(['date', value.as('value')])
    .where('workouts.userId', '=', sql.ref<string>('participant.userId'))
    .where('date', '>=', event.startDate)
    .where('date', '<=', event.endDate)
    .groupBy('date');
  if (event.activity !== 'any') {
    entries = entries.where('type', '=', event.activity);
  }
  if (event.endedAt !== null) {
    entries = entries.where('startAt', '<=', event.endedAt);
  }
  return entries;
}

function standingsOf(db: Database, event: EventRow) {
  const score = db.selectFrom(entriesOf(db, event).as('entry')).select([
    sql<number>`coalesce(sum(value), 0)`.as('total'),
    sql<number>`coalesce(max(value), 0)`.as('bestValue'),
    sql<string | null>`(array_agg(date order by value desc, date)
        filter (where value > 0))[1]`.as('bestDate'),
  ]);
  return db
    .selectFrom('eventParticipants as participant')
    .innerJoin('users', 'users.id', 'participant.userId')
    .crossJoinLateral(score.as('score'))
    .select(['users.id', 'users.displayName', 'total', 'bestValue', 'bestDate'])
    .select([
      sql<number>`rank() over (order by best_value desc)`.as('rank'),
      sql<number>`sum(total) over ()`.as('teamTotal'),
    ])
    .where('participant.eventId', '=', event.id)
    .where('participant.removed', '=', false)
    .where('users.deletedAt', 'is', null);
}

/** Ranks come from one pass over everyone, so a keyset would save nothing. */
export async function pageOfStandings(
  db: Database,
  event: EventRow,
  {cursor, limit}: PageQuery,
): Promise<Page<Standing>> {
  const offset = Number(cursor ?? 0);
  const rows = await standingsOf(db, event)
    .orderBy('bestValue', 'desc')
    .orderBy('total', 'desc')
    .orderBy('users.id')
    .offset(offset)
    .limit(limit + 1)
    .execute();
  return {
    items: rows.slice(0, limit),
    nextCursor: rows.length > limit ? String(offset + limit) : null,
  };
}

/** The team's total, and the user's standing if they take part. */
export async function scoresFor(db: Database, event: EventRow, userId: string) {
  const row = await standingsOf(db, event)
    .orderBy(sql`users.id = ${userId}`, 'desc')
    .limit(1)
    .executeTakeFirst();
  return {
    teamTotal: row?.teamTotal ?? 0,
    standing: row?.id === userId ? row : null,
  };
}
