import type {Import, ZipProgress} from '@stridekin/core/api/imports';
import type {Generated} from 'kysely';
import type {Json, Timestamp} from '../../db/tables';
import type {Caption} from './formats/recording';
import type {EntryPlace} from './zip/zipReader';

declare module '../../db/tables' {
  interface Tables {
    sportsWatchLinks: {
      userId: string;
      tokenId: string | null;
      lastSyncAt: Timestamp | null;
    };
    imports: {
      id: string;
      userId: string;
      zipId: string | null;
      fileName: string;
      status: Import['status'];
      reason: string | null;
      workoutIds: string[];
      progress: Json<ZipProgress | null>;
      createdAt: Timestamp;
    };
    archives: {
      id: Generated<string>;
      userId: string;
      importId: string | null;
      depth: number;
      sizeBytes: Generated<number>;
      unpackedBytes: Generated<number>;
      createdAt: Timestamp;
    };
    archiveChunks: {archiveId: string; seq: number; bytes: Buffer};
    archiveMembers: {
      id: Generated<number>;
      importId: string;
      archiveId: string;
      name: string;
      entry: Json<EntryPlace>;
      caption: Json<Caption | null>;
    };
  }
}
