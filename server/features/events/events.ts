import type {
  EventDetail,
  EventScope,
  EventSummary,
} from '@stridekin/core/api/events';
import type {Page, PageQuery} from '@stridekin/core/api/paging';
import {addDays, type LocalDate} from '@stridekin/core/calendar';
import {eventStatusOn} from '@stridekin/core/events/status';
import {sql} from 'kysely';
import type {Database} from '../../db/database';
import {newestFirst} from '../../db/paging';
import {notFound} from '../../http/errors';
import {blockedIds, knownIds} from '../people/known';
import {scoresFor} from './standings';

/** How long an event that has ended stays among the current ones. */
const RESULT_SHOWN_DAYS = 7;

export interface Viewer {
  id: string;
  today: LocalDate;
}

function participants(db: Database) {
  // They are few, so this is far quicker than looking up each participant.
  const closedAccounts = db
    .selectFrom('users')
    .select('id')
    .where('deletedAt', 'is not', null);
  return db
    .selectFrom('eventParticipants')
    .where('removed', '=', false)
    .where('userId', 'not in', closedAccounts);
}

function eventIdsOfAcquaintances(db: Database, userId: string) {
  return participants(db)
    .select('eventId')
    .where('userId', 'in', knownIds(db, userId))
    .innerJoin('events as theirs', 'theirs.id', 'eventId')
    .where('theirs.ownerId', 'not in', blockedIds(db, userId));
}

/** Every event but those that the viewer was removed from. */
function eventsOpenTo(db: Database, viewer: Viewer) {
  return db
    .selectFrom('events')
    .innerJoin('users as owner', 'owner.id', 'events.ownerId')
    .leftJoin('eventParticipants as own', join =>
      join
        .onRef('own.eventId', '=', 'events.id')
        .on('own.userId', '=', viewer.id),
    )
    .where('own.removed', 'is not', true)
    .selectAll('events')
    .select(({eb, ref}) => [
      'owner.displayName as ownerName',
      eb('own.userId', 'is not', null).$castTo<boolean>().as('joined'),
      participants(db)
        .select(({fn}) => fn.countAll<number>().as('count'))
        .where('eventId', '=', ref('events.id'))
        .$asScalar()
        .$notNull()
        .as('participantCount'),
    ]);
}

function eventsIn(db: Database, viewer: Viewer, scope: EventScope) {
  const open = eventsOpenTo(db, viewer);
  if (scope === 'discover') {
    return open
      .where('own.userId', 'is', null)
      .where('events.id', 'in', eventIdsOfAcquaintances(db, viewer.id))
      .where('endedAt', 'is', null)
      .where('endDate', '>=', viewer.today);
  }
  const lastDay = sql<LocalDate>`least(end_date, ended_at::date)`;
  const shownFrom = addDays(viewer.today, -RESULT_SHOWN_DAYS);
  return open
    .where('own.userId', '=', viewer.id)
    .where(lastDay, scope === 'past' ? '<' : '>=', shownFrom);
}

export async function pageOfEvents(
  db: Database,
  viewer: Viewer,
  query: PageQuery & {scope: EventScope},
): Promise<Page<EventSummary>> {
  const {items, nextCursor} = await newestFirst(
    eventsIn(db, viewer, query.scope),
    {time: 'events.createdAt', id: 'events.id', timeOf: row => row.createdAt},
    query,
  );
  return {
    items: items.map(row => ({
      ...row,
      status: eventStatusOn(row, viewer.today),
    })),
    nextCursor,
  };
}

/** An event that the viewer, or someone they know, has joined. */
export async function requireEvent(db: Database, viewer: Viewer, id: string) {
  const row = await eventsOpenTo(db, viewer)
    .where('events.id', '=', id)
    .where(({eb, or}) =>
      or([
        eb('own.userId', 'is not', null),
        eb('events.id', 'in', eventIdsOfAcquaintances(db, viewer.id)),
      ]),
    )
    .executeTakeFirst();
  if (!row) {
    throw notFound('event');
  }
  return {...row, status: eventStatusOn(row, viewer.today)};
}

export async function eventDetail(
  db: Database,
  viewer: Viewer,
  id: string,
): Promise<EventDetail> {
  const event = await requireEvent(db, viewer, id);
  return {
    ...event,
    ...(await scoresFor(db, event, viewer.id)),
    joinCode: event.joined ? event.joinCode : null,
  };
}
