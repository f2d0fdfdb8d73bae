import type {Generated, Selectable} from 'kysely';
import type {Tables, Timestamp} from '../../db/tables';
import type {Period, Renewal} from './ReceiptVerifier';

declare module '../../db/tables' {
  interface Tables {
    subscriptions: {storePurchaseId: string; userId: string};
    storePurchases: Period &
      Pick<Renewal, 'nextTier' | 'graceUntil'> & {
        id: Generated<string>;
        store: string;
        purchaseId: string;
        replacesId: string | null;
        outlook: Generated<Renewal['outlook']>;
        renewalStatedAt: Timestamp | null;
      };
  }
}

export type PurchaseRow = Selectable<Tables['storePurchases']>;
