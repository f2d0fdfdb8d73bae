import path from 'node:path';
import {pipeline} from 'node:stream/promises';
import {NOTES_LIMIT, TITLE_LIMIT} from '@stridekin/core/api/workouts';
import {parse} from 'csv-parse';
import type {Entry} from 'yauzl';
import {MEGABYTE} from '../../../http/files';
import type {Caption} from '../formats/recording';
import {shortened} from '../shortened';

/** About 50,000 activities. */
const LARGEST_TABLE_BYTES = 25 * MEGABYTE;

export const isStravaTable = ({fileName, uncompressedSize}: Entry) =>
  path.posix.basename(fileName) === 'activities.csv' &&
  uncompressedSize <= LARGEST_TABLE_BYTES;

/**
 * Strava exports each file as it was uploaded, and what the athlete wrote only
 * in this table. Its headings are in their language, so we go by position.
 */
export async function readCaptions(table: AsyncIterable<Buffer>) {
  const byFileName = new Map<string, Caption>();
  async function gather(rows: AsyncIterable<string[]>) {
    for await (const [
      ,
      ,
      title = '',
      sport = '',
      notes = '',
      ...rest
    ] of rows) {
      const file = rest.find(cell => cell.startsWith('activities/'));
      if (file) {
        byFileName.set(path.posix.basename(file), {
          title: shortened(title, TITLE_LIMIT),
          sport: shortened(sport, TITLE_LIMIT),
          notes: shortened(notes, NOTES_LIMIT),
        });
      }
    }
  }
  const lenient = {relaxQuotes: true, skipRecordsWithError: true};
  await pipeline(table, parse({bom: true, ...lenient}), gather);
  return byFileName;
}
