import type {EventTerms} from '@stridekin/core/api/events';
import type {Generated, Selectable} from 'kysely';
import type {Tables, Timestamp} from '../../db/tables';

declare module '../../db/tables' {
  interface Tables {
    events: EventTerms & {
      id: string;
      ownerId: string;
      joinCode: string;
      createdAt: Timestamp;
      endedAt: Timestamp | null;
    };
    eventParticipants: {
      eventId: string;
      userId: string;
      joinedAt: Timestamp;
      removed: Generated<boolean>;
    };
  }
}

export type EventRow = Selectable<Tables['events']>;
