import {readdir, readFile} from 'node:fs/promises';
import path from 'node:path';
import {runMigrations} from 'graphile-worker';
import {Migrator, sql, type Migration} from 'kysely';
import type {Pool} from 'pg';
import type {Database} from './database';

const FOLDER = path.join(__dirname, 'migrations');

function migrationIn(file: string): Migration {
  return {
    async up(db) {
      const statements = await readFile(path.join(FOLDER, file), 'utf8');
      await sql.raw(statements).execute(db);
    },
  };
}

async function getMigrations() {
  const files = (await readdir(FOLDER)).filter(file => file.endsWith('.sql'));
  return Object.fromEntries(files.map(file => [file, migrationIn(file)]));
}

/** Safe to run from several instances at once. */
export async function migrate(db: Database, pool: Pool): Promise<void> {
  const migrator = new Migrator({db, provider: {getMigrations}});
  const turn = await pool.connect();
  try {
    // Both migrators can trip over a twin while they make their own tables.
    await turn.query("select pg_advisory_lock(hashtext('migrations'))");
    await runMigrations({pgPool: pool});
    const {error} = await migrator.migrateToLatest();
    if (error) {
      throw error;
    }
  } finally {
    turn.release(true);
  }
}
