import {IMPORT_LIMITS} from '@stridekin/core/api/imports';
import type {ZipFile} from 'yauzl';
import type {Database} from '../../../db/database';
import {findUser} from '../../account/users';
import type {FileParser} from '../FileParser';
import {importFile, type FileEnding, type Importer} from '../importFile';
import {logImport} from '../importLog';
import {receive} from '../receive';
import {asRefusal, Refusal} from '../Refusal';
import {storeArchive, type Archive} from './archiveBytes';
import {addToCount, queueMembers} from './progress';
import {continueZipImport, finishZipImport, withMembers} from './zipImports';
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
function settle(
  {db, user, now}: Importer,
  member: QueuedMember,
  ending?: FileEnding,
) {
  const {importId: zipId, name: fileName} = member;
  return db.transaction().execute(async transaction => {
    if (!(await takeOffQueue(transaction, member))) {
      return;
    }
    await addToCount(transaction, zipId, ending?.status ?? 'skipped', 1);
    if (ending) {
      const arrival = {userId: user.id, fileName, zipId, now};
      await logImport(transaction, arrival, ending);
    }
  });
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
  const {entry, userId, depth} = member;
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
      await settle(importer, member, await importFile(importer, file.bytes));
    }
  } catch (error) {
    const {code, message: reason} = asRefusal(error);
    const refused = {status: 'refused', reason} as const;
    await settle(
      importer,
      member,
      code === 'not_a_workout' ? undefined : refused,
    );
  }
}

/** One step of a ZIP's import. Each file is settled alone, so it can resume. */
export async function importNextMembers(
  {db, parser, now}: {db: Database; parser: FileParser; now: number},
  importId: string,
): Promise<void> {
  const members = await nextMembers(db, importId);
  const [first] = members;
  const user = first && (await findUser(db, first.userId, now));
  if (!first || !user) {
    return finishZipImport(db, importId);
  }
  const zip = await openZip(db, {...first, id: first.archiveId});
  let bytesLeft = PACKED_BYTES_PER_STEP;
  for (const member of members) {
    if (member.archiveId === first.archiveId && bytesLeft > 0) {
      await importMember({db, parser, user, now}, zip, member);
      bytesLeft -= member.entry.compressedSize;
    }
  }
  await continueZipImport(db, importId, now);
}
