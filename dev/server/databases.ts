import {randomBytes} from 'node:crypto';
import pg from 'pg';
import {openPool} from '../../server/db/database';
import {readEnvironment} from '../../server/environment';
import {databaseUrlSetting} from '../../server/settings';

const DEFAULT_URL = 'postgres://localhost:5432/stridekin_dev';

function devDatabaseUrl(): string {
  const given = {DATABASE_URL: process.env.DATABASE_URL || DEFAULT_URL};
  const shape = {DATABASE_URL: databaseUrlSetting};
  return readEnvironment(shape, given).DATABASE_URL;
}

/** The address of another database on the development server. */
function urlOf(database: string): string {
  const url = new URL(devDatabaseUrl());
  url.pathname = `/${database}`;
  return url.href;
}

async function administer(statement: string): Promise<void> {
  const pool = await openPool(urlOf('postgres'));
  await pool.query(statement).finally(() => pool.end());
}

/** Creates the development database if need be, and returns its address. */
export async function ensureDevDatabase(): Promise<string> {
  const url = devDatabaseUrl();
  try {
    await (await openPool(url)).end();
  } catch (cannotOpen) {
    const name = decodeURIComponent(new URL(url).pathname.slice(1));
    const create = `create database ${pg.escapeIdentifier(name)}`;
    await administer(create).catch(() => Promise.reject(cannotOpen));
  }
  return url;
}

/** An empty database for one test file or benchmark. */
export async function createThrowAwayDatabase() {
  const name = `stridekin_test_${randomBytes(6).toString('hex')}`;
  await administer(`create database ${name}`);
  return {
    url: urlOf(name),
    drop: () => administer(`drop database ${name} with (force)`),
    /** Ends every connection to it, as a database restart would. */
    cutConnections: () =>
      administer(
        `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}'`,
      ),
  };
}
