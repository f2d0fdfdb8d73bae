import {getProgress, getYearTotals} from '@stridekin/core/api/progress';
import {localDateAt} from '@stridekin/core/timeZone';
import type {FastifyInstance} from 'fastify';
import {route} from '../../http/route';
import {livingStreak, monthTotalsOf, personalBests} from './progress';

export default async function progressRoutes(app: FastifyInstance) {
  const {db} = app;

  route(app, getProgress, async ({user, now}) => {
    const [bestEfforts, streak] = await Promise.all([
      personalBests(db, user.id),
      livingStreak(db, user.id, localDateAt(now, user.timeZone)),
    ]);
    return {bestEfforts, streak};
  });

  route(app, getYearTotals, async ({user, params}) => ({
    items: await monthTotalsOf(db, user.id, params.year),
  }));
}
