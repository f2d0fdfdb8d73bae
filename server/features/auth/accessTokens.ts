import type {User} from '@stridekin/core/api/account';
import type {TokenKind} from '@stridekin/core/api/endpoint';
import {isoAt} from '@stridekin/core/clock';
import type {Database} from '../../db/database';
import {randomToken, sha256} from '../../secrets';
import {toUser} from '../account/users';

export interface Caller {
  user: User;
  tokenId: string;
  tokenKind: TokenKind;
}

interface Grant {
  userId: string;
  kind: TokenKind;
  /** Without one, the token holds until it is revoked. */
  expiresAt?: string;
}

export async function issueToken(db: Database, grant: Grant, now: number) {
  const token = randomToken();
  const {id} = await db
    .insertInto('accessTokens')
    .values({...grant, tokenHash: sha256(token), createdAt: isoAt(now)})
    .returning('id')
    .executeTakeFirstOrThrow();
  return {token, tokenId: id};
}

export async function findCaller(
  db: Database,
  token: string,
  now: number,
): Promise<Caller | undefined> {
  const row = await db
    .selectFrom('accessTokens')
    .innerJoin('users', 'users.id', 'accessTokens.userId')
    .selectAll('users')
    .select(['accessTokens.id as tokenId', 'kind as tokenKind', 'expiresAt'])
    .where('tokenHash', '=', sha256(token))
    .where('users.deletedAt', 'is', null)
    .executeTakeFirst();
  if (!row || (row.expiresAt !== null && row.expiresAt <= isoAt(now))) {
    return undefined;
  }
  const {tokenId, tokenKind} = row;
  return {user: toUser(row, now), tokenId, tokenKind};
}

export async function revokeToken(db: Database, tokenId: string) {
  await db.deleteFrom('accessTokens').where('id', '=', tokenId).execute();
}
