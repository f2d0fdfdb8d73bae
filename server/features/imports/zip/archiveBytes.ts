import {Readable} from 'node:stream';
import {isoAt} from '@stridekin/core/clock';
import {RandomAccessReader} from 'yauzl';
import type {Database} from '../../../db/database';

const CHUNK_BYTES = 256 * 1024;

export interface Archive {
  id: string;
  depth: number;
  sizeBytes: number;
}

async function* inChunks(source: AsyncIterable<Buffer>) {
  let parts: Buffer[] = [];
  let length = 0;
  for await (const part of source) {
    parts.push(part);
    length += part.length;
    if (length >= CHUNK_BYTES) {
      let rest = Buffer.concat(parts);
      for (; rest.length >= CHUNK_BYTES; rest = rest.subarray(CHUNK_BYTES)) {
        yield rest.subarray(0, CHUNK_BYTES);
      }
      parts = [rest];
      length = rest.length;
    }
  }
  yield Buffer.concat(parts);
}

export async function deleteArchive(db: Database, archiveId: string) {
  await db.deleteFrom('archives').where('id', '=', archiveId).execute();
}

/** Streams a ZIP into the database, where any instance can read it. */
export async function storeArchive(
  db: Database,
  source: AsyncIterable<Buffer>,
  {userId, depth, now}: {userId: string; depth: number; now: number},
): Promise<Archive> {
  const {id} = await db
    .insertInto('archives')
    .values({userId, depth, createdAt: isoAt(now)})
    .returning('id')
    .executeTakeFirstOrThrow();
  let sizeBytes = 0;
  try {
    for await (const bytes of inChunks(source)) {
      await db
        .insertInto('archiveChunks')
        .values({archiveId: id, seq: sizeBytes / CHUNK_BYTES, bytes})
        .execute();
      sizeBytes += bytes.length;
    }
  } catch (error) {
    await deleteArchive(db, id);
    throw error;
  }
  return {id, depth, sizeBytes};
}

/** The database failed, which says nothing about the ZIP. */
export class ArchiveUnavailable extends Error {}

/** Lets yauzl seek in a stored ZIP, with one chunk in memory at a time. */
export class ArchiveReader extends RandomAccessReader {
  private held?: {seq: number; bytes: Buffer};

  constructor(
    private readonly db: Database,
    private readonly archive: Archive,
  ) {
    super();
  }

  override _readStreamForRange(start: number, end: number): Readable {
    return Readable.from(this.range(start, end), {objectMode: false});
  }

  private async *range(start: number, end: number) {
    const stop = Math.min(end, this.archive.sizeBytes);
    for (let at = start; at < stop;) {
      const {bytes} = await this.chunk(Math.floor(at / CHUNK_BYTES));
      const offset = at % CHUNK_BYTES;
      const part = bytes.subarray(offset, offset + stop - at);
      at += part.length;
      yield part;
    }
  }

  private async chunk(seq: number) {
    if (this.held?.seq !== seq) {
      this.held = await this.db
        .selectFrom('archiveChunks')
        .select(['seq', 'bytes'])
        .where('archiveId', '=', this.archive.id)
        .where('seq', '=', seq)
        .executeTakeFirstOrThrow()
        .catch(cause => {
          throw new ArchiveUnavailable('Cannot read a stored ZIP', {cause});
        });
    }
    return this.held;
  }
}
