import type {User} from '@stridekin/core/api/account';
import {isoAt} from '@stridekin/core/clock';
import type {Database} from '../../db/database';
import {HttpError, notFound} from '../../http/errors';
import {postItems} from '../inbox/items';
import {isWelcomeInvite} from '../people/isWelcomeInvite';
import {signalChange} from '../socket/signals';
import {toSentInvite, withdrawNotices} from './invites';
import {withCircleLock} from './lock';

type Account = Pick<User, 'id' | 'email'>;

export async function accept(
  db: Database,
  member: Account,
  linkId: string,
  now: number,
): Promise<void> {
  const find = (from: Database) =>
    from
      .selectFrom('circleLinks')
      .innerJoin('users', 'users.id', 'circleLinks.ownerId')
      .selectAll('circleLinks')
      .where('circleLinks.id', '=', linkId)
      .where('inviteEmail', '=', member.email)
      .where(isWelcomeInvite(from))
      .where(link => link.or({status: 'pending', memberId: member.id}))
      .where('status', '!=', 'removed')
      .where('users.deletedAt', 'is', null)
      .executeTakeFirstOrThrow(() => notFound('invite'));

  const {ownerId} = await find(db);
  await withCircleLock(db, ownerId, async transaction => {
    const link = await find(transaction);
    if (link.status === 'active') {
      return;
    }
    if (toSentInvite(link, now).expired) {
      const message = 'That invite has expired. Ask for a new one.';
      throw new HttpError(410, 'invite_expired', message);
    }
    await transaction
      .updateTable('circleLinks')
      .set({status: 'active', memberId: member.id})
      .where('id', '=', linkId)
      .execute();
    await withdrawNotices(transaction, linkId);
    await postItems(transaction, [
      {
        kind: 'joined',
        userId: ownerId,
        senderId: member.id,
        linkId,
        createdAt: isoAt(now),
      },
    ]);
    await signalChange(transaction, 'circle', [ownerId, member.id]);
  });
}

/**
 * Either side may end a link. The member loses the athlete's alerts with it.
 * With `tellAt`, an athlete hears of a member who leaves; a block stays silent.
 */
export async function endLink(
  db: Database,
  user: Account,
  linkId: string,
  {tellAt}: {tellAt?: number} = {},
) {
  const link = await db
    .selectFrom('circleLinks')
    .select('ownerId')
    .where('id', '=', linkId)
    .where(side => side.or({ownerId: user.id, inviteEmail: user.email}))
    .executeTakeFirst();
  if (!link) {
    return;
  }
  await withCircleLock(db, link.ownerId, async transaction => {
    const ended = await transaction
      .updateTable('circleLinks')
      .set({status: 'removed'})
      .where('id', '=', linkId)
      .where('status', '!=', 'removed')
      .returning('memberId')
      .executeTakeFirst();
    const noticed = await withdrawNotices(transaction, linkId);
    const affected = new Set([
      link.ownerId,
      ...noticed.map(item => item.userId),
    ]);
    if (ended?.memberId) {
      affected.add(ended.memberId);
      await transaction
        .deleteFrom('inboxItems')
        .where('senderId', '=', link.ownerId)
        .where('userId', '=', ended.memberId)
        .where('alertId', 'is not', null)
        .execute();
    }
    if (tellAt && ended?.memberId === user.id) {
      await postItems(transaction, [
        {
          kind: 'left',
          userId: link.ownerId,
          senderId: user.id,
          createdAt: isoAt(tellAt),
        },
      ]);
    }
    await signalChange(transaction, 'circle', [...affected]);
    await signalChange(transaction, 'alerts', [...affected]);
  });
}

/** What deleting the account's row leaves behind: invites to its address. */
export async function forgetInvitesTo(db: Database, email: string) {
  await db
    .deleteFrom('circleLinks')
    .where('inviteEmail', '=', email)
    .where('memberId', 'is', null)
    .execute();
}
