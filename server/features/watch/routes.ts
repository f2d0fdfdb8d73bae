import {
  askToPair,
  getBriefing,
  getCompanion,
  pairCompanion,
  unpairCompanion,
} from '@stridekin/core/api/watch';
import type {FastifyInstance} from 'fastify';
import {route} from '../../http/route';
import {sha256} from '../../secrets';
import {briefingFor} from './briefing';
import {
  findCompanion,
  handOverToken,
  noteContact,
  pair,
  unpair,
} from './companions';
import {codeFor, enforceTryLimits} from './pairingCodes';

export default async function watchRoutes(app: FastifyInstance) {
  const {db} = app;

  route(app, askToPair, async ({body: {secret, name}, request, now}) => {
    const secretHash = sha256(secret);
    const grant = await handOverToken(db, secretHash, now);
    if (grant) {
      return {status: 'paired' as const, ...grant};
    }
    const code = await codeFor(db, {secretHash, name}, request.ip, now);
    return {status: 'waiting' as const, code};
  });

  route(app, getBriefing, async ({user, now}) => {
    await noteContact(db, user.id, now);
    return briefingFor(db, user, now);
  });

  route(app, getCompanion, ({user}) => findCompanion(db, user.id));

  route(app, pairCompanion, async ({user, body, request, now}) => {
    await enforceTryLimits(db, {userId: user.id, ip: request.ip}, now);
    await pair(db, user.id, body.code, now);
    return findCompanion(db, user.id);
  });

  route(app, unpairCompanion, ({user}) => unpair(db, user.id));
}
