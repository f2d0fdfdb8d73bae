import type {TokenKind} from '@stridekin/core/api/endpoint';
import type {Generated} from 'kysely';
import type {Timestamp} from '../../db/tables';

declare module '../../db/tables' {
  interface Tables {
    accessTokens: {
      id: Generated<string>;
      tokenHash: Buffer;
      userId: string;
      kind: TokenKind;
      createdAt: Timestamp;
      expiresAt: Timestamp | null;
    };
    signInLinks: {
      tokenHash: Buffer;
      email: string;
      codeHash: Buffer;
      wrongTries: Generated<number>;
      expiresAt: Timestamp;
    };
  }
}
