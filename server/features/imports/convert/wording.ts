import {NOTES_LIMIT, TITLE_LIMIT} from '@stridekin/core/api/workouts';
import type {Recording} from '../formats/recording';
import {shortened} from '../shortened';

// What devices write where the athlete wrote nothing.
const STOCK_NAME = /^(untitled|exercise|move|track|activity|workout)$/i;
const TIME_STAMP = /\d[-/.]\w{1,3}[-/.]\d{1,4}[ T_,]+\d\d?[:.]\d\d/;
const FILE_ID = /^\w* ?[\da-f]{32}$/;

/** Empty unless a person chose it, so that the workout gets our usual title. */
export function titleOf({title = '', isOwnExport}: Recording): string {
  const words = shortened(title, TITLE_LIMIT);
  const isMachineMade = STOCK_NAME.test(words) || TIME_STAMP.test(words);
  return isMachineMade && !isOwnExport ? '' : words;
}

export function notesOf({notes = ''}: Recording): string {
  const words = shortened(notes, NOTES_LIMIT);
  return FILE_ID.test(words) ? '' : words;
}
