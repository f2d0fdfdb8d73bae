import {getAccount, type User} from '@stridekin/core/api/account';
import type {StoreEvent} from '../../../billing/localPurchases';
import {callDevServer, SERVER_URL} from '../../devApi';
import {Section, type SectionProps} from '../parts';

const LABELS: Record<StoreEvent, string> = {
  manage: 'Cancel or resume',
  decline: 'Decline the card',
  expire: 'Expire now',
  refund: 'Refund',
};

export default function LocalStore({simulator}: SectionProps) {
  async function cause(event: string) {
    const reply = await fetch(`${SERVER_URL}${getAccount.path}`, {
      headers: {Authorization: `Bearer ${simulator.token.get()}`},
    });
    if (reply.ok) {
      const user: User = await reply.json();
      await callDevServer('/store/events', {userId: user.id, event});
      // On a phone, the app learns of it when it next comes to the front.
      document.dispatchEvent(new Event('visibilitychange'));
    }
  }

  return (
    <Section title="The store, for this account">
      <div className="pairs">
        {Object.entries(LABELS).map(([event, label]) => (
          <button key={event} onClick={() => cause(event)}>
            {label}
          </button>
        ))}
      </div>
    </Section>
  );
}
