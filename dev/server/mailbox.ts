import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

export interface ReceivedMail {
  id: number;
  to: string;
  subject: string;
  text: string;
}

/** A real SMTP listener on loopback that keeps what it gets, newest first. */
export async function openMailbox() {
  const mails: ReceivedMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, {envelope}, done) {
      simpleParser(stream).then(({subject = '', text = ''}) => {
        const to = envelope.rcptTo.map(({address}) => address).join(', ');
        mails.unshift({id: mails.length, to, subject, text});
        done();
      }, done);
    },
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    mails,
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    close: () => new Promise<void>(closed => smtp.close(closed)),
  };
}
