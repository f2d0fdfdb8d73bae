import type {Page, PageQuery} from '@stridekin/core/api/paging';
import type {Story} from '@stridekin/core/api/stories';
import {sql} from 'kysely';
import type {Pool} from 'pg';
import type {Database} from '../../db/database';
import {readCursor, toPage} from '../../db/paging';
import {publicName} from '../people/lists';
import {authorIds} from './visibility';

const FROM_THE_TOP = ['infinity', '00000000-0000-0000-0000-000000000000'];

/** Reads at most a page from each author, however much they have posted. */
function feedQuery(db: Database, viewerId: string, {cursor, limit}: PageQuery) {
  const [beforeTime, beforeId] = cursor ? readCursor(cursor) : FROM_THE_TOP;
  const rowCount = sql.lit(limit + 1);
  return sql`
    with page as (
      select newest.*
      from ${authorIds(db, viewerId)} author
      cross join lateral (
        select id, created_at from stories
        where user_id = author.id
          and (created_at, id) < (${beforeTime}, ${beforeId})
          and id not in (
            select story_id from reports
            where reporter_id = ${viewerId} and story_id is not null
          )
        order by created_at desc, id desc
        limit ${rowCount}
      ) newest
      order by newest.created_at desc, newest.id desc
      limit ${rowCount}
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

export async function feedPage(
  {db, pool}: {db: Database; pool: Pool},
  viewerId: string,
  page: PageQuery,
): Promise<Page<Story>> {
  const query = feedQuery(db, viewerId, page).compile(db);
  // Named, so that each connection plans it once: planning costs more than running.
  const {rows} = await pool.query<Story>({
    name: `feed of ${page.limit}`,
    text: query.sql,
    values: [...query.parameters],
  });
  return toPage(rows, page.limit, story => story.createdAt);
}
