import {
  getSportsWatchLink,
  linkSportsWatch,
  unlinkSportsWatch,
  uploadImport,
} from '@stridekin/core/api/imports';
import type {FastifyInstance} from 'fastify';
import {route} from '../../http/route';
import {findLink, removeLink, renewLink} from './links';

export default async function linkRoutes(app: FastifyInstance) {
  const {db, settings} = app;

  route(app, getSportsWatchLink, ({user, now}) => findLink(db, user.id, now));

  route(app, linkSportsWatch, async ({user, now}) => {
    const key = await renewLink(db, user.id, now);
    const link = await findLink(db, user.id, now);
    return {...link, key, uploadUrl: settings.publicUrl + uploadImport.path};
  });

  route(app, unlinkSportsWatch, ({user}) => removeLink(db, user.id));
}
