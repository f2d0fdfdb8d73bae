import {
  deleteWorkout,
  editWorkout,
  getWorkout,
  getWorkoutRoute,
  listWorkouts,
  listWorkoutsBetween,
  uploadWorkout,
} from '@stridekin/core/api/workouts';
import {splitsOf, zonesOf} from '@stridekin/core/workout/analysis';
import type {FastifyInstance} from 'fastify';
import {MEGABYTE} from '../../http/files';
import {route} from '../../http/route';
import {changeWorkout, discardWorkout} from './changes';
import {historyBetween, historyPage} from './history';
import {openWorkout} from './historyLock';
import {prepareWorkout} from './prepare';
import {withRoute} from './queries';
import {findEncodedRoute} from './routeStorage';
import {storeWorkout} from './store';
import {arrivalOf} from './upload';

const UPLOAD_LIMIT_BYTES = 8 * MEGABYTE;

export default async function workoutRoutes(app: FastifyInstance) {
  const {db} = app;

  route(
    app,
    uploadWorkout,
    async call => storeWorkout(db, prepareWorkout(arrivalOf(call.body, call))),
    {bodyLimit: UPLOAD_LIMIT_BYTES},
  );

  route(app, editWorkout, ({user, params, body}) =>
    changeWorkout(db, user.id, params.id, body),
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
    const routed = await withRoute(db, workout);
    return {
      ...workout,
      splits: splitsOf(routed, user.units),
      hrZonesS: zonesOf(routed, user).seconds,
    };
  });

  route(app, getWorkoutRoute, async ({user, params, now}) => {
    const workout = await openWorkout(db, user, params.id, now);
    return {route: await findEncodedRoute(db, workout.id)};
  });
}
