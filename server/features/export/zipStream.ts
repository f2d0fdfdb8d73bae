import {addAbortSignal, PassThrough, Readable} from 'node:stream';
import {finished} from 'node:stream/promises';
import {ZipFile} from 'yazl';

export interface ZipMember {
  name: string;
  content: string | Buffer | AsyncIterable<string>;
  /** False for what is compressed already. */
  compress?: boolean;
}

/**
 * Takes each member only when the reader has caught up. A failure breaks the
 * stream off before the ZIP's directory, so no part can pass for the whole.
 */
export function zipStream(members: AsyncIterable<ZipMember>, mtime: Date) {
  const zip = new ZipFile();
  const output = zip.outputStream.pipe(new PassThrough());
  const readerLeft = new AbortController();
  const breakOff = (error: Error) => output.destroy(error);

  // The ZIP keeps what it is handed to the end, so it fetches each source instead.
  const waiting: Readable[] = [];
  function giveNextSource(give: (error: null, source: Readable) => void) {
    waiting.splice(0, 1).forEach(source => give(null, source));
  }

  async function addMembers() {
    for await (const {name, content, compress = true} of members) {
      const source = Readable.from(content, {objectMode: false});
      waiting.push(source);
      zip.addReadStreamLazy(name, {mtime, compress}, giveNextSource);
      await finished(addAbortSignal(readerLeft.signal, source));
    }
    zip.end();
  }

  output.once('close', () => readerLeft.abort());
  zip.on('error', breakOff);
  addMembers().catch(breakOff);
  return output;
}
