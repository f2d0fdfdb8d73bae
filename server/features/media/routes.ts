import {randomUUID} from 'node:crypto';
import {getMedia, PHOTO_LIMIT_MB, uploadMedia} from '@stridekin/core/api/media';
import {HOUR_MS} from '@stridekin/core/clock';
import type {FastifyInstance} from 'fastify';
import {MEGABYTE, readUpload} from '../../http/files';
import {enforceLimit, type RateLimit} from '../../http/rateLimit';
import {route} from '../../http/route';
import {readPhoto, storePhoto} from './photos';

const UPLOADS: RateLimit = {counts: 'photos', most: 200, windowMs: HOUR_MS};

export default async function mediaRoutes(app: FastifyInstance) {
  const {db} = app;

  route(app, uploadMedia, async ({user, query, request, now}) => {
    await enforceLimit(db, UPLOADS, user.id, now);
    const {content} = await readUpload(request, PHOTO_LIMIT_MB * MEGABYTE);
    const key = query.id ?? randomUUID();
    await storePhoto(db, {key, userId: user.id, upload: content}, now);
    return {mediaKey: key};
  });

  route(app, getMedia, async ({user, params, query, reply}) => {
    const jpeg = await readPhoto(db, user.id, params.key, query.size);
    // The viewer's own phone may keep it for a week; no cache in between may.
    reply.header('cache-control', 'private, max-age=604800, immutable');
    reply.header('vary', 'authorization');
    return jpeg;
  });
}
