import path from 'node:path';
import {setImmediate} from 'node:timers/promises';
import {IMPORT_LIMITS} from '@stridekin/core/api/imports';
import {cleanText} from '@stridekin/core/text';
import {Entry, fromRandomAccessReaderPromise, type ZipFile} from 'yauzl';
import type {Database} from '../../../db/database';
import type {Caption} from '../formats/recording';
import {damaged, Refusal} from '../Refusal';
import {ArchiveReader, ArchiveUnavailable, type Archive} from './archiveBytes';
import {isStravaTable, readCaptions} from './stravaTable';

/** What is needed to read a member later, without listing the ZIP again. */
export type EntryPlace = Pick<
  Entry,
  | 'relativeOffsetOfLocalHeader'
  | 'compressedSize'
  | 'uncompressedSize'
  | 'compressionMethod'
  | 'generalPurposeBitFlag'
>;

export interface Member {
  name: string;
  entry: EntryPlace;
  caption?: Caption;
}

/** Folders, and what exports hold besides workouts. The rest is looked into. */
const PASSED_OVER =
  /\/$|(^|\/)\.[^/]*$|\.(jpe?g|png|gif|heic|webp|mp4|mov|csv|json|html?|pdf|txt|md)$/i;

const ENTRIES_BETWEEN_BREATHS = 50;

export const isZip = (head: Buffer) => head.toString('latin1', 0, 2) === 'PK';

export const tooManyFiles = () =>
  new Refusal(
    'too_large',
    `The ZIP holds more than ${IMPORT_LIMITS.zipFiles.toLocaleString('en')} files. Split it up.`,
  );

function blameTheZip(error: unknown): never {
  throw error instanceof ArchiveUnavailable || error instanceof Refusal
    ? error
    : damaged('is an incomplete or damaged ZIP');
}

export function openZip(db: Database, archive: Archive): Promise<ZipFile> {
  const reader = new ArchiveReader(db, archive);
  return fromRandomAccessReaderPromise(reader, archive.sizeBytes, {
    autoClose: false,
  }).catch(blameTheZip);
}

function toMember(entry: Entry): Member {
  if (entry.isEncrypted()) {
    throw new Refusal(
      'damaged_file',
      'The ZIP is locked with a password. Pack it again without one.',
    );
  }
  return {
    name: cleanText(path.posix.basename(entry.fileName)),
    entry: {
      relativeOffsetOfLocalHeader: entry.relativeOffsetOfLocalHeader,
      compressedSize: entry.compressedSize,
      uncompressedSize: entry.uncompressedSize,
      compressionMethod: entry.compressionMethod,
      generalPurposeBitFlag: entry.generalPurposeBitFlag,
    },
  };
}

/** The members that may be workouts, or ZIPs of them. */
export async function listMembers(zip: ZipFile): Promise<Member[]> {
  if (zip.entryCount > IMPORT_LIMITS.zipFiles) {
    throw tooManyFiles();
  }
  const members: Member[] = [];
  let table: Entry | undefined;
  try {
    for await (const entry of zip.eachEntry()) {
      if (!PASSED_OVER.test(entry.fileName)) {
        members.push(toMember(entry));
      } else if (isStravaTable(entry)) {
        table = entry;
      }
      // Reading from the chunk in hand never waits, so requests would have to.
      if (zip.entriesRead % ENTRIES_BETWEEN_BREATHS === 0) {
        await setImmediate();
      }
    }
  } catch (error) {
    blameTheZip(error);
  }
  const captions = table && (await readCaptions(readMember(zip, table)));
  return members.map(each => ({...each, caption: captions?.get(each.name)}));
}

/** A member's bytes. yauzl stops one that outgrows the size that it declared. */
export async function* readMember(
  zip: ZipFile,
  place: EntryPlace,
): AsyncGenerator<Buffer> {
  try {
    yield* await zip.openReadStreamPromise(Object.assign(new Entry(), place));
  } catch (error) {
    blameTheZip(error);
  }
}
