import {randomUUID} from 'node:crypto';
import type {User} from '@stridekin/core/api/account';
import type {NewStory} from '@stridekin/core/api/stories';
import {isoAt} from '@stridekin/core/clock';
import type {Database} from '../../db/database';
import {badRequest, conflict} from '../../http/errors';
import {deleteUnattachedPhotos, findOwnPhoto} from '../media/photos';
import {openWorkout} from '../workouts/historyLock';
import {findWorkout} from '../workouts/queries';

/** Null for a workout that was deleted while the story waited to be sent. */
async function holdWorkout(db: Database, user: User, id: string, now: number) {
  const found = await findWorkout(db, user.id, id);
  const held =
    found &&
    (await db
      .selectFrom('workouts')
      .select('id')
      .where('id', '=', found.id)
      .forKeyShare()
      .executeTakeFirst());
  return held ? (await openWorkout(db, user, held.id, now)).id : null;
}

async function insertStory(
  db: Database,
  user: User,
  story: NewStory & {id: string},
  now: number,
) {
  const photo = await findOwnPhoto(db, user.id, story.mediaKey);
  if (!photo) {
    const message = 'The server does not have this photo. Send it again.';
    throw badRequest(message, 'photo_missing');
  }
  const workoutId =
    story.workoutId && (await holdWorkout(db, user, story.workoutId, now));
  await db
    .insertInto('stories')
    .values({
      ...story,
      ...photo,
      workoutId,
      userId: user.id,
      createdAt: isoAt(now),
    })
    .onConflict(known => known.doNothing())
    .execute();
}

export async function addStory(
  db: Database,
  user: User,
  {id = randomUUID(), ...story}: NewStory,
  now: number,
): Promise<{id: string}> {
  const posted = await db
    .selectFrom('stories')
    .select('userId')
    .where('id', '=', id)
    .executeTakeFirst();
  if (!posted) {
    await db
      .transaction()
      .execute(within => insertStory(within, user, {...story, id}, now));
  } else if (posted.userId !== user.id) {
    throw conflict('That id is taken. Post the story with a new one.');
  }
  return {id};
}

/** Deletes one story of the author's, or all without an `id`, photos included. */
export async function removeStories(
  db: Database,
  which: {userId: string; id?: string},
): Promise<void> {
  const removed = await db
    .deleteFrom('stories')
    .where(({and}) => and(which))
    .returning('mediaKey')
    .execute();
  for (const {mediaKey} of removed) {
    await deleteUnattachedPhotos(db).where('key', '=', mediaKey).execute();
  }
}
