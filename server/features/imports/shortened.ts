import {cleanText} from '@stridekin/core/text';

/** Text from a file is cut to its limit, since a long name must cost no run. */
export function shortened(text: string, limit: number): string {
  const characters = Array.from(cleanText(text.slice(0, limit * 4)));
  return characters.slice(0, limit).join('');
}
