import {IMPORT_LIMITS} from '@stridekin/core/api/imports';
import {HOUR_MS, isoAt} from '@stridekin/core/clock';
import type {Database} from '../../../db/database';
import {HttpError} from '../../../http/errors';
import {enqueue, type Job} from '../../../jobs/enqueue';
import {logImport, type ArrivedFile} from '../importLog';
import {notAWorkout} from '../Refusal';
import {deleteArchive, storeArchive, type Archive} from './archiveBytes';
import {NO_PROGRESS, queueMembers} from './progress';
import {listMembers, openZip, type Member} from './zipReader';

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
    const logged = await logImport(transaction, arrival, {
      status: 'unpacking',
      progress: NO_PROGRESS,
    });
    const importId = logged.id;
    await enqueue(transaction, importZipJob, {importId});
    const progress = await queueMembers(
      transaction,
      importId,
      archive,
      members,
    );
    return {...logged, progress};
  });
}

export async function finishZipImport(transaction: Database, importId: string) {
  await transaction
    .updateTable('imports')
    .set({status: 'finished'})
    .where('id', '=', importId)
    .execute();
  await transaction
    .deleteFrom('archives')
    .where('importId', '=', importId)
    .execute();
}

/** The job of a killed instance stays locked for four hours. */
export async function resumeZipImports(db: Database) {
  const underWay = await db
    .selectFrom('archives')
    .innerJoin('imports', 'imports.id', 'archives.importId')
    .select('imports.id as importId')
    .where('depth', '=', 1)
    .execute();
  for (const {importId} of underWay) {
    await enqueue(db, importZipJob, {importId});
  }
}

export async function forgetBrokenUploads(db: Database, now: number) {
  await db
    .deleteFrom('archives')
    .where('importId', 'is', null)
    .where('createdAt', '<', isoAt(now - SLOWEST_UPLOAD_MS))
    .execute();
}
