import type {Page, PageQuery} from '@stridekin/core/api/paging';
import type {PeopleList, Person} from '@stridekin/core/api/people';
import {sql, type AliasableExpression} from 'kysely';
import type {Database} from '../../db/database';
import {newestFirst} from '../../db/paging';
import {blockedIds} from './known';

const MOST_MATCHES = 50;

/** What anyone may call the joined row of `users`: never its email. */
export const publicName = sql<string>`coalesce(nullif(users.display_name, ''), 'Stridekin athlete')`;

function selectPeople(db: Database, viewerId: string) {
  const follow = sql<Person['follow']>`case mine.approved
    when true then 'approved' when false then 'requested' else 'none' end`;
  return db
    .selectFrom('users')
    .leftJoin('follows as mine', join =>
      join
        .onRef('mine.followedId', '=', 'users.id')
        .on('mine.followerId', '=', viewerId),
    )
    .select(['users.id', publicName.as('name'), follow.as('follow')])
    .where('users.deletedAt', 'is', null);
}

function entriesOf(
  db: Database,
  userId: string,
  list: PeopleList,
): AliasableExpression<{id: string; createdAt: string}> {
  const follows = db.selectFrom('follows').select('createdAt');
  const followers = follows
    .select('followerId as id')
    .where('followedId', '=', userId);
  return {
    following: follows
      .select('followedId as id')
      .where('followerId', '=', userId),
    followers: followers.where('approved', '=', true),
    requests: followers.where('approved', '=', false),
    blocked: db
      .selectFrom('blocks')
      .select(['createdAt', 'blockedId as id'])
      .where('blockerId', '=', userId),
  }[list];
}

const selectList = (db: Database, userId: string, list: PeopleList) =>
  selectPeople(db, userId).innerJoin(
    entriesOf(db, userId, list).as('entry'),
    'entry.id',
    'users.id',
  );

export function peoplePage(
  db: Database,
  userId: string,
  list: PeopleList,
  page: PageQuery,
): Promise<Page<Person>> {
  return newestFirst(
    selectList(db, userId, list).select('entry.createdAt'),
    {time: 'entry.createdAt', id: 'entry.id', timeOf: row => row.createdAt},
    page,
  );
}

export function countRequests(db: Database, userId: string) {
  return selectList(db, userId, 'requests')
    .clearSelect()
    .select(db.fn.countAll<number>().as('requests'))
    .executeTakeFirstOrThrow();
}

// Escaped last, since dropping accents can turn a lookalike into a real `%`.
const likeText = (text: string) =>
  sql`regexp_replace(plain_name(${text}), '[%_!]', '!\\&', 'g')`;

/** Those whose name holds every typed word, the likeliest first. */
export function findByName(
  db: Database,
  viewerId: string,
  typed: string,
): Promise<Person[]> {
  const name = sql`plain_name(users.display_name)`;
  const holds = (word: string) =>
    sql<boolean>`${name} like '%' || ${likeText(word)} || '%' escape '!'`;
  return selectPeople(db, viewerId)
    .where(({and}) => and(typed.split(/\s+/).map(holds)))
    .where('users.displayName', '!=', '')
    .where('users.id', '!=', viewerId)
    .where('users.id', 'not in', blockedIds(db, viewerId))
    .orderBy(sql`starts_with(${name}, plain_name(${typed}))`, 'desc')
    .orderBy(sql`length(users.display_name)`)
    .orderBy('users.id')
    .limit(MOST_MATCHES)
    .execute();
}
