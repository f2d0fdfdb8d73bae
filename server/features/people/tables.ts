import type {Generated} from 'kysely';
import type {Timestamp} from '../../db/tables';

declare module '../../db/tables' {
  interface Tables {
    follows: {
      followerId: string;
      followedId: string;
      approved: Generated<boolean>;
      createdAt: Timestamp;
    };
    blocks: {blockerId: string; blockedId: string; createdAt: Timestamp};
  }
}
