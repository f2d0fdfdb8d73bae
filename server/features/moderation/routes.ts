import {sendReport} from '@stridekin/core/api/reports';
import type {FastifyInstance} from 'fastify';
import {route} from '../../http/route';
import {fileReport} from './reports';

export default async function moderationRoutes(app: FastifyInstance) {
  route(app, sendReport, ({user, body, now}) =>
    fileReport(app.db, user.id, body, now),
  );
}
