import type {User} from '@stridekin/core/api/account';
import type {Circle} from '@stridekin/core/api/circle';
import type {Database} from '../../db/database';
import type {Caller} from '../auth/accessTokens';
import {selectWatched} from '../live/liveViews';
import type {Sender} from '../socket/Connection';
import {presenceOfUser} from '../socket/presence';
import {contactName} from './contacts';
import {selectInvitesTo, toSentInvite} from './invites';

function listMembers(db: Database, ownerId: string, now: number) {
  return db
    .selectFrom('circleLinks')
    .innerJoin('users', 'users.id', 'circleLinks.memberId')
    .crossJoinLateral(presenceOfUser(now).as('presence'))
    .select(['users.id', contactName.as('name'), 'circleLinks.id as linkId'])
    .selectAll('presence')
    .where('ownerId', '=', ownerId)
    .where('status', '=', 'active')
    .where('users.deletedAt', 'is', null)
    .orderBy('name')
    .execute();
}

async function listInvites(db: Database, user: User, now: number) {
  const pending = await db
    .selectFrom('circleLinks')
    .selectAll()
    .where(link => link.or({ownerId: user.id, inviteEmail: user.email}))
    .where('status', '=', 'pending')
    .orderBy('inviteEmail')
    .execute();
  const sent = pending.filter(link => link.ownerId === user.id);
  // Every launch reads the circle, and hardly any finds an invite to look into.
  const received =
    pending.length > sent.length
      ? await selectInvitesTo(db, [user.email], now)
          .orderBy('invitedAt', 'desc')
          .execute()
      : [];
  return {
    sentInvites: sent.map(link => toSentInvite(link, now)),
    receivedInvites: received.map(({id, ownerId, name, email}) => ({
      id,
      from: {id: ownerId, name, email},
    })),
  };
}

/** The running share, and a timer that another of the athlete's phones set. */
async function findUnderWay(db: Database, {userId, tokenId}: Sender) {
  const {shareId, id, dueAt} = await db
    .selectFrom('users')
    .leftJoin('liveSessions as share', share =>
      share.on('share.userId', '=', userId).on('share.active', '=', true),
    )
    .leftJoin('backByTimers as timer', timer =>
      timer
        .on('timer.userId', '=', userId)
        .on('timer.tokenId', '!=', tokenId)
        .on('timer.state', '=', 'running'),
    )
    .select(['share.id as shareId', 'timer.id', 'timer.dueAt'])
    .where('users.id', '=', userId)
    .orderBy('timer.dueAt')
    .executeTakeFirstOrThrow();
  return {shareId, timerElsewhere: id && dueAt ? {id, dueAt} : null};
}

export async function readCircle(
  db: Database,
  {user, tokenId}: Pick<Caller, 'user' | 'tokenId'>,
  now: number,
): Promise<Circle> {
  const invites = await listInvites(db, user, now);
  const [members, watched, underWay] = await Promise.all([
    listMembers(db, user.id, now),
    selectWatched(db, user.id).orderBy('name').execute(),
    findUnderWay(db, {userId: user.id, tokenId}),
  ]);
  return {
    members,
    watching: watched.map(({id, name, linkId, shareId}) => ({
      id,
      name,
      linkId,
      sharing: shareId !== null,
    })),
    ...invites,
    ...underWay,
  };
}
