import {availableParallelism} from 'node:os';
import {
  IMPORT_LIMITS,
  listImports,
  uploadImport,
} from '@stridekin/core/api/imports';
import {HOUR_MS} from '@stridekin/core/clock';
import {clamp} from '@stridekin/core/numbers';
import type {FastifyInstance, FastifyReply} from 'fastify';
import {HttpError} from '../../http/errors';
import {MEGABYTE, streamUpload} from '../../http/files';
import {enforceLimit, type RateLimit} from '../../http/rateLimit';
import {route} from '../../http/route';
import {FileParser} from './FileParser';
import {importFile, type Importer} from './importFile';
import {findImports, logImport} from './importLog';
import {noteSync} from './links';
import {receive, type Received} from './receive';
import {asRefusal, Refusal} from './Refusal';
import {startZipImport, storeUploadedZip} from './zip/zipImports';

/** Enough for a sync tool that sends ten years of training file by file. */
const UPLOADS: RateLimit = {counts: 'uploads', most: 5000, windowMs: HOUR_MS};

/** A file refused on its way in comes back as the refusal, with its name. */
function receiveUpload({db, user, now}: Importer, reply: FastifyReply) {
  const {request} = reply;
  const announcedBytes = Number(request.headers['content-length'] ?? 0);
  const storeZip = (zip: AsyncIterable<Buffer>) =>
    storeUploadedZip(db, zip, {userId: user.id, now});
  return streamUpload(request, IMPORT_LIMITS.zipMb * MEGABYTE, stream =>
    receive(stream, announcedBytes, storeZip).catch(error => {
      // The rest of the body stays unread.
      reply.header('connection', 'close');
      return asRefusal(error);
    }),
  );
}

async function importUpload(
  importer: Importer,
  {name, content}: {name: string; content: Received | Refusal},
  externalId: string | undefined,
) {
  const {db, user, now} = importer;
  const arrival = {userId: user.id, fileName: name, now};
  try {
    if (content instanceof Refusal) {
      throw content;
    }
    if ('archive' in content) {
      return await startZipImport(db, content.archive, arrival);
    }
    return await importFile(
      importer,
      {...content, externalId},
      (transaction, ending) => logImport(transaction, arrival, ending),
    );
  } catch (error) {
    const {code, message} = asRefusal(error);
    await logImport(db, arrival, {status: 'refused', reason: message});
    throw new HttpError(code === 'too_large' ? 413 : 422, code, message);
  }
}

export default async function importRoutes(app: FastifyInstance) {
  const {db, routeWork} = app;
  const threads = clamp(availableParallelism() - 2, 1, 4);
  const parser = new FileParser(app, {threads});

  route(app, uploadImport, async ({user, tokenKind, query, reply, now}) => {
    await enforceLimit(db, UPLOADS, user.id, now);
    const importer = {db, parser, routeWork, user, now};
    const upload = await receiveUpload(importer, reply);
    const logged = await importUpload(importer, upload, query.externalId);
    if (tokenKind === 'app') {
      return logged;
    }
    await noteSync(db, user.id, now);
    // An upload key reads nothing, not even the title of a duplicate.
    return {...logged, workouts: []};
  });

  route(app, listImports, ({user, query}) => findImports(db, user.id, query));
}
