import type {Clock} from '@stridekin/core/clock';
import type {Pool} from 'pg';
import type {Database} from './db/database';
import type {RouteWork} from './features/workouts/RouteWork';
import type {Jobs} from './jobs/Jobs';
import type {Mailer} from './mail/Mailer';
import type {ServerSettings} from './settings';

/**
 * The outside world, which an entry point hands in. A feature that needs a
 * service of its own adds it to this interface beside the service's type.
 */
export interface Services {
  clock: Clock;
  mailer: Mailer;
  /** Where log lines go in place of standard output. */
  logStream?: {write(line: string): void};
}

declare module 'fastify' {
  interface FastifyInstance {
    settings: ServerSettings;
    services: Services;
    pool: Pool;
    db: Database;
    jobs: Jobs;
    routeWork: RouteWork;
  }
}
