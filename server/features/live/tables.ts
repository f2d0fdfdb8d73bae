import type {Position} from '@stridekin/core/api/circle';
import type {Activity} from '@stridekin/core/workout/activity';
import type {Generated} from 'kysely';
import type {Json, Timestamp} from '../../db/tables';

declare module '../../db/tables' {
  interface Tables {
    liveSessions: {
      id: Generated<string>;
      userId: string;
      tokenId: string;
      active: boolean;
      startedAt: Timestamp;
      activity: Activity | null;
      position: Json<Position | null>;
    };
  }
}
