import {IMPORT_LIMITS} from '@stridekin/core/api/imports';
import {HOUR_MS, isoAt, MINUTE_MS} from '@stridekin/core/clock';
import type {Database} from '../../../db/database';
import {HttpError} from '../../../http/errors';
import {enqueue, type Job} from '../../../jobs/enqueue';
import {logImport, type ArrivedFile} from '../importLog';
import {notAWorkout} from '../Refusal';
import {deleteArchive, storeArchive, type Archive} from './archiveBytes';
import {NO_PROGRESS, queueMembers} from './progress';
import {listMembers, openZip, type Member} from './zipReader';

const STALLED_AFTER_MS = 15 * MINUTE_MS;
const SLOWEST_UPLOAD_MS = 6 * HOUR_MS;

/** Imports a few files and queues itself again, behind all other work. */
export const importZipJob: Job<{importId: string}> = {
  name: 'import_zip',
  priority: 10,
};

export async function storeUploadedZip(
  db: Database,
  zip: AsyncIterable<Buffer>,
  {userId, now}: {userId: string; now: number},
): Promise<Archive> {
  const underWay = await db
    .selectFrom('archives')
    .select('id')
    .where('userId', '=', userId)
    .where('depth', '=', 1)
    .execute();
  if (underWay.length >= IMPORT_LIMITS.zipsAtOnce) {
    throw new HttpError(
      429,
      'rate_limited',
      'Your other ZIPs are still being imported. Send this one when they are done.',
    );
  }
  return storeArchive(db, zip, {userId, depth: 1, now});
}

/** Hands an archive's members to a transaction. A refused archive is deleted. */
export async function withMembers<Result>(
  db: Database,
  archive: Archive,
  work: (transaction: Database, members: Member[]) => Promise<Result>,
): Promise<Result> {
  try {
    const members = await listMembers(await openZip(db, archive));
    return await db
      .transaction()
      .execute(transaction => work(transaction, members));
  } catch (error) {
    await deleteArchive(db, archive.id);
    throw error;
  }
}

export function startZipImport(
  db: Database,
  archive: Archive,
  arrival: ArrivedFile,
) {
  return withMembers(db, archive, async (transaction, members) => {
    if (members.length === 0) {
      throw notAWorkout('This ZIP holds no FIT, TCX or GPX files.');
    }
    const {id: importId} = await logImport(transaction, arrival, {
      status: 'unpacking',
      progress: NO_PROGRESS,
    });
    await enqueue(transaction, importZipJob, {importId});
    return queueMembers(transaction, importId, archive, members);
  });
}

export function finishZipImport(db: Database, importId: string) {
  return db.transaction().execute(async transaction => {
    await transaction
      .updateTable('imports')
      .set({status: 'finished'})
      .where('id', '=', importId)
      .execute();
    await transaction
      .deleteFrom('archives')
      .where('importId', '=', importId)
      .execute();
  });
}

export async function continueZipImport(
  db: Database,
  importId: string,
  now: number,
) {
  await db
    .updateTable('archives')
    .set({touchedAt: isoAt(now)})
    .where('importId', '=', importId)
    .where('depth', '=', 1)
    .execute();
  await enqueue(db, importZipJob, {importId});
}

/** A killed instance leaves half an upload, or a job locked for four hours. */
export async function recoverZipImports(db: Database, now: number) {
  await db
    .deleteFrom('archives')
    .where('importId', 'is', null)
    .where('touchedAt', '<', isoAt(now - SLOWEST_UPLOAD_MS))
    .execute();
  const stalled = await db
    .selectFrom('archives')
    .innerJoin('imports', 'imports.id', 'archives.importId')
    .select('imports.id')
    .where('depth', '=', 1)
    .where('touchedAt', '<', isoAt(now - STALLED_AFTER_MS))
    .execute();
  for (const {id} of stalled) {
    await continueZipImport(db, id, now);
  }
}
