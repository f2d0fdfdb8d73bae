import {APP_SIGN_IN_URL, openLinkPage} from '@stridekin/core/api/auth';
import {useEffect, useState} from 'react';
import type {ReceivedMail} from '../../../server/mailbox';
import {callDevServer} from '../../devApi';
import {Section, type SectionProps} from '../parts';

const POLL_MS = 1000;
const SIGN_IN_LINK = new RegExp(`${openLinkPage.path}(\\?token=\\S+)`);

function useMails(): ReceivedMail[] {
  const [mails, setMails] = useState<ReceivedMail[]>([]);
  useEffect(() => {
    const fetchMails = () =>
      callDevServer<ReceivedMail[]>('/mail').then(setMails, console.warn);
    fetchMails();
    const timer = setInterval(fetchMails, POLL_MS);
    return () => clearInterval(timer);
  }, []);
  return mails;
}

function Letter({mail, simulator}: SectionProps & {mail: ReceivedMail}) {
  const query = SIGN_IN_LINK.exec(mail.text)?.[1];
  return (
    <article>
      <div className="choice">
        <span>
          <b>{mail.subject}</b>
          <p>To {mail.to}</p>
        </span>
        {query && (
          <button onClick={() => simulator.openLink(APP_SIGN_IN_URL + query)}>
            Open link
          </button>
        )}
      </div>
      <p>{mail.text.replaceAll('\n\n', '\n')}</p>
    </article>
  );
}

export default function Mail({simulator}: SectionProps) {
  const mails = useMails();
  return (
    <Section title="Mail inbox">
      <div className="scroller" tabIndex={0}>
        {mails.length === 0 && <p>Mail to any address arrives here.</p>}
        {mails.map(mail => (
          <Letter key={mail.id} mail={mail} simulator={simulator} />
        ))}
      </div>
    </Section>
  );
}
