import type {User} from '@stridekin/core/api/account';
import * as api from '@stridekin/core/api/events';
import {localDateAt} from '@stridekin/core/timeZone';
import type {FastifyInstance} from 'fastify';
import {route} from '../../http/route';
import {eventDetail, pageOfEvents, requireEvent, type Viewer} from './events';
import {
  changeTerms,
  endNow,
  expel,
  organise,
  requireOwnEvent,
} from './organising';
import {join, leave, requireEventByCode} from './participation';
import {pageOfStandings} from './standings';

function viewerOf(user: User, now: number): Viewer {
  return {id: user.id, today: localDateAt(now, user.timeZone)};
}

export default async function eventRoutes(app: FastifyInstance) {
  const {db} = app;

  route(app, api.listEvents, ({user, now, query}) =>
    pageOfEvents(db, viewerOf(user, now), query),
  );

  route(app, api.getEvent, ({user, now, params}) =>
    eventDetail(db, viewerOf(user, now), params.id),
  );

  route(app, api.listStandings, async ({user, now, params, query}) => {
    const event = await requireEvent(db, viewerOf(user, now), params.id);
    return pageOfStandings(db, event, query);
  });

  route(app, api.createEvent, async ({user, now, body}) => {
    await organise(db, {...body, ownerId: user.id}, now);
    return eventDetail(db, viewerOf(user, now), body.id);
  });

  route(app, api.changeEvent, async ({user, now, params, body}) => {
    const event = await requireOwnEvent(db, viewerOf(user, now), params.id);
    await changeTerms(db, event, body);
  });

  route(app, api.endEvent, async ({user, now, params}) => {
    const event = await requireOwnEvent(db, viewerOf(user, now), params.id);
    await endNow(db, event, now);
  });

  route(app, api.removeParticipant, async ({user, now, params}) => {
    const event = await requireOwnEvent(db, viewerOf(user, now), params.id);
    await expel(db, event, params.userId);
  });

  route(app, api.joinEvent, async ({user, now, params}) => {
    const viewer = viewerOf(user, now);
    await join(db, await requireEvent(db, viewer, params.id), viewer, now);
  });

  route(app, api.joinEventByCode, async ({user, now, body}) => {
    const viewer = viewerOf(user, now);
    const event = await requireEventByCode(db, viewer, body.code, now);
    await join(db, event, viewer, now);
    return eventDetail(db, viewer, event.id);
  });

  route(app, api.leaveEvent, ({user, params}) =>
    db
      .transaction()
      .execute(transaction => leave(transaction, params.id, user.id)),
  );
}
