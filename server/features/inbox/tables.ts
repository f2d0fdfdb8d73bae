import type {InboxKind} from '@stridekin/core/api/inbox';
import type {Generated} from 'kysely';
import type {Timestamp} from '../../db/tables';

declare module '../../db/tables' {
  interface Tables {
    inboxItems: {
      id: Generated<string>;
      userId: string;
      senderId: string;
      kind: InboxKind;
      text: string | null;
      alertId: string | null;
      linkId: string | null;
      createdAt: Timestamp;
      acknowledgedAt: Timestamp | null;
      readAt: Timestamp | null;
      emailedAt: Timestamp | null;
      mailRetryAt: Timestamp | null;
    };
  }
}
