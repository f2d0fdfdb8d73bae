import {
  deleteWorkout,
  editWorkout,
  getWorkout,
  getWorkoutRoute,
  listWorkouts,
  listWorkoutsBetween,
  uploadWorkout,
} from '@stridekin/core/api/workouts';
import type {FastifyInstance} from 'fastify';
import {MEGABYTE} from '../../http/files';
import {route} from '../../http/route';
import {changeWorkout, discardWorkout} from './changes';
import {historyBetween, historyPage} from './history';
import {openWorkout} from './historyLock';
import {encodedRouteOf, withRoute} from './routeStorage';
import {storeWorkout} from './store';

const UPLOAD_LIMIT_BYTES = 8 * MEGABYTE;

export default async function workoutRoutes(app: FastifyInstance) {
  const {db, routeWork} = app;

  route(
    app,
    uploadWorkout,
    async call =>
      storeWorkout(db, routeWork, await routeWork.prepare(call.body, call)),
    {bodyLimit: UPLOAD_LIMIT_BYTES},
  );

  route(app, editWorkout, ({user, params, body}) =>
    changeWorkout(db, routeWork, user.id, params.id, body),
  );

  route(app, deleteWorkout, ({user, params, now}) =>
    discardWorkout(db, user.id, params.id, now),
  );

  route(app, listWorkouts, ({user, query, now}) =>
    historyPage(db, user, query, now),
  );

  route(app, listWorkoutsBetween, async ({user, query, now}) => ({
    items: await historyBetween(db, user, query, now),
  }));

  route(app, getWorkout, async ({user, params, now}) => {
    const workout = await openWorkout(db, user, params.id, now);
    const packed = await withRoute(db, workout);
    return {...workout, ...(await routeWork.analyse(packed, user))};
  });

  route(app, getWorkoutRoute, async ({user, params, now}) => {
    const workout = await openWorkout(db, user, params.id, now);
    return {route: encodedRouteOf(await withRoute(db, workout))};
  });
}
