import {
  answerAlert,
  getAlert,
  listOpenAlerts,
} from '@stridekin/core/api/alerts';
import type {FastifyInstance} from 'fastify';
import {route} from '../../http/route';
import {recordAnswer, reportAlert, reportOpenAlerts} from './reports';

export default async function alertRoutes(app: FastifyInstance) {
  const {db} = app;

  route(app, listOpenAlerts, async ({user, now}) => ({
    items: await reportOpenAlerts(db, user.id, now),
  }));

  route(app, getAlert, ({user, params, now}) =>
    reportAlert(db, user.id, params.id, now),
  );

  route(app, answerAlert, ({user, params, body, now}) =>
    recordAnswer(db, user.id, {...params, ...body}, now),
  );
}
