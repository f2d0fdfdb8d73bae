import {listYogaRoutines} from '@stridekin/core/api/yoga';
import type {FastifyInstance} from 'fastify';
import {route} from '../../http/route';
import {routinesFor} from './library';

export default async function yogaRoutes(app: FastifyInstance) {
  route(app, listYogaRoutines, async ({user}) => ({
    items: routinesFor(user.tier),
  }));
}
