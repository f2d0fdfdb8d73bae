import type {Settings, User} from '@stridekin/core/api/account';
import {isoAt} from '@stridekin/core/clock';
import type {Selectable} from 'kysely';
import type {Database} from '../../db/database';
import {isFirstArrival} from '../../db/once';
import type {Tables} from '../../db/tables';

type UserRow = Selectable<Tables['users']>;

/** The tier is derived at each read, so it lapses without any job. */
export function toUser(row: UserRow, now: number): User {
  const holds = (until: string | null) => until !== null && until > isoAt(now);
  if (holds(row.proUntil)) {
    return {...row, tier: 'pro', tierRenewsAt: row.proUntil};
  }
  if (holds(row.liteUntil)) {
    return {...row, tier: 'lite', tierRenewsAt: row.liteUntil};
  }
  return {...row, tier: 'free', tierRenewsAt: null};
}

export async function findUser(
  db: Database,
  userId: string,
  now: number,
): Promise<User | undefined> {
  const row = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  return row && toUser(row, now);
}

export async function findOrCreateUser(
  db: Database,
  email: string,
  now: number,
): Promise<User> {
  const row = await db
    .insertInto('users')
    .values({email, createdAt: isoAt(now)})
    .onConflict(known =>
      known.column('email').where('deletedAt', 'is', null).doUpdateSet({email}),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  return toUser(row, now);
}

/** Gives the user as they are afterwards. */
export function saveSettings(
  db: Database,
  user: User,
  {changeId, ...changes}: Partial<Settings> & {changeId?: string},
): Promise<User> {
  return db.transaction().execute(async transaction => {
    const isNew = await isFirstArrival(transaction, user.id, changeId);
    if (!isNew || Object.keys(changes).length === 0) {
      return user;
    }
    await transaction
      .updateTable('users')
      .set(changes)
      .where('id', '=', user.id)
      .execute();
    return {...user, ...changes};
  });
}
