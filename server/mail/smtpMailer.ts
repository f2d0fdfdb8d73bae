import {createTransport} from 'nodemailer';
import type {ServerSettings} from '../settings';
import type {Mailer} from './Mailer';

// nodemailer would keep a waiting athlete for up to ten minutes.
const TIMEOUTS = ['connectionTimeout', 'greetingTimeout', 'socketTimeout'];
const TIMEOUT_MS = 15_000;

export function createSmtpMailer({smtpUrl, mailFrom}: ServerSettings): Mailer {
  const url = new URL(smtpUrl);
  for (const name of TIMEOUTS.filter(each => !url.searchParams.has(each))) {
    url.searchParams.set(name, String(TIMEOUT_MS));
  }
  const transport = createTransport(url.href, {from: mailFrom});
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}
