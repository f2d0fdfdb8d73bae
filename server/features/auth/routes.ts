import {
  openLinkPage,
  requestLink,
  signOut,
  verifyLink,
} from '@stridekin/core/api/auth';
import type {FastifyInstance} from 'fastify';
import {route} from '../../http/route';
import {sendOrRefuse} from '../../mail/sendOrRefuse';
import {findOrCreateUser} from '../account/users';
import {issueToken, revokeToken} from './accessTokens';
import {
  createLink,
  enforceLinkLimits,
  redeemCode,
  redeemToken,
} from './signInLinks';
import {openAppPage, signInMail} from './signInMessages';

export default async function authRoutes(app: FastifyInstance) {
  const {db, settings} = app;

  route(app, requestLink, async ({body: {email}, request, now}) => {
    await enforceLinkLimits(db, {email, ip: request.ip}, now);
    const link = await createLink(db, email, now);
    await sendOrRefuse(request, signInMail(email, link, settings.publicUrl));
    return {expiresAt: link.expiresAt};
  });

  route(app, openLinkPage, async ({query}) => openAppPage(query.token));

  route(app, verifyLink, async ({body, now}) => {
    const email =
      'token' in body
        ? await redeemToken(db, body.token, now)
        : await redeemCode(db, body, now);
    const user = await findOrCreateUser(db, email, now);
    const {token} = await issueToken(db, {userId: user.id, kind: 'app'}, now);
    return {sessionToken: token, user};
  });

  route(app, signOut, ({tokenId}) => revokeToken(db, tokenId));
}
