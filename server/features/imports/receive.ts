import {IMPORT_LIMITS} from '@stridekin/core/api/imports';
import {MEGABYTE} from '../../http/files';
import {tooLarge} from './Refusal';
import type {Archive} from './zip/archiveBytes';
import {isZip} from './zip/zipReader';

const SIGNATURE_BYTES = 2;

export type Received = {bytes: Buffer} | {archive: Archive};

/**
 * Takes in an upload or a ZIP's member. Its first bytes decide: a workout file
 * is kept in memory, and a ZIP goes to `store` as it arrives.
 */
export async function receive(
  source: AsyncIterable<Buffer>,
  announcedBytes: number,
  store: (zip: AsyncIterable<Buffer>) => Promise<Archive>,
): Promise<Received> {
  const rest = source[Symbol.asyncIterator]();
  let head: Buffer = Buffer.alloc(0);
  while (head.length < SIGNATURE_BYTES) {
    const {done, value} = await rest.next();
    if (done) {
      return {bytes: head};
    }
    head = head.length === 0 ? value : Buffer.concat([head, value]);
  }
  async function* whole() {
    yield head;
    yield* {[Symbol.asyncIterator]: () => rest};
  }
  if (isZip(head)) {
    return {archive: await store(whole())};
  }

  const parts: Buffer[] = [];
  let length = 0;
  for await (const part of whole()) {
    length += part.length;
    if (Math.max(length, announcedBytes) > IMPORT_LIMITS.fileMb * MEGABYTE) {
      throw tooLarge('The file', IMPORT_LIMITS.fileMb);
    }
    parts.push(part);
  }
  return {bytes: Buffer.concat(parts)};
}
