import {changeSettings, getAccount} from '@stridekin/core/api/account';
import type {FastifyInstance} from 'fastify';
import {route} from '../../http/route';
import {saveSettings} from './users';

export default async function accountRoutes(app: FastifyInstance) {
  route(app, getAccount, async ({user}) => user);

  route(app, changeSettings, ({user, body}) =>
    saveSettings(app.db, user, body),
  );
}
