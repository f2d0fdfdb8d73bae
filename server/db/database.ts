import {userInfo} from 'node:os';
import type {FastifyBaseLogger} from 'fastify';
import {CamelCasePlugin, Kysely, PostgresDialect, sql} from 'kysely';
import pg from 'pg';
import {StartupError} from '../StartupError';
import {columnTypes} from './columnTypes';
import {withNamedStatements} from './prepare';
import type {Tables} from './tables';

/** The database, or a transaction on it. */
export type Database = Kysely<Tables>;

function reasonOf(error: unknown): string {
  const {message, code} = error as NodeJS.ErrnoException;
  return message || code || 'no answer';
}

export async function openPool(
  databaseUrl: string,
  log: Pick<FastifyBaseLogger, 'warn'> = console,
): Promise<pg.Pool> {
  // As psql does. pg looks only at $USER, which may be unset.
  pg.defaults.user ??= userInfo().username;
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
    types: columnTypes,
  });
  // A connection that breaks unheard would end the process.
  const report = (err: Error) => log.warn({err}, 'database connection lost');
  pool.on('error', report);
  pool.on('connect', client => client.on('error', report));
  try {
    await pool.query('select 1');
    return pool;
  } catch (error) {
    await pool.end();
    throw new StartupError(
      `Cannot reach the database (${reasonOf(error)}), so start PostgreSQL or correct DATABASE_URL.`,
    );
  }
}

export async function openDatabase(
  databaseUrl: string,
  log?: FastifyBaseLogger,
) {
  const pool = await openPool(databaseUrl, log);
  const db: Database = new Kysely({
    dialect: new PostgresDialect({pool: withNamedStatements(pool)}),
    plugins: [new CamelCasePlugin({maintainNestedObjectKeys: true})],
  });
  return {pool, db};
}

/** Runs `work` in a transaction, one at a time per key across all instances. */
export function withLock<Result>(
  db: Database,
  key: string,
  work: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async transaction => {
    const lock = sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`;
    await lock.execute(transaction);
    return work(transaction);
  });
}

/** As `withLock`, but does nothing while another holds the key. */
export function unlessLocked(
  db: Database,
  key: string,
  work: (transaction: Database) => Promise<void>,
): Promise<void> {
  return db.transaction().execute(async transaction => {
    const attempt = sql`select where pg_try_advisory_xact_lock(hashtextextended(${key}, 0))`;
    const {rows} = await attempt.execute(transaction);
    if (rows.length > 0) {
      await work(transaction);
    }
  });
}
