import {
  BILLING_GOES_ON,
  DELETION_REMOVES,
} from '@stridekin/core/account/deletion';
import {BUTTON_STYLE, html, page, type Html} from '../../http/html';

export const CONFIRMATION_WORD = 'DELETE';

const TITLE = 'Delete your account';
const INPUT_STYLE =
  'display:block;box-sizing:border-box;width:100%;margin-top:6px;padding:12px;' +
  'border:1px solid #7A8890;border-radius:10px;font:inherit';
const PROBLEM_STYLE = 'color:#A82020';
const WARNING_STYLE = 'padding:12px;border-radius:10px;background:#FFE0B2';
const DANGER_STYLE = `${BUTTON_STYLE};background:#C62E2E`;

const BILLING_WARNING = html`<p style="${WARNING_STYLE}">
  ${BILLING_GOES_ON}
</p>`;

const problemLine = (problem?: string): Html[] =>
  problem
    ? [html`<p role="alert" style="${PROBLEM_STYLE}">${problem}</p>`]
    : [];

export function askForEmailPage(problem?: string): string {
  return page(
    TITLE,
    html`<p>${DELETION_REMOVES}</p>
      ${BILLING_WARNING}
      <form method="post" action="delete">
        <label>
          The email address that you sign in with
          <input
            name="email"
            type="email"
            autocomplete="email"
            required
            style="${INPUT_STYLE}" />
        </label>
        ${problemLine(problem)}
        <p>
          <button style="${BUTTON_STYLE}">Email me a link to confirm</button>
        </p>
      </form>`,
  );
}

export function checkEmailPage(email: string): string {
  return page(
    'Check your email',
    html`<p style="overflow-wrap:anywhere">
      We have written to ${email}. Nothing is deleted until you confirm.
    </p>`,
  );
}

/** Mail scanners open links and even press buttons, but they do not type. */
export function confirmationPage(email: string, problem?: string): string {
  return page(
    TITLE,
    html`<p style="overflow-wrap:anywhere"><b>${email}</b></p>
      <p>${DELETION_REMOVES} This cannot be undone.</p>
      ${BILLING_WARNING}
      <form method="post">
        <label>
          Type ${CONFIRMATION_WORD} to confirm
          <input
            name="word"
            autocomplete="off"
            maxlength="100"
            required
            style="${INPUT_STYLE}" />
        </label>
        ${problemLine(problem)}
        <p><button style="${DANGER_STYLE}">Delete my account</button></p>
      </form>`,
  );
}

export function deletedPage(): string {
  return page(
    'Your account is deleted',
    html`<p>
        You are signed out everywhere. Your phone clears its copy when the app
        is next online. On a watch, remove the app.
      </p>
      ${BILLING_WARNING}`,
  );
}
