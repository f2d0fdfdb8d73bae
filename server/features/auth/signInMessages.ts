import {
  APP_SIGN_IN_URL,
  LINK_LIFETIME_MIN,
  openLinkPage,
} from '@stridekin/core/api/auth';
import {html, linkButton, page} from '../../http/html';
import type {Mail} from '../../mail/Mailer';
import type {SignInLink} from './signInLinks';

const TITLE = 'Sign in to Stridekin';
const SMALL_PRINT =
  `The link and the code work once, for ${LINK_LIFETIME_MIN} minutes. ` +
  'If you did not ask for them, you can ignore this email.';

export function signInMail(
  to: string,
  {token, code}: SignInLink,
  publicUrl: string,
): Mail {
  const url = `${publicUrl}${openLinkPage.path}?token=${token}`;
  return {
    to,
    subject: TITLE,
    text: [
      `Open this link on your phone:\n${url}`,
      `Or type this code in the app: ${code}`,
      SMALL_PRINT,
    ].join('\n\n'),
    html: page(
      TITLE,
      html`${linkButton('Sign in on this phone', url)}
        <p>Or type this code in the app:</p>
        <p style="font-size:32px;font-weight:700;letter-spacing:6px">${code}</p>
        <p>${SMALL_PRINT}</p>`,
    ),
  };
}

/** Mail scanners open links, so this page leaves redeeming to the app. */
export function openAppPage(token: string): string {
  const url = `${APP_SIGN_IN_URL}?${new URLSearchParams({token})}`;
  return page(
    TITLE,
    html`${linkButton('Open Stridekin', url)}
      <p>
        Is the app on another device? Type the code from the email there
        instead.
      </p>`,
  );
}
