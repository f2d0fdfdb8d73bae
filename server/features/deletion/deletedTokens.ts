import type {Database} from '../../db/database';
import {sha256} from '../../secrets';

export async function rememberTokensOf(db: Database, userId: string) {
  await db
    .insertInto('deletedTokens')
    .expression(
      db
        .selectFrom('accessTokens')
        .select('tokenHash')
        .where('userId', '=', userId),
    )
    .execute();
}

export async function isOfDeletedAccount(db: Database, token: string) {
  const known = await db
    .selectFrom('deletedTokens')
    .select('tokenHash')
    .where('tokenHash', '=', sha256(token))
    .executeTakeFirst();
  return known !== undefined;
}
