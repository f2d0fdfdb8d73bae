import type {Timestamp} from '../../db/tables';

declare module '../../db/tables' {
  interface Tables {
    socketPresence: {tokenId: string; connected: boolean; seenAt: Timestamp};
  }
}
