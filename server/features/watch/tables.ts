import type {Timestamp} from '../../db/tables';

declare module '../../db/tables' {
  interface Tables {
    pairingCodes: {
      secretHash: Buffer;
      code: string;
      name: string;
      expiresAt: Timestamp;
    };
    companions: {
      userId: string;
      name: string;
      code: string;
      secretHash: Buffer | null;
      lastSyncAt: Timestamp | null;
    };
  }
}
