import type {Expression} from 'kysely';
import type {Database} from '../../db/database';
import {circleContactIds} from '../circle/contacts';

// Each is a query of one column, `id`, to run or to use as a subquery.

/** Everyone whom the user has blocked, or who has blocked the user. */
export function blockedIds(db: Database, userId: string | Expression<string>) {
  const blocks = db.selectFrom('blocks');
  return blocks
    .select('blockedId as id')
    .where('blockerId', '=', userId)
    .unionAll(blocks.select('blockerId as id').where('blockedId', '=', userId));
}

function followedIds(db: Database, userId: string) {
  return db
    .selectFrom('follows')
    .innerJoin('users as followed', 'followed.id', 'follows.followedId')
    .select('follows.followedId as id')
    .where('follows.followerId', '=', userId)
    .where('follows.approved', 'is', true)
    .where('followed.deletedAt', 'is', null);
}

/** The user's circle contacts and approved follows, less blocks either way. */
export function knownIds(db: Database, userId: string) {
  return circleContactIds(db, userId)
    .union(followedIds(db, userId))
    .except(({parens}) => parens(blockedIds(db, userId)));
}
