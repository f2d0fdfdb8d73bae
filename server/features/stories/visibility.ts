import {sql} from 'kysely';
import type {Database} from '../../db/database';
import {knownIds} from '../people/known';

/** Whose stories the viewer may see. The feed, likes and photos all go by it. */
export function authorIds(db: Database, viewerId: string) {
  return knownIds(db, viewerId).unionAll(
    db.selectNoFrom(sql<string>`${viewerId}::uuid`.as('id')),
  );
}

export function visibleStories(db: Database, viewerId: string) {
  return db
    .selectFrom('stories')
    .select('stories.id')
    .where('stories.userId', 'in', authorIds(db, viewerId));
}
