import {JOIN_CODE_LENGTH, type EventTerms} from '@stridekin/core/api/events';
import {DAY_MS, isoAt} from '@stridekin/core/clock';
import type {Database} from '../../db/database';
import {badRequest, forbidden} from '../../http/errors';
import {enforceLimit, type RateLimit} from '../../http/rateLimit';
import {randomCode} from '../../secrets';
import {requireEvent, type Viewer} from './events';
import {addParticipant} from './participation';
import type {EventRow} from './tables';

// Without the letters and digits that look alike.
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

const NEW_EVENTS: RateLimit = {
  counts: 'new events',
  most: 50,
  windowMs: DAY_MS,
};

/** Repeating it with the same id changes nothing. */
export async function organise(
  db: Database,
  event: EventTerms & {id: string; ownerId: string},
  now: number,
): Promise<void> {
  await enforceLimit(db, NEW_EVENTS, event.ownerId, now);
  const joinCode = randomCode(JOIN_CODE_LENGTH, CODE_ALPHABET);
  await db.transaction().execute(async transaction => {
    const created = await transaction
      .insertInto('events')
      .values({...event, joinCode, createdAt: isoAt(now)})
      .onConflict(known => known.column('id').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (created) {
      await addParticipant(transaction, event.id, event.ownerId, now);
    }
  });
}

export async function requireOwnEvent(
  db: Database,
  viewer: Viewer,
  id: string,
) {
  const event = await requireEvent(db, viewer, id);
  if (event.ownerId !== viewer.id) {
    throw forbidden('Only the organiser can do that.');
  }
  return event;
}

export async function changeTerms(
  db: Database,
  {id}: EventRow,
  terms: EventTerms,
) {
  await db.updateTable('events').set(terms).where('id', '=', id).execute();
}

export async function endNow(db: Database, {id}: EventRow, now: number) {
  await db
    .updateTable('events')
    .set({endedAt: isoAt(now)})
    .where('id', '=', id)
    .where('endedAt', 'is', null)
    .execute();
}

export async function expel(db: Database, event: EventRow, userId: string) {
  if (userId === event.ownerId) {
    throw badRequest('To stop taking part yourself, leave the event.');
  }
  await db
    .updateTable('eventParticipants')
    .set({removed: true})
    .where('eventId', '=', event.id)
    .where('userId', '=', userId)
    .execute();
}
