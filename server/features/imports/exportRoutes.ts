import {exportGpx, gpxFileName} from '@stridekin/core/api/imports';
import type {FastifyInstance} from 'fastify';
import {offerDownload} from '../../http/files';
import {route} from '../../http/route';
import {openWorkout} from '../workouts/historyLock';
import {withRoute} from '../workouts/routeStorage';

export default async function exportRoutes(app: FastifyInstance) {
  const {db, routeWork} = app;

  route(app, exportGpx, async ({user, params, reply, now}) => {
    const workout = await openWorkout(db, user, params.id, now);
    const gpx = await routeWork.toGpx(await withRoute(db, workout));
    offerDownload(reply, gpxFileName(workout));
    return gpx;
  });
}
