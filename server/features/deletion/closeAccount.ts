import {isoAt} from '@stridekin/core/clock';
import type {Database} from '../../db/database';
import {enqueue} from '../../jobs/enqueue';
import {circleContactIds} from '../circle/contacts';
import {forgetInvitesTo} from '../circle/links';
import {leaveAllEvents} from '../events/participation';
import {signalChange} from '../socket/signals';
import {rememberTokensOf} from './deletedTokens';
import {ERASE_ACCOUNTS} from './eraseAccounts';

async function leaveAllCircles(db: Database, userId: string) {
  const contacts = await circleContactIds(db, userId).execute();
  const contactIds = contacts.map(contact => contact.id);
  await db
    .deleteFrom('circleLinks')
    .where(side => side.or({ownerId: userId, memberId: userId}))
    .execute();
  await signalChange(db, 'circle', contactIds);
  await signalChange(db, 'alerts', contactIds);
}

/**
 * Signs the user out everywhere and hides them at once; a job erases the rest.
 * Whatever is keyed by their address goes now, because from here on that address
 * may belong to a new account.
 */
export function closeAccount(db: Database, userId: string, now: number) {
  return db.transaction().execute(async transaction => {
    const closed = await transaction
      .updateTable('users')
      .set({deletedAt: isoAt(now)})
      .where('id', '=', userId)
      .where('deletedAt', 'is', null)
      .returning('email')
      .executeTakeFirst();
    if (!closed) {
      return;
    }
    await rememberTokensOf(transaction, userId);
    for (const table of ['accessTokens', 'deletionLinks'] as const) {
      await transaction
        .deleteFrom(table)
        .where('userId', '=', userId)
        .execute();
    }
    await transaction
      .deleteFrom('signInLinks')
      .where('email', '=', closed.email)
      .execute();
    await forgetInvitesTo(transaction, closed.email);
    await leaveAllCircles(transaction, userId);
    await leaveAllEvents(transaction, userId);
    await enqueue(transaction, ERASE_ACCOUNTS, {});
  });
}
