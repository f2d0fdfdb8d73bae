import type {Tables} from '../../../db/tables';

/** One JSON file of the export. Nothing is read until its batches are. */
export interface RecordFile {
  name: string;
  /** The tables whose records it accounts for. */
  covers: (keyof Tables)[];
  batches: AsyncIterable<object[]>;
}
