import type {AlertStatus, Recipient} from '../api/alerts';
import {SOS_GIVE_UP_MS} from './limits';

type Delivery = Pick<Recipient, 'reached' | 'emailed'>;

interface Progress {
  recipients: readonly Delivery[];
  cancelled: boolean;
  ageMs: number;
}

/** A mail may lie unread, so only an app's own word makes an alert `sent`. */
export function alertStatus(progress: Progress): AlertStatus {
  const {recipients, cancelled, ageMs} = progress;
  if (cancelled) {
    return 'cancelled';
  }
  if (recipients.length === 0) {
    return 'failed';
  }
  if (recipients.every(member => member.reached)) {
    return 'sent';
  }
  if (recipients.some(member => member.reached || member.emailed)) {
    return 'partial';
  }
  return ageMs < SOS_GIVE_UP_MS ? 'sending' : 'failed';
}

/** "1 of 3 reached, 2 emailed only". */
export function describeReach(recipients: readonly Delivery[]): string {
  const unreached = recipients.filter(member => !member.reached);
  const emailed = unreached.filter(member => member.emailed).length;
  const total = recipients.length;
  const reach = `${total - unreached.length} of ${total} reached`;
  return emailed > 0 ? `${reach}, ${emailed} emailed only` : reach;
}
