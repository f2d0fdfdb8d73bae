import {BILLING_GOES_ON} from '@stridekin/core/account/deletion';
import {LINK_LIFETIME_MIN} from '@stridekin/core/api/auth';
import {openDeletionLink} from '@stridekin/core/api/deletionPages';
import {html, linkButton, page} from '../../http/html';
import type {Mail} from '../../mail/Mailer';

const SUBJECT = 'Deleting your Stridekin account';
const NOT_YOU = 'If you did not ask for this, you can ignore this email.';

export function deletionMail(
  to: string,
  token: string,
  publicUrl: string,
): Mail {
  const url = `${publicUrl}${openDeletionLink.path}?token=${token}`;
  const smallPrint = `The link works for ${LINK_LIFETIME_MIN} minutes, and opening it deletes nothing yet. ${NOT_YOU}`;
  return {
    to,
    subject: SUBJECT,
    text: [
      `To delete your account, confirm it here:\n${url}`,
      BILLING_GOES_ON,
      smallPrint,
    ].join('\n\n'),
    html: page(
      SUBJECT,
      html`${linkButton('Continue to confirm', url)}
        <p>${BILLING_GOES_ON}</p>
        <p>${smallPrint}</p>`,
    ),
  };
}

export function noAccountMail(to: string): Mail {
  const text = `No Stridekin account uses this address, so there is nothing to delete. If you sign in with another address, ask again with that one. ${NOT_YOU}`;
  return {
    to,
    subject: SUBJECT,
    text,
    html: page(SUBJECT, html`<p>${text}</p>`),
  };
}
