import {IMPORT_LIMITS} from '@stridekin/core/api/imports';
import type {ZipFile} from 'yauzl';
import {unlessLocked, type Database} from '../../../db/database';
import {enqueue} from '../../../jobs/enqueue';
import {findUser} from '../../account/users';
import {importFile, type FileEnding, type Importer} from '../importFile';
import {logImport} from '../importLog';
import {receive} from '../receive';
import {asRefusal, Refusal} from '../Refusal';
import {storeArchive, type Archive} from './archiveBytes';
import {addToCount, queueMembers} from './progress';
import {finishZipImport, importZipJob, withMembers} from './zipImports';
import {openZip, readMember} from './zipReader';

// A step takes about a second, so that no other job waits longer for a slot.
const FILES_PER_STEP = 25;
const PACKED_BYTES_PER_STEP = 1024 * 1024;

function nextMembers(db: Database, importId: string) {
  return db
    .selectFrom('archiveMembers as members')
    .innerJoin('archives', 'archives.id', 'members.archiveId')
    .selectAll('members')
    .select(['userId', 'depth', 'sizeBytes'])
    .where('members.importId', '=', importId)
    .orderBy('members.id')
    .limit(FILES_PER_STEP)
    .execute();
}

type QueuedMember = Awaited<ReturnType<typeof nextMembers>>[number];

/** False if a repeat of this job has dealt with the member meanwhile. */
async function takeOffQueue(transaction: Database, {id}: QueuedMember) {
  const {numDeletedRows} = await transaction
    .deleteFrom('archiveMembers')
    .where('id', '=', id)
    .executeTakeFirst();
  return numDeletedRows > 0;
}

/** With no ending, the member was no workout and is passed over. */
async function settle(
  transaction: Database,
  member: QueuedMember,
  ending: FileEnding | null,
  now: number,
) {
  const {importId: zipId, userId, name: fileName} = member;
  if (!(await takeOffQueue(transaction, member))) {
    return;
  }
  await addToCount(transaction, zipId, ending?.status ?? 'skipped', 1);
  if (ending) {
    await logImport(transaction, {userId, fileName, zipId, now}, ending);
  }
}

function replaceByItsMembers(db: Database, member: QueuedMember, zip: Archive) {
  return withMembers(db, zip, async (transaction, members) => {
    if (await takeOffQueue(transaction, member)) {
      await addToCount(transaction, member.importId, 'total', -1);
      await queueMembers(transaction, member.importId, zip, members);
    }
  });
}

async function importMember(
  importer: Importer,
  zip: ZipFile,
  member: QueuedMember,
) {
  const {db, now} = importer;
  const {entry, caption, userId, depth} = member;
  const storeInnerZip = (bytes: AsyncIterable<Buffer>) => {
    if (depth >= IMPORT_LIMITS.zipDepth) {
      throw new Refusal(
        'too_large',
        'This ZIP lies inside too many others. Import it by itself.',
      );
    }
    return storeArchive(db, bytes, {userId, depth: depth + 1, now});
  };
  try {
    const source = readMember(zip, entry);
    const file = await receive(source, entry.uncompressedSize, storeInnerZip);
    if ('archive' in file) {
      await replaceByItsMembers(db, member, file.archive);
    } else {
      await importFile(importer, {...file, caption}, (transaction, ending) =>
        settle(transaction, member, ending, now),
      );
    }
  } catch (error) {
    const {code, message: reason} = asRefusal(error);
    const ending: FileEnding | null =
      code === 'not_a_workout' ? null : {status: 'refused', reason};
    await db
      .transaction()
      .execute(transaction => settle(transaction, member, ending, now));
  }
}

/** False when none is left. Each file is settled alone, so a step can resume. */
async function importNextMembers(
  {db, parser, routeWork, now}: Omit<Importer, 'user'>,
  importId: string,
): Promise<boolean> {
  const members = await nextMembers(db, importId);
  const [first] = members;
  const user = first && (await findUser(db, first.userId, now));
  if (!first || !user) {
    return false;
  }
  const zip = await openZip(db, {...first, id: first.archiveId});
  let bytesLeft = PACKED_BYTES_PER_STEP;
  for (const member of members) {
    if (member.archiveId === first.archiveId && bytesLeft > 0) {
      await importMember({db, parser, routeWork, user, now}, zip, member);
      bytesLeft -= member.entry.compressedSize;
    }
  }
  return true;
}

/** The lock dies with its instance, and a job that finds it held is surplus. */
export function advanceZipImport(
  importer: Omit<Importer, 'user'>,
  importId: string,
): Promise<void> {
  return unlessLocked(importer.db, `zip:${importId}`, async transaction => {
    if (await importNextMembers(importer, importId)) {
      await enqueue(transaction, importZipJob, {importId});
    } else {
      await finishZipImport(transaction, importId);
    }
  });
}
