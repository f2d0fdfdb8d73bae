import type {Workout} from '@stridekin/core/api/workouts';
import {isoAt} from '@stridekin/core/clock';
import {
  SAME_START_MS,
  type KnownRecording,
} from '@stridekin/core/workout/duplicates';
import type {QueryCreator} from 'kysely';
import type {Database} from '../../db/database';
import type {Tables} from '../../db/tables';
import {conflict} from '../../http/errors';
import type {PreparedWorkout} from './prepare';

// A match's own partner may have started as far again from the newcomer.
const NEARBY_MS = 2 * SAME_START_MS;

/** Every recording that could bear on whether a newcomer is a duplicate. */
export function recordingsLike(
  db: Database,
  {id, userId, externalId, startAt}: Workout,
): Promise<KnownRecording[]> {
  const start = Date.parse(startAt);
  return db
    .selectFrom('recordings')
    .leftJoin('workouts', 'workouts.id', 'recordings.workoutId')
    .selectAll('recordings')
    .select('workouts.type as presentType')
    .where('recordings.userId', '=', userId)
    .where(({eb, or, between}) =>
      or([
        eb('recordings.id', '=', id),
        eb('recordings.externalId', '=', externalId),
        between(
          'recordings.startAt',
          isoAt(start - NEARBY_MS),
          isoAt(start + NEARBY_MS),
        ),
      ]),
    )
    .execute();
}

export function findRecording(db: Database, userId: string, id: string) {
  return db
    .selectFrom('recordings')
    .selectAll()
    .where('id', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirst();
}

export function longestRecordingOf(db: Database, workoutId: string) {
  return db
    .selectFrom('recordings')
    .select('durationS')
    .where('workoutId', '=', workoutId)
    .orderBy('durationS', 'desc')
    .executeTakeFirstOrThrow();
}

const idTaken = () =>
  conflict('That id is in use. Send the workout with a new one.');

export async function rememberRecording(
  db: QueryCreator<Tables>,
  {workout, statedType: type = workout.type}: PreparedWorkout,
  workoutId: string | null,
): Promise<void> {
  const {id, userId, externalId, deviceId, startAt, durationS} = workout;
  const asRecorded = {externalId, deviceId, type, startAt, durationS};
  await db
    .insertInto('recordings')
    .values({id, userId, workoutId, ...asRecorded})
    .onConflict(known => known.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(idTaken);
}

/** Turns one recording, or all of a workout's, into tombstones. */
export async function buryRecordings(
  db: Database,
  which: {id: string} | {workoutId: string},
  now: number,
): Promise<void> {
  await db
    .updateTable('recordings')
    .set({workoutId: null, deletedAt: isoAt(now)})
    .where(({and}) => and(which))
    .execute();
}

/** A tombstone for an id alone, in case its upload is still on the way. */
export async function buryUnseen(
  db: Database,
  userId: string,
  id: string,
  now: number,
): Promise<void> {
  const deletedAt = isoAt(now);
  await db
    .insertInto('recordings')
    .values({id, userId, startAt: deletedAt, durationS: 0, deletedAt})
    .onConflict(known => known.doNothing())
    .execute();
}
