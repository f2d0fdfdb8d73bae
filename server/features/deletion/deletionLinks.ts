import {LINK_LIFETIME_MIN} from '@stridekin/core/api/auth';
import {isoAt, MINUTE_MS} from '@stridekin/core/clock';
import type {Database} from '../../db/database';
import {HttpError} from '../../http/errors';
import {randomToken, sha256} from '../../secrets';

/** The link's token, or null when the address has no account. */
export async function createDeletionLink(
  db: Database,
  email: string,
  now: number,
): Promise<string | null> {
  const token = randomToken();
  const expiresAt = isoAt(now + LINK_LIFETIME_MIN * MINUTE_MS);
  const ofAccount = db
    .selectFrom('users')
    .select(({val}) => [
      'id',
      val(sha256(token)).as('tokenHash'),
      val(expiresAt).as('expiresAt'),
    ])
    .where('email', '=', email)
    .where('deletedAt', 'is', null);
  const link = await db
    .insertInto('deletionLinks')
    .columns(['userId', 'tokenHash', 'expiresAt'])
    .expression(ofAccount)
    .returning('userId')
    .executeTakeFirst();
  return link ? token : null;
}

const expired = () =>
  new HttpError(
    410,
    'link_expired',
    'That link has expired or was already used. You can ask for a new one.',
  );

export function accountOfLink(db: Database, token: string, now: number) {
  return db
    .selectFrom('deletionLinks')
    .innerJoin('users', 'users.id', 'deletionLinks.userId')
    .select(['users.id', 'users.email'])
    .where('tokenHash', '=', sha256(token))
    .where('expiresAt', '>', isoAt(now))
    .executeTakeFirstOrThrow(expired);
}

export async function forgetExpiredDeletionLinks(db: Database, now: number) {
  await db
    .deleteFrom('deletionLinks')
    .where('expiresAt', '<', isoAt(now))
    .execute();
}
