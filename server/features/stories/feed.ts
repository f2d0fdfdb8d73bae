import type {Page, PageQuery} from '@stridekin/core/api/paging';
import type {Story} from '@stridekin/core/api/stories';
import {sql} from 'kysely';
import type {Database} from '../../db/database';
import {readCursor, toPage} from '../../db/paging';
import {prepare} from '../../db/prepare';
import {publicName} from '../people/lists';
import {authorIds} from './visibility';

const FROM_THE_TOP = [
  'infinity',
  '00000000-0000-0000-0000-000000000000',
] as const;

interface Place {
  viewerId: string;
  beforeTime: string;
  beforeId: string;
}

/**
 * Reads at most a page from each author, however much they have posted. When the
 * authors' latest stories alone fill a page, nothing older than those is read.
 */
function feedQuery(db: Database, place: Place, limit: number) {
  const {viewerId, beforeTime, beforeId} = place;
  // Subqueries hide the values from PostgreSQL, which would plan anew for each.
  const lastTime = sql`(select ${beforeTime}::timestamptz)`;
  const lastId = sql`(select ${beforeId}::uuid)`;
  const newestOfAuthor = (count: number, since = sql`'-infinity'`) => sql`
    author cross join lateral (
      select id, created_at from stories
      where user_id = author.id
        and created_at between ${since} and ${lastTime}
        and (created_at < ${lastTime} or id < ${lastId})
        and id not in (
          select story_id from reports
          where reporter_id = ${viewerId} and story_id is not null
        )
      order by created_at desc, id desc
      limit ${sql.lit(count)}
    ) newest
    order by newest.created_at desc, newest.id desc`;
  const oldestNeeded = sql`coalesce(
    (select created_at from ${newestOfAuthor(1)} offset ${sql.lit(limit)} limit 1),
    '-infinity'
  )`;
  return sql<Story>`
    with author as ${authorIds(db, viewerId)},
    page as (
      select newest.* from ${newestOfAuthor(limit + 1, oldestNeeded)}
      limit ${sql.lit(limit + 1)}
    )
    select stories.id, stories.user_id as "userId", caption,
      media_key as "mediaKey", aspect_ratio as "aspectRatio",
      like_count as "likeCount", stories.created_at as "createdAt",
      workout_id as "workoutId",
      (select ${publicName} from users where id = stories.user_id) as "authorName",
      like_count > 0 and exists (
        select from likes where story_id = stories.id and user_id = ${viewerId}
      ) as liked,
      (
        select json_build_object(
          'type', type, 'distanceM', distance_m, 'movingS', moving_s
        )
        from workouts where id = stories.workout_id
      ) as stats
    from page join stories using (id)
    order by page.created_at desc, page.id desc`;
}

const prepareFeed = (limit: number) =>
  prepare((db, place: Place) => feedQuery(db, place, limit).compile(db));

const feedsByLimit = new Map<number, ReturnType<typeof prepareFeed>>();

export async function feedPage(
  db: Database,
  viewerId: string,
  {cursor, limit}: PageQuery,
): Promise<Page<Story>> {
  const read = feedsByLimit.get(limit) ?? prepareFeed(limit);
  feedsByLimit.set(limit, read);
  const [beforeTime, beforeId] = cursor ? readCursor(cursor) : FROM_THE_TOP;
  const rows = await read(db, {viewerId, beforeTime, beforeId});
  return toPage(rows, limit, story => story.createdAt);
}
