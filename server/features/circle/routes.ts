import {
  acceptInvite,
  endCircleLink,
  getCircle,
  inviteToCircle,
} from '@stridekin/core/api/circle';
import type {FastifyInstance} from 'fastify';
import {route} from '../../http/route';
import {invite} from './invites';
import {accept, endLink} from './links';
import {readCircle} from './readCircle';

export default async function circleRoutes(app: FastifyInstance) {
  const {db} = app;

  route(app, getCircle, ({user, tokenId, now}) =>
    readCircle(db, {user, tokenId}, now),
  );

  route(app, inviteToCircle, ({user, body: {email}, request, now}) =>
    invite(db, user, {email, ip: request.ip}, now),
  );

  route(app, acceptInvite, async ({user, params: {id}, now}) => {
    await accept(db, user, id, now);
    return {id, status: 'active' as const};
  });

  route(app, endCircleLink, ({user, params, now}) =>
    endLink(db, user, params.id, {tellAt: now}),
  );
}
