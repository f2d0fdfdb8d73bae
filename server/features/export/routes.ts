import {exportAccount, exportFileName} from '@stridekin/core/api/personalData';
import {HOUR_MS} from '@stridekin/core/clock';
import {localDateAt} from '@stridekin/core/timeZone';
import type {FastifyInstance} from 'fastify';
import {offerDownload} from '../../http/files';
import {enforceLimit, type RateLimit} from '../../http/rateLimit';
import {route} from '../../http/route';
import {exportedFiles} from './exportedFiles';
import {zipStream} from './zipStream';

const EXPORTS: RateLimit = {counts: 'exports', most: 10, windowMs: HOUR_MS};

export default async function accountExportRoutes(app: FastifyInstance) {
  route(app, exportAccount, async ({user, reply, now}) => {
    await enforceLimit(app.db, EXPORTS, user.id, now);
    offerDownload(reply, exportFileName(localDateAt(now, user.timeZone)));
    return zipStream(exportedFiles(app.db, app.routeWork, user), new Date(now));
  });
}
