import type {User} from '@stridekin/core/api/account';
import type {SentInvite} from '@stridekin/core/api/circle';
import {CIRCLE_SIZE, INVITE_LIFETIME_DAYS} from '@stridekin/core/circle/limits';
import {DAY_MS, HOUR_MS, isoAt} from '@stridekin/core/clock';
import type {Database} from '../../db/database';
import {badRequest, conflict} from '../../http/errors';
import {enforceLimit, type RateLimit} from '../../http/rateLimit';
import {enqueue} from '../../jobs/enqueue';
import {postItems} from '../inbox/items';
import {isWelcomeInvite} from '../people/isWelcomeInvite';
import {contactName} from './contacts';
import {INVITE_MAIL} from './inviteMail';
import {withCircleLock} from './lock';

const INVITE_LIFETIME_MS = INVITE_LIFETIME_DAYS * DAY_MS;

const INVITES_PER_NETWORK: RateLimit = {
  counts: 'invites from this network',
  most: 1000,
  windowMs: HOUR_MS,
};
const INVITES_PER_PAIR: RateLimit = {
  counts: 'invites from you to this address',
  most: 5,
  windowMs: DAY_MS,
};
// Enough for a whole club inviting its coach.
const INVITES_PER_ADDRESS: RateLimit = {
  counts: 'invites to this address',
  most: 60,
  windowMs: HOUR_MS,
};

export function toSentInvite(
  link: {id: string; inviteEmail: string; invitedAt: string},
  now: number,
): SentInvite {
  const expiryMs = Date.parse(link.invitedAt) + INVITE_LIFETIME_MS;
  return {
    id: link.id,
    email: link.inviteEmail,
    expiresAt: isoAt(expiryMs),
    expired: expiryMs <= now,
  };
}

/** The invites that these addresses can still accept, with who sent each. */
export function selectInvitesTo(db: Database, emails: string[], now: number) {
  return db
    .selectFrom('circleLinks')
    .innerJoin('users', 'users.id', 'circleLinks.ownerId')
    .select([
      'circleLinks.id',
      'ownerId',
      'users.email',
      contactName.as('name'),
    ])
    .where('inviteEmail', 'in', emails)
    .where('status', '=', 'pending')
    .where('invitedAt', '>', isoAt(now - INVITE_LIFETIME_MS))
    .where(isWelcomeInvite(db))
    .where('users.deletedAt', 'is', null);
}

/** Puts open invites in the inbox of each address's account, once it has one. */
export async function announceInvites(
  db: Database,
  emails: string[],
  now: number,
) {
  const invites = await selectInvitesTo(db, emails, now)
    .innerJoin('users as invited', 'invited.email', 'inviteEmail')
    .leftJoin('inboxItems', 'inboxItems.linkId', 'circleLinks.id')
    .select(['invited.id as userId', 'invitedAt'])
    .where('invited.deletedAt', 'is', null)
    .where('inboxItems.id', 'is', null)
    .execute();
  for (const {id, userId, ownerId, invitedAt} of invites) {
    await postItems(db, [
      {
        kind: 'invite',
        userId,
        senderId: ownerId,
        linkId: id,
        createdAt: invitedAt,
      },
    ]);
  }
}

export const withdrawNotices = (db: Database, linkId: string) =>
  db
    .deleteFrom('inboxItems')
    .where('linkId', '=', linkId)
    .returning('userId')
    .execute();

async function checkRoomFor(
  db: Database,
  ownerId: string,
  email: string,
  now: number,
) {
  const links = await db
    .selectFrom('circleLinks')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .where('status', '!=', 'removed')
    .execute();
  const seated = links.filter(
    link => link.status === 'active' || !toSentInvite(link, now).expired,
  );
  const ownSeat = seated.find(link => link.inviteEmail === email);
  if (ownSeat?.status === 'active') {
    throw conflict('That person is already in your circle.', 'already_member');
  }
  if (!ownSeat && seated.length >= CIRCLE_SIZE) {
    throw conflict(
      `A circle holds ${CIRCLE_SIZE} people, counting open invites. Remove one first.`,
      'circle_full',
    );
  }
}

/** The answer is the same whether or not the address has an account. */
export async function invite(
  db: Database,
  owner: User,
  {email, ip}: {email: string; ip: string},
  now: number,
): Promise<SentInvite> {
  if (email === owner.email) {
    throw badRequest('That is your own address. Invite someone else.');
  }
  await enforceLimit(db, INVITES_PER_NETWORK, ip, now);
  return withCircleLock(db, owner.id, async transaction => {
    await checkRoomFor(transaction, owner.id, email, now);
    await enforceLimit(transaction, INVITES_PER_PAIR, owner.id + email, now);
    await enforceLimit(transaction, INVITES_PER_ADDRESS, email, now);
    const invitedAt = isoAt(now);
    const link = await transaction
      .insertInto('circleLinks')
      .values({
        ownerId: owner.id,
        inviteEmail: email,
        status: 'pending',
        invitedAt,
      })
      .onConflict(open =>
        open
          .columns(['inviteEmail', 'ownerId'])
          .where('status', '!=', 'removed')
          .doUpdateSet({invitedAt}),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    await withdrawNotices(transaction, link.id);
    await announceInvites(transaction, [email], now);
    await enqueue(transaction, INVITE_MAIL, {
      linkId: link.id,
      userId: owner.id,
    });
    return toSentInvite(link, now);
  });
}
