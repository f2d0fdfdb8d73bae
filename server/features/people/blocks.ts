import type {User} from '@stridekin/core/api/account';
import {isoAt} from '@stridekin/core/clock';
import type {Database} from '../../db/database';
import {badRequest, notFound} from '../../http/errors';
import {findUser} from '../account/users';
import {endLink} from '../circle/links';
import {endFollow, withPairLock} from './follows';

/** The user's own open invite stays: ending it would tell whose address it is. */
async function endCircleLinks(db: Database, user: User, otherId: string) {
  const links = await db
    .selectFrom('circleLinks')
    .select('id')
    .where('status', '!=', 'removed')
    .where(({and, or}) =>
      or([
        and({ownerId: user.id, memberId: otherId}),
        and({ownerId: otherId, inviteEmail: user.email}),
      ]),
    )
    .execute();
  for (const link of links) {
    await endLink(db, user, link.id);
  }
}

export async function block(
  db: Database,
  user: User,
  blockedId: string,
  now: number,
): Promise<void> {
  if (blockedId === user.id) {
    throw badRequest('You cannot block yourself.');
  }
  if (!(await findUser(db, blockedId, now))) {
    throw notFound('person');
  }
  await withPairLock(db, [user.id, blockedId], async transaction => {
    await transaction
      .insertInto('blocks')
      .values({blockerId: user.id, blockedId, createdAt: isoAt(now)})
      .onConflict(known => known.doNothing())
      .execute();
    await endFollow(transaction, {followerId: user.id, followedId: blockedId});
    await endFollow(transaction, {followerId: blockedId, followedId: user.id});
  });
  await endCircleLinks(db, user, blockedId);
}

export async function unblock(db: Database, userId: string, blockedId: string) {
  await db
    .deleteFrom('blocks')
    .where('blockerId', '=', userId)
    .where('blockedId', '=', blockedId)
    .execute();
}
