import type {FastifyInstance} from 'fastify';
import {FileParser} from './FileParser';
import {importNextMembers} from './zip/importMembers';
import {importZipJob, recoverZipImports} from './zip/zipImports';

export default async function importJobs(app: FastifyInstance) {
  const {db, jobs, services} = app;
  // A thread of its own, so that a history never delays today's run.
  const parser = new FileParser(app, {threads: 1});

  jobs.handle(importZipJob, ({importId}) =>
    importNextMembers({db, parser, now: services.clock.now()}, importId),
  );
  jobs.hourly('recover_zip_imports', () =>
    recoverZipImports(db, services.clock.now()),
  );
}
