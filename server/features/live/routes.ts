import {getLiveView} from '@stridekin/core/api/circle';
import type {FastifyInstance} from 'fastify';
import {route} from '../../http/route';
import {readLiveView} from './liveViews';

export default async function liveRoutes(app: FastifyInstance) {
  route(app, getLiveView, ({user, params}) =>
    readLiveView(app.db, user.id, params.id),
  );
}
