import type {Timestamp} from '../../db/tables';

declare module '../../db/tables' {
  interface Tables {
    deletionLinks: {tokenHash: Buffer; userId: string; expiresAt: Timestamp};
    deletedTokens: {tokenHash: Buffer};
  }
}
