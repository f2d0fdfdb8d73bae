import {html, linkButton, page} from '../../http/html';
import type {Mailer} from '../../mail/Mailer';

export type Paragraph = string | {label: string; url: string};

interface CircleMail {
  to: string;
  subject: string;
  paragraphs: Paragraph[];
}

const toText = (part: Paragraph) =>
  typeof part === 'string' ? part : `${part.label}: ${part.url}`;

const toHtml = (part: Paragraph) =>
  typeof part === 'string'
    ? html`<p>${part}</p>`
    : linkButton(part.label, part.url);

export async function sendCircleMail(
  mailer: Mailer,
  {to, subject, paragraphs}: CircleMail,
): Promise<void> {
  const mail = {
    to,
    subject,
    text: paragraphs.map(toText).join('\n\n'),
    html: page(subject, html`${paragraphs.map(toHtml)}`),
  };
  await mailer.send(mail).catch(({code}: NodeJS.ErrnoException) => {
    // A job's error is logged, and the mail server's may quote the address.
    throw new Error(`Mail was not accepted (${code}); check SMTP_URL.`);
  });
}
