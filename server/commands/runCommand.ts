import {openDatabase, type Database} from '../db/database';
import {migrate} from '../db/migrate';
import {readEnvironment} from '../environment';
import {databaseUrlSetting} from '../settings';
import {exitOnStartupError} from '../StartupError';

/** Returns what to print, or throws a `StartupError` that says what to type. */
export type Command = (db: Database, args: string[]) => Promise<string>;

async function runOnDatabase(command: Command): Promise<string> {
  const variables = {DATABASE_URL: databaseUrlSetting};
  const {DATABASE_URL} = readEnvironment(variables, process.env);
  const {db, pool} = await openDatabase(DATABASE_URL);
  try {
    await migrate(db, pool);
    return await command(db, process.argv.slice(2));
  } finally {
    await db.destroy();
  }
}

/** Runs an operator's command on the database at DATABASE_URL. */
export function runCommand(command: Command): void {
  runOnDatabase(command).then(console.log, exitOnStartupError);
}
