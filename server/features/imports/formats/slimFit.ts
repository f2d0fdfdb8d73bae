import {cutShort} from '../Refusal';

const TIMESTAMP = 253;

/** The fields that fit.ts reads, by their numbers in the FIT profile. */
const WANTED_FIELDS = new Map([
  [0, [0]], // file_id: type
  [12, [0, 1, 3]], // sport: sport, sub_sport, name
  [18, [2, 5, 6, 7, 8, 9, 16, 17, 22, 110, 193]], // session: start, sport, totals
  [20, [0, 1, 2, 3, 5, 78]], // record: position, altitudes, heart rate, distance
  [21, [0, 1]], // event: event, event_type
  [34, [5]], // activity: local_timestamp
]);

// The bits of a record's first byte.
const HAS_SHORT_TIME = 0x80;
const IS_DEFINITION = 0x40;
const HAS_APP_FIELDS = 0x20;

const DEFINITION_HEAD_BYTES = 6;
const FIELD_ENTRY_BYTES = 3;
const CHECKSUM_BYTES = 2;

interface Layout {
  length: number;
  wanted: {offset: number; size: number}[];
}

export const isFit = (bytes: Buffer, at = 0) =>
  bytes.toString('latin1', at + 8, at + 12) === '.FIT';

/* eslint-disable no-bitwise */
class Slimmer {
  private readonly slim: Buffer<ArrayBuffer>;
  private readonly layouts: Layout[] = [];
  private read = 0;
  private written = 0;

  constructor(private readonly full: Buffer) {
    this.slim = Buffer.alloc(full.length);
  }

  /** Several files may be chained, such as a chest strap's after the watch's. */
  run() {
    while (isFit(this.full, this.read)) {
      this.copyFile();
    }
    return this.slim.subarray(0, this.written);
  }

  private copyFile() {
    const headerLength = this.full.readUInt8(this.read);
    const end =
      this.read + headerLength + this.full.readUInt32LE(this.read + 4);
    if (end > this.full.length) {
      throw cutShort();
    }
    const start = this.written;
    this.copyWhole(headerLength);
    while (this.read < end) {
      this.copyRecord(this.full.readUInt8(this.read));
    }
    this.slim.writeUInt32LE(this.written - start - headerLength, start + 4);
    this.read = end;
    this.copyWhole(CHECKSUM_BYTES);
  }

  private copyRecord(header: number) {
    if (header & HAS_SHORT_TIME) {
      this.copyMessage(this.layouts[(header >> 5) & 0b11]);
    } else if (header & IS_DEFINITION) {
      this.layouts[header & 0b1111] = this.copyDefinition(header);
    } else {
      this.copyMessage(this.layouts[header & 0b1111]);
    }
  }

  private copyDefinition(header: number): Layout {
    const {full} = this;
    const isBigEndian = full.readUInt8(this.read + 2) === 1;
    const kind = isBigEndian
      ? full.readUInt16BE(this.read + 3)
      : full.readUInt16LE(this.read + 3);
    const layout: Layout = {length: 1, wanted: []};
    this.copyWhole(DEFINITION_HEAD_BYTES);
    const countAt = this.written - 1;
    // Short times count on from the last timestamp, whichever message had it.
    this.copyFieldList(layout, [TIMESTAMP, ...(WANTED_FIELDS.get(kind) ?? [])]);
    this.slim[countAt] = layout.wanted.length;
    if (header & HAS_APP_FIELDS) {
      this.copyWhole(1);
      this.slim[this.written - 1] = 0;
      this.copyFieldList(layout, []);
    }
    return layout;
  }

  /** The list's count is the byte just read. */
  private copyFieldList(layout: Layout, numbers: number[]) {
    for (let left = this.full.readUInt8(this.read - 1); left > 0; left--) {
      const size = this.full.readUInt8(this.read + 1);
      if (size > 0 && numbers.includes(this.full.readUInt8(this.read))) {
        layout.wanted.push({offset: layout.length, size});
        this.copy(0, FIELD_ENTRY_BYTES);
      }
      layout.length += size;
      this.read += FIELD_ENTRY_BYTES;
    }
  }

  private copyMessage(layout: Layout | undefined) {
    if (!layout) {
      throw new RangeError('A FIT message comes before its definition.');
    }
    if (layout.wanted.length > 0) {
      this.copy(0, 1);
      layout.wanted.forEach(({offset, size}) => this.copy(offset, size));
    }
    this.read += layout.length;
  }

  private copyWhole(size: number) {
    this.copy(0, size);
    this.read += size;
  }

  private copy(offset: number, size: number) {
    for (let index = 0; index < size; index++) {
      this.slim[this.written++] = this.full[this.read + offset + index] ?? 0;
    }
  }
}

/**
 * A FIT file with only the fields that we read. The parser decodes all that it
 * is given, which takes twice as long, and lets a watch app's field that is
 * also named `distance` or `heart_rate` overwrite the watch's own.
 */
export const slimFit = (bytes: Buffer) => new Slimmer(bytes).run();
