import type {FastifyInstance} from 'fastify';
import {FileParser} from './FileParser';
import {advanceZipImport} from './zip/importMembers';
import {
  forgetBrokenUploads,
  importZipJob,
  resumeZipImports,
} from './zip/zipImports';

export default async function importJobs(app: FastifyInstance) {
  const {db, jobs, routeWork, services} = app;
  // A thread of its own, so that a history never delays today's run.
  const parser = new FileParser(app, {threads: 1});

  jobs.handle(importZipJob, ({importId}) =>
    advanceZipImport(
      {db, parser, routeWork, now: services.clock.now()},
      importId,
    ),
  );
  jobs.everyMinute('resume_zip_imports', () => resumeZipImports(db));
  jobs.hourly('forget_broken_uploads', () =>
    forgetBrokenUploads(db, services.clock.now()),
  );
}
