import type {Like} from '@stridekin/core/api/stories';
import type {Database} from '../../db/database';
import {isFirstArrival} from '../../db/once';
import {visibleStories} from './visibility';

/** A like that arrives after the story has gone from view changes nothing. */
async function addLike(db: Database, userId: string, storyId: string) {
  const like = visibleStories(db, userId)
    .select(({val}) => val(userId).as('userId'))
    .where('stories.id', '=', storyId)
    .forKeyShare('stories');
  await db
    .insertInto('likes')
    .columns(['storyId', 'userId'])
    .expression(like)
    .onConflict(known => known.doNothing())
    .execute();
}

async function removeLike(db: Database, userId: string, storyId: string) {
  await db
    .deleteFrom('likes')
    .where('storyId', '=', storyId)
    .where('userId', '=', userId)
    .execute();
}

export function saveLike(
  db: Database,
  userId: string,
  storyId: string,
  {liked, changeId}: Like,
): Promise<void> {
  return db.transaction().execute(async transaction => {
    if (await isFirstArrival(transaction, userId, changeId)) {
      await (liked ? addLike : removeLike)(transaction, userId, storyId);
    }
  });
}
