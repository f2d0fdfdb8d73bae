import {SECOND_MS} from '@stridekin/core/clock';

const FIT_EPOCH = Date.UTC(1989, 11, 31);

interface IntegerType {
  size: number;
  isSigned: boolean;
  /** What a device writes for "not known". */
  blank: number;
}

/** The types of the fields that we read, by their numbers in the protocol. */
export const INTEGER_TYPES: Partial<Record<number, IntegerType>> = {
  0: {size: 1, isSigned: false, blank: 0xff},
  2: {size: 1, isSigned: false, blank: 0xff},
  4: {size: 2, isSigned: false, blank: 0xffff},
  5: {size: 4, isSigned: true, blank: 0x7fffffff},
  6: {size: 4, isSigned: false, blank: 0xffffffff},
  13: {size: 1, isSigned: false, blank: 0xff},
};

/** Where the fields of one kind of message lie, by their numbers. */
export interface Definition {
  kind: number;
  isLittleEndian: boolean;
  length: number;
  fields: {offset: number; size: number; type?: IntegerType}[];
}

export const momentOf = (seconds: number | undefined) =>
  seconds === undefined ? undefined : FIT_EPOCH + seconds * SECOND_MS;

/** Decodes a field only when it is asked for, since we need few of them. */
export class FitMessage {
  /** In FIT's seconds. A message may have it in its header instead of a field. */
  timestamp: number | undefined;

  constructor(
    private readonly view: DataView,
    private readonly start: number,
    private readonly definition: Definition,
  ) {}

  /** FIT stores `value × scale` as an integer. */
  number(fieldNumber: number, scale = 1): number | undefined {
    const field = this.definition.fields[fieldNumber];
    if (!field?.type || field.size < field.type.size) {
      return undefined;
    }
    const stored = this.integerAt(this.start + field.offset, field.type);
    return stored === field.type.blank ? undefined : stored / scale;
  }

  text(fieldNumber: number): string {
    const {offset = 0, size = 0} = this.definition.fields[fieldNumber] ?? {};
    const {buffer, byteOffset} = this.view;
    const bytes = Buffer.from(buffer, byteOffset + this.start + offset, size);
    return bytes.toString().replace(/\0.*/s, '');
  }

  private integerAt(at: number, {size, isSigned}: IntegerType): number {
    const {view} = this;
    const {isLittleEndian} = this.definition;
    if (size < 4) {
      return size === 1
        ? view.getUint8(at)
        : view.getUint16(at, isLittleEndian);
    }
    return isSigned
      ? view.getInt32(at, isLittleEndian)
      : view.getUint32(at, isLittleEndian);
  }
}
