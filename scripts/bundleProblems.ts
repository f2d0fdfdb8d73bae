import {relative, resolve, sep} from 'node:path';

const NEVER_SHIPPED = ['dev/', 'test/', 'server/', 'bench/', 'scripts/'];

export interface Bundle {
  name: string;
  platform: 'android' | 'ios';
  entry: string;
  /** Further folders that must stay out, such as a library's. */
  without?: string[];
}

/** Judges a bundle by the files that its source map lists. */
export function bundleProblems(
  {name, entry, without = []}: Bundle,
  sources: string[],
  root: string,
): string[] {
  const files = sources.map(source =>
    relative(root, resolve(root, source)).replaceAll(sep, '/'),
  );
  // Otherwise a change in how Metro writes paths would pass every bundle.
  if (!files.includes(entry)) {
    return [`The ${name} source map does not list ${entry}.`];
  }
  const forbidden = [...NEVER_SHIPPED, ...without];
  return files
    .filter(file => forbidden.some(folder => file.startsWith(folder)))
    .map(file => `The ${name} release bundle holds ${file}.`);
}
