import type {Import, ZipProgress} from '@stridekin/core/api/imports';
import {sum} from '@stridekin/core/numbers';
import {plural} from '@stridekin/core/text';
import type {ColorName} from '../../theme';

export const STATUS_PILLS: Record<
  Import['status'],
  {label: string; color: ColorName}
> = {
  imported: {label: 'Imported', color: 'paleGreen'},
  merged: {label: 'Merged', color: 'paleBlue'},
  duplicate: {label: 'Duplicate', color: 'track'},
  refused: {label: 'Refused', color: 'paleRed'},
  unpacking: {label: 'Importing', color: 'paleAmber'},
  finished: {label: 'Done', color: 'paleGreen'},
};

export function filesDone(progress: ZipProgress): number {
  const {imported, merged, duplicate, refused, skipped} = progress;
  return sum([imported, merged, duplicate, refused, skipped]);
}

/** "212 imported, 3 duplicates, 1 refused". */
export function tallyOf({imported, merged, duplicate, refused}: ZipProgress) {
  const parts = [
    imported && `${imported} imported`,
    merged && `${merged} merged`,
    duplicate && plural(duplicate, 'duplicate'),
    refused && `${refused} refused`,
  ];
  return parts.filter(Boolean).join(', ') || 'It holds no workouts.';
}
