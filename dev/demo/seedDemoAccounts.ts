import {readdirSync} from 'node:fs';
import path from 'node:path';
import {localDateAt} from '@stridekin/core/timeZone';
import type {FastifyInstance} from 'fastify';
import {createDemoAccount, type DemoWorld} from './DemoAccount';
import {DEMO_PEOPLE} from './people';

const SEEDS = path.join(__dirname, 'seeds');
const EMAILS = Object.values(DEMO_PEOPLE).map(person => person.email);

/** Makes the demo people once, and runs each file in seeds/ in name order. */
export async function seedDemoAccounts(app: FastifyInstance): Promise<void> {
  const existing = await app.db
    .selectFrom('users')
    .select('id')
    .where('email', 'in', EMAILS)
    .executeTakeFirst();
  if (existing) {
    return;
  }
  const {timeZone} = Intl.DateTimeFormat().resolvedOptions();
  const now = app.services.clock.now();
  const world: DemoWorld = {
    app,
    now,
    timeZone,
    today: localDateAt(now, timeZone),
    ana: await createDemoAccount(app, DEMO_PEOPLE.ana, timeZone),
    ben: await createDemoAccount(app, DEMO_PEOPLE.ben, timeZone),
    cleo: await createDemoAccount(app, DEMO_PEOPLE.cleo, timeZone),
    rosa: await createDemoAccount(app, DEMO_PEOPLE.rosa, timeZone),
  };
  for (const file of readdirSync(SEEDS).sort()) {
    await require(path.join(SEEDS, file)).default(world);
  }
}
