import {INVITE_LIFETIME_DAYS} from '@stridekin/core/circle/limits';
import {
  headlineOf,
  NO_EMERGENCY_SERVICES,
} from '@stridekin/core/circle/wording';
import type {Database} from '../../db/database';
import type {Job} from '../../jobs/enqueue';
import type {Mailer} from '../../mail/Mailer';
import {isWelcomeInvite} from '../people/isWelcomeInvite';
import {sendCircleMail} from './circleMail';
import {contactName} from './contacts';

export const INVITE_MAIL: Job<{linkId: string; userId: string}> = {
  name: 'send_invite_mail',
  maxAttempts: 10,
};

export async function sendInviteMail(
  db: Database,
  mailer: Mailer,
  linkId: string,
) {
  const invite = await db
    .selectFrom('circleLinks')
    .innerJoin('users', 'users.id', 'circleLinks.ownerId')
    .select(['inviteEmail', 'users.email', contactName.as('name')])
    .where('circleLinks.id', '=', linkId)
    .where('status', '=', 'pending')
    .where(isWelcomeInvite(db))
    .where('users.deletedAt', 'is', null)
    .executeTakeFirst();
  if (!invite) {
    return;
  }
  const {name, email} = invite;
  const sender = name === email ? email : `${name} (${email})`;
  await sendCircleMail(mailer, {
    to: invite.inviteEmail,
    subject: headlineOf('invite', name),
    paragraphs: [
      `${sender} would like you to watch over their runs and walks. In their trusted circle you see where they are while they share it, and get their SOS alerts. ${NO_EMERGENCY_SERVICES}`,
      `To join, get Stridekin from the App Store or Google Play, sign in as ${invite.inviteEmail}, and accept under Circle. It is free, and you need not run or set a goal.`,
      `The invite lasts ${INVITE_LIFETIME_DAYS} days. If you do not know the sender, you can ignore this email.`,
    ],
  });
}
