import {existsSync} from 'node:fs';
import path from 'node:path';

// The headless shell opens a page fastest, so it comes first.
const NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export function findChromium(): string {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const onPath = NAMES.flatMap(name =>
    folders.map(folder => path.join(folder, name)),
  );
  const found = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
  if (!found) {
    throw new Error('Install Chromium, or set CHROMIUM_PATH to its program.');
  }
  return found;
}
