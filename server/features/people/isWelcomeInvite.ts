import {sql} from 'kysely';
import type {Database} from '../../db/database';
import {blockedIds} from './known';

/** For a row of `circleLinks`: no block stands between its two sides. */
export function isWelcomeInvite(db: Database) {
  const blockedInvitee = db
    .selectFrom('users as invitee')
    .select('invitee.id')
    .where('invitee.email', '=', sql.ref<string>('circleLinks.inviteEmail'))
    .where('invitee.deletedAt', 'is', null)
    .where('invitee.id', 'in', blockedIds(db, sql.ref('circleLinks.ownerId')));
  return sql<boolean>`not exists ${blockedInvitee}`;
}
