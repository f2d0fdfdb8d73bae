import type {PhotoSize} from '@stridekin/core/api/media';
import {DAY_MS, isoAt} from '@stridekin/core/clock';
import type {Database} from '../../db/database';
import {conflict, notFound} from '../../http/errors';
import {visibleStories} from '../stories/visibility';
import {encodePhoto} from './encodePhoto';

// A phone may go offline between sending a photo and sending its story.
const UNATTACHED_LIFETIME_MS = 14 * DAY_MS;

const COLUMNS = {full: 'fullJpeg', feed: 'feedJpeg'} as const;

export function findOwnPhoto(db: Database, userId: string, key: string) {
  return db
    .selectFrom('media')
    .select('aspectRatio')
    .where('key', '=', key)
    .where('userId', '=', userId)
    .forKeyShare()
    .executeTakeFirst();
}

export async function storePhoto(
  db: Database,
  {key, userId, upload}: {key: string; userId: string; upload: Buffer},
  now: number,
): Promise<void> {
  const photo = await encodePhoto(upload);
  await db
    .insertInto('media')
    .values({...photo, key, userId, createdAt: isoAt(now)})
    .onConflict(known => known.doNothing())
    .execute();
  if (!(await findOwnPhoto(db, userId, key))) {
    throw conflict('That id is taken. Send the photo with a new one.');
  }
}

export async function readPhoto(
  db: Database,
  viewerId: string,
  key: string,
  size: PhotoSize,
): Promise<Buffer> {
  const shownIn = visibleStories(db, viewerId).where('mediaKey', '=', key);
  const {jpeg} = await db
    .selectFrom('media')
    .select(`${COLUMNS[size]} as jpeg`)
    .where('key', '=', key)
    .where(is => is('userId', '=', viewerId).or(is.exists(shownIn)))
    .executeTakeFirstOrThrow(() => notFound('photo'));
  return jpeg;
}

export function deleteUnattachedPhotos(db: Database) {
  return db
    .deleteFrom('media')
    .where(({not, exists, selectFrom}) =>
      not(
        exists(
          selectFrom('stories').select('id').whereRef('mediaKey', '=', 'key'),
        ),
      ),
    );
}

export async function forgetAbandonedPhotos(db: Database, now: number) {
  await deleteUnattachedPhotos(db)
    .where('createdAt', '<', isoAt(now - UNATTACHED_LIFETIME_MS))
    .execute();
}
