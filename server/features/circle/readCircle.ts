import type {User} from '@stridekin/core/api/account';
import type {Circle} from '@stridekin/core/api/circle';
import type {Database} from '../../db/database';
import {prepare} from '../../db/prepare';
import type {Caller} from '../auth/accessTokens';
import {selectWatched} from '../live/liveViews';
import type {Sender} from '../socket/Connection';
import {presenceOfUser, reachableSince} from '../socket/presence';
import {contactName} from './contacts';
import {selectInvitesTo, toSentInvite} from './invites';

/** The user's members and open invites, in one query since every launch asks. */
const listLinks = prepare(
  (db, {id, email, since}: Record<'id' | 'email' | 'since', string>) =>
    db
      .selectFrom('circleLinks')
      .leftJoin('users', 'users.id', 'circleLinks.memberId')
      .crossJoinLateral(presenceOfUser(since).as('presence'))
      .select(['circleLinks.id', 'ownerId', 'memberId', 'status'])
      .select(['inviteEmail', 'invitedAt', 'reachable', 'lastOnlineAt'])
      .select(contactName.as('name'))
      .where(link => link.or({ownerId: id, inviteEmail: email}))
      .where('status', '!=', 'removed')
      .where('users.deletedAt', 'is', null)
      .orderBy('name')
      .orderBy('inviteEmail')
      .compile(),
);

const listWatched = prepare((db, {memberId}: {memberId: string}) =>
  selectWatched(db, memberId).orderBy('name').compile(),
);

type Links = Awaited<ReturnType<typeof listLinks>>;

function membersAmong(links: Links, user: User): Circle['members'] {
  return links.flatMap(
    ({id, memberId, ownerId, name, reachable, lastOnlineAt}) =>
      memberId && ownerId === user.id
        ? {id: memberId, linkId: id, name, reachable, lastOnlineAt}
        : [],
  );
}

async function invitesAmong(
  db: Database,
  pending: Links,
  user: User,
  now: number,
) {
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
const selectUnderWay = prepare((db, {userId, tokenId}: Sender) =>
  db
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
    .compile(),
);

async function findUnderWay(db: Database, sender: Sender) {
  const [soonest] = await selectUnderWay(db, sender);
  const {shareId = null, id, dueAt} = soonest ?? {};
  return {shareId, timerElsewhere: id && dueAt ? {id, dueAt} : null};
}

export async function readCircle(
  db: Database,
  {user, tokenId}: Pick<Caller, 'user' | 'tokenId'>,
  now: number,
): Promise<Circle> {
  const [links, watched, underWay] = await Promise.all([
    listLinks(db, {id: user.id, email: user.email, since: reachableSince(now)}),
    listWatched(db, {memberId: user.id}),
    findUnderWay(db, {userId: user.id, tokenId}),
  ]);
  const active = links.filter(link => link.status === 'active');
  const pending = links.filter(link => link.status === 'pending');
  return {
    members: membersAmong(active, user),
    watching: watched.map(({id, name, linkId, shareId}) => ({
      id,
      name,
      linkId,
      sharing: shareId !== null,
    })),
    ...(await invitesAmong(db, pending, user, now)),
    ...underWay,
  };
}
