import {IMPORT_LIMITS, type ZipProgress} from '@stridekin/core/api/imports';
import {sum} from '@stridekin/core/numbers';
import {sql} from 'kysely';
import type {Database} from '../../../db/database';
import {MEGABYTE} from '../../../http/files';
import {tooLarge} from '../Refusal';
import type {Archive} from './archiveBytes';
import {tooManyFiles, type Member} from './zipReader';

const MEMBERS_PER_INSERT = 1000;

export const NO_PROGRESS: ZipProgress = {
  total: 0,
  imported: 0,
  merged: 0,
  duplicate: 0,
  refused: 0,
  skipped: 0,
};

export function addToCount(
  db: Database,
  importId: string,
  count: keyof ZipProgress,
  amount: number,
) {
  const counted = sql`(progress ->> ${count})::int + ${amount}`;
  return db
    .updateTable('imports')
    .set({
      progress: sql`progress || jsonb_build_object(${count}::text, ${counted})`,
    })
    .where('id', '=', importId)
    .returning('progress')
    .executeTakeFirstOrThrow();
}

/** Queues an archive's members. Past a limit it throws, to roll that back. */
export async function queueMembers(
  transaction: Database,
  importId: string,
  {id: archiveId, sizeBytes}: Archive,
  members: Member[],
) {
  const {progress} = await addToCount(
    transaction,
    importId,
    'total',
    members.length,
  );
  if (Number(progress?.total) > IMPORT_LIMITS.zipFiles) {
    throw tooManyFiles();
  }

  const unpackedBytes = sum(members.map(({entry}) => entry.uncompressedSize));
  const earlier = await transaction
    .selectFrom('archives')
    .select(eb => eb.fn.sum<number | null>('unpackedBytes').as('bytes'))
    .where('importId', '=', importId)
    .executeTakeFirstOrThrow();
  const {zipUnpackedMb} = IMPORT_LIMITS;
  if (unpackedBytes + (earlier.bytes ?? 0) > zipUnpackedMb * MEGABYTE) {
    throw tooLarge('The unpacked ZIP', zipUnpackedMb);
  }

  await transaction
    .updateTable('archives')
    .set({importId, sizeBytes, unpackedBytes})
    .where('id', '=', archiveId)
    .execute();
  for (let from = 0; from < members.length; from += MEMBERS_PER_INSERT) {
    const rows = members
      .slice(from, from + MEMBERS_PER_INSERT)
      .map(({name, entry, caption}) => ({
        importId,
        archiveId,
        name,
        entry: JSON.stringify(entry),
        caption: caption ? JSON.stringify(caption) : null,
      }));
    await transaction.insertInto('archiveMembers').values(rows).execute();
  }
  return progress;
}
