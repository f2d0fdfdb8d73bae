import path from 'node:path';
import autoload from '@fastify/autoload';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import websocket from '@fastify/websocket';
import Fastify, {type FastifyInstance} from 'fastify';
import {validatorCompiler} from 'fastify-type-provider-zod';
import {openDatabase} from './db/database';
import {migrate} from './db/migrate';
import {RouteWork} from './features/workouts/RouteWork';
import {answerErrors} from './http/errors';
import {allowEmptyJsonBodies} from './http/jsonBodies';
import {loggerOptions} from './http/logging';
import {describeRoutes} from './http/openApi';
import {encodeReplies} from './http/replies';
import {Jobs} from './jobs/Jobs';
import type {Services} from './services';
import type {ServerSettings} from './settings';

// Each such file under features/ is a plugin: routes.ts, inviteRoutes.ts, jobs.ts.
const FEATURE_PLUGIN = /(routes|jobs)\.ts$/i;

// A frame is a few hundred bytes, and a dead phone must not hold up a shutdown.
const SOCKET_OPTIONS = {maxPayload: 4096, closeTimeout: 2000};

export async function buildApp(
  settings: ServerSettings,
  services: Services,
): Promise<FastifyInstance> {
  const app = Fastify({
    logger: loggerOptions(settings, services),
    trustProxy: settings.trustedProxies,
  });

  const {pool, db} = await openDatabase(settings.databaseUrl, app.log);
  await migrate(db, pool);
  const jobs = new Jobs(pool, app.log);
  app.addHook('onClose', async () => {
    await jobs.stop();
    await db.destroy();
  });

  app.decorate('settings', settings);
  app.decorate('services', services);
  app.decorate('pool', pool);
  app.decorate('db', db);
  app.decorate('jobs', jobs);
  app.decorate('routeWork', new RouteWork(app));

  app.setValidatorCompiler(validatorCompiler);
  allowEmptyJsonBodies(app);
  answerErrors(app);
  await describeRoutes(app);
  await app.register(helmet);
  await app.register(multipart);
  await app.register(websocket, {options: SOCKET_OPTIONS});
  await encodeReplies(app);
  await app.register(autoload, {
    dir: path.join(__dirname, 'features'),
    dirNameRoutePrefix: false,
    matchFilter: FEATURE_PLUGIN,
  });
  return app;
}
