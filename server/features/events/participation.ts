import {HOUR_MS, isoAt} from '@stridekin/core/clock';
import {eventStatusOn} from '@stridekin/core/events/status';
import type {Database} from '../../db/database';
import {conflict, forbidden, HttpError} from '../../http/errors';
import {enforceLimit, type RateLimit} from '../../http/rateLimit';
import {blockedIds} from '../people/known';
import type {Viewer} from './events';
import type {EventRow} from './tables';

const CODE_TRIES: RateLimit = {
  counts: 'codes tried',
  most: 30,
  windowMs: HOUR_MS,
};

export async function addParticipant(
  db: Database,
  eventId: string,
  userId: string,
  now: number,
): Promise<void> {
  const {removed} = await db
    .insertInto('eventParticipants')
    .values({eventId, userId, joinedAt: isoAt(now)})
    .onConflict(known =>
      known.columns(['eventId', 'userId']).doUpdateSet({userId}),
    )
    .returning('removed')
    .executeTakeFirstOrThrow();
  if (removed) {
    throw forbidden('The organiser has removed you from this event.');
  }
}

export async function join(
  db: Database,
  event: EventRow,
  viewer: Viewer,
  now: number,
) {
  if (eventStatusOn(event, viewer.today) === 'ended') {
    throw conflict('This event has ended.');
  }
  await addParticipant(db, event.id, viewer.id, now);
}

export async function requireEventByCode(
  db: Database,
  viewer: Viewer,
  code: string,
  now: number,
): Promise<EventRow> {
  await enforceLimit(db, CODE_TRIES, viewer.id, now);
  const event = await db
    .selectFrom('events')
    .selectAll()
    .where('joinCode', '=', code)
    .where('ownerId', 'not in', blockedIds(db, viewer.id))
    .executeTakeFirst();
  if (!event) {
    throw new HttpError(
      404,
      'not_found',
      'No event has that code. Check it and try again.',
    );
  }
  return event;
}

/**
 * Call it in a transaction. An organiser's event passes to whoever joined next,
 * and goes with its last participant.
 */
export async function leave(db: Database, eventId: string, userId: string) {
  const event = await db
    .selectFrom('events')
    .select('ownerId')
    .where('id', '=', eventId)
    .forUpdate()
    .executeTakeFirst();
  await db
    .deleteFrom('eventParticipants')
    .where(row => row.and({eventId, userId, removed: false}))
    .execute();
  if (event?.ownerId !== userId) {
    return;
  }
  const heir = await db
    .selectFrom('eventParticipants')
    .select('userId as ownerId')
    .where(row => row.and({eventId, removed: false}))
    .orderBy('joinedAt')
    .limit(1)
    .executeTakeFirst();
  if (heir) {
    await db
      .updateTable('events')
      .set(heir)
      .where('id', '=', eventId)
      .execute();
  } else {
    await db.deleteFrom('events').where('id', '=', eventId).execute();
  }
}

/** For the transaction that closes an account. */
export async function leaveAllEvents(db: Database, userId: string) {
  const joined = await db
    .selectFrom('eventParticipants')
    .select('eventId')
    .where('userId', '=', userId)
    .orderBy('eventId')
    .execute();
  for (const {eventId} of joined) {
    await leave(db, eventId, userId);
  }
}
