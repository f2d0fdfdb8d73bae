import {checkDeletion, deleteAccount} from '@stridekin/core/api/personalData';
import type {FastifyInstance} from 'fastify';
import {route} from '../../http/route';
import {closeAccount} from './closeAccount';
import {isOfDeletedAccount} from './deletedTokens';

export default async function deletionRoutes(app: FastifyInstance) {
  route(app, deleteAccount, ({user, now}) =>
    closeAccount(app.db, user.id, now),
  );

  route(app, checkDeletion, async ({body}) => ({
    deleted: await isOfDeletedAccount(app.db, body.sessionToken),
  }));
}
