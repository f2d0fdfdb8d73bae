import type {Generated} from 'kysely';
import type {Timestamp} from '../../db/tables';

declare module '../../db/tables' {
  interface Tables {
    circleLinks: {
      id: Generated<string>;
      ownerId: string;
      memberId: string | null;
      inviteEmail: string;
      status: 'pending' | 'active' | 'removed';
      invitedAt: Timestamp;
    };
  }
}
