import {Failure} from '../Failure';
import type {Shelf} from './Shelf';

const VERSION_KEY = 'formatVersion';

/** Rewrites stored data for the next format. It must be safe to repeat. */
type Upgrade = (shelf: Shelf) => Promise<void>;

/** The first entry leads from format 1 to 2, the next from 2 to 3, and so on. */
const UPGRADES: Upgrade[] = [];

/** Brings what an earlier release stored up to this one's format. */
export async function upgradeStoredData(shelf: Shelf, upgrades = UPGRADES) {
  const current = upgrades.length + 1;
  let version = await shelf.read<number>(VERSION_KEY);
  if (version === null) {
    return shelf.write(VERSION_KEY, current);
  }
  if (version > current) {
    throw new Failure(
      'Your data was saved by a newer Stridekin. Update the app to open it.',
    );
  }
  for (const upgrade of upgrades.slice(version - 1)) {
    await upgrade(shelf);
    version += 1;
    await shelf.write(VERSION_KEY, version);
  }
}
