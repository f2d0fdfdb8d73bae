import {exportGpx, gpxFileName} from '@stridekin/core/api/imports';
import type {FastifyInstance} from 'fastify';
import {offerDownload} from '../../http/files';
import {route} from '../../http/route';
import {openWorkoutWithRoute} from '../workouts/historyLock';
import {toGpx} from './toGpx';

export default async function exportRoutes(app: FastifyInstance) {
  route(app, exportGpx, async ({user, params, reply, now}) => {
    const opened = await openWorkoutWithRoute(app.db, user, params.id, now);
    offerDownload(reply, gpxFileName(opened.workout));
    return toGpx(opened.workout, opened.route);
  });
}
