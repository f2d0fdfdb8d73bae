import type {Alert} from '@stridekin/core/api/alerts';
import type {Position} from '@stridekin/core/api/circle';
import type {TimerState} from '@stridekin/core/api/socket';
import type {Json, Timestamp} from '../../db/tables';

declare module '../../db/tables' {
  interface Tables {
    sosAlerts: {
      id: string;
      userId: string;
      cause: Alert['cause'];
      position: Json<Position | null>;
      raisedAt: Timestamp;
      createdAt: Timestamp;
      cancelledAt: Timestamp | null;
    };
    backByTimers: {
      id: string;
      userId: string;
      tokenId: string;
      state: TimerState;
      revision: number;
      dueAt: Timestamp;
      alertId: string | null;
      position: Json<Position | null>;
    };
  }
}
