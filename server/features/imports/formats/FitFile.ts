/* eslint-disable no-bitwise */
import {cutShort, damaged} from '../Refusal';
import {FitMessage, INTEGER_TYPES, type Definition} from './FitMessage';

// The bits of a record's first byte.
const HAS_SHORT_TIME = 0x80;
const IS_DEFINITION = 0x40;
const HAS_APP_FIELDS = 0x20;

const TIMESTAMP_FIELD = 253;
const CHECKSUM_BYTES = 2;

export const isFit = (bytes: Buffer) =>
  bytes.toString('latin1', 8, 12) === '.FIT';

/**
 * The messages in one file's records. fit-file-parser decodes every field,
 * which takes ten times as long, and lets a watch app's field that is also
 * named `distance` or `heart_rate` overwrite the watch's own. Its raw reader
 * refuses the unclosed file of a watch whose battery died.
 */
export class FitFile {
  private readonly messages: FitMessage[][] = [];
  private readonly definitions: Definition[] = [];
  private readonly view: DataView;
  private at = 0;
  private lastTimestamp = NaN;

  constructor(private readonly records: Buffer) {
    this.view = new DataView(
      records.buffer,
      records.byteOffset,
      records.length,
    );
    while (this.at < records.length) {
      const header = this.nextByte();
      if (header & HAS_SHORT_TIME) {
        // The header holds the time's last five bits.
        this.lastTimestamp += (header - this.lastTimestamp) & 0b11111;
        this.readMessage((header >> 5) & 0b11, this.lastTimestamp);
      } else if (header & IS_DEFINITION) {
        this.definitions[header & 0b1111] = this.readDefinition(header);
      } else {
        this.readMessage(header & 0b1111);
      }
    }
  }

  all({kind}: {kind: number}): FitMessage[] {
    return this.messages[kind] ?? [];
  }

  private nextByte(): number {
    return this.records[this.at++] ?? 0;
  }

  private readDefinition(header: number): Definition {
    this.nextByte(); // Reserved.
    const isLittleEndian = this.nextByte() === 0;
    const [first, second] = [this.nextByte(), this.nextByte()];
    const kind = isLittleEndian ? (second << 8) | first : (first << 8) | second;
    const fields: Definition['fields'] = [];
    let length = 0;
    for (const {number, size, type} of this.readFieldList()) {
      fields[number] = {offset: length, size, type};
      length += size;
    }
    if (header & HAS_APP_FIELDS) {
      this.readFieldList().forEach(({size}) => (length += size));
    }
    return {kind, isLittleEndian, length, fields};
  }

  private readFieldList() {
    return Array.from({length: this.nextByte()}, () => ({
      number: this.nextByte(),
      size: this.nextByte(),
      type: INTEGER_TYPES[this.nextByte() & 0b11111],
    }));
  }

  private readMessage(slot: number, shortTime?: number) {
    const definition = this.definitions[slot];
    if (!definition) {
      throw damaged('is damaged: its FIT records cannot be read');
    }
    const message = new FitMessage(this.view, this.at, definition);
    this.at += definition.length;
    if (this.at <= this.records.length && definition.length > 0) {
      message.timestamp = shortTime ?? message.number(TIMESTAMP_FIELD);
      this.lastTimestamp = message.timestamp ?? this.lastTimestamp;
      (this.messages[definition.kind] ??= []).push(message);
    }
  }
}

/** Several files may be chained, such as a chest strap's after the watch's. */
export function* fitFilesIn(bytes: Buffer): Generator<FitFile> {
  let rest = bytes;
  while (isFit(rest)) {
    const start = rest.readUInt8(0);
    const length = rest.readUInt32LE(4);
    const next = rest.subarray(start + length + CHECKSUM_BYTES);
    if (start + length > rest.length) {
      throw cutShort();
    }
    // A device that lost power never went back to write the length.
    const isUnclosed = length === 0 && next.length > 0 && !isFit(next);
    yield new FitFile(
      rest.subarray(start, isUnclosed ? rest.length : start + length),
    );
    rest = next;
  }
}
