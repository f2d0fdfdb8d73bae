import {
  editPlan,
  getPlan,
  getPlanSources,
  listPastSessions,
  saveCheckIn,
  saveRace,
  setGoal,
} from '@stridekin/core/api/plan';
import {addDays, type LocalDate} from '@stridekin/core/calendar';
import {localDateAt} from '@stridekin/core/timeZone';
import type {FastifyInstance} from 'fastify';
import {badRequest, notFound} from '../../http/errors';
import {JsonText} from '../../http/JsonText';
import {route} from '../../http/route';
import {changePlan, occasionOf} from './changes';
import {recordCheckIn} from './checkIns';
import {recordGoal, recordRace} from './goals';
import {archivedSessions, findPlan, findSources} from './plans';

/** Tomorrow passes, since a traveller's phone may be a day ahead of us. */
function refuseFuture(date: LocalDate, timeZone: string, now: number) {
  if (date > addDays(localDateAt(now, timeZone), 1)) {
    throw badRequest('That date is still in the future.');
  }
}

async function orNotFound<Found>(finding: Promise<Found | undefined>) {
  const found = await finding;
  if (!found) {
    throw notFound('plan');
  }
  return found;
}

export default async function planRoutes(app: FastifyInstance) {
  const {db} = app;

  route(app, getPlan, ({user, now}) => orNotFound(findPlan(db, user, now)));

  route(app, getPlanSources, async ({user, now}) => {
    const today = localDateAt(now, user.timeZone);
    const {json} = await orNotFound(findSources(db, user.id, today));
    return new JsonText(json);
  });

  route(app, listPastSessions, async ({user, query}) => ({
    items: await archivedSessions(db, user.id, query),
  }));

  route(app, setGoal, async ({user, body, now}) => {
    const {madeAt, timeZone} = body;
    await recordGoal(db, user.id, body, occasionOf(madeAt, timeZone, now));
    return orNotFound(findPlan(db, {id: user.id, timeZone}, now));
  });

  route(app, editPlan, async ({user, body, now}) => {
    const occasion = occasionOf(body.madeAt, user.timeZone, now);
    await changePlan(db, {
      userId: user.id,
      id: body.id,
      change: body,
      occasion,
    });
  });

  route(app, saveCheckIn, async ({user, body, now}) => {
    refuseFuture(body.date, user.timeZone, now);
    const {at} = occasionOf(body.madeAt, user.timeZone, now);
    return recordCheckIn(db, user.id, body, at);
  });

  route(app, saveRace, async ({user, body, now}) => {
    const {madeAt, ...race} = body;
    refuseFuture(race.date, user.timeZone, now);
    await recordRace(db, user.id, race, occasionOf(madeAt, user.timeZone, now));
  });
}
