import type {Generated, Selectable} from 'kysely';
import type {Tables, Timestamp} from '../../db/tables';
import type {Period, Renewal} from './ReceiptVerifier';

declare module '../../db/tables' {
  interface Tables {
    subscriptions: Period &
      Pick<Renewal, 'nextTier' | 'graceUntil'> & {
        store: string;
        purchaseId: string;
        userId: string;
        replacesId: string | null;
        outlook: Generated<Renewal['outlook']>;
        renewalStatedAt: Timestamp | null;
      };
  }
}

export type SubscriptionRow = Selectable<Tables['subscriptions']>;
