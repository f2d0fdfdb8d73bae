import type {FastifyInstance} from 'fastify';
import {ThreadPool} from '../../threads/ThreadPool';
import type * as Print from './print';

/** Lays documents out in a worker thread. */
export function createPrinter(app: FastifyInstance) {
  const size = {minThreads: 0, maxThreads: 2};
  const threads = new ThreadPool<typeof Print>(
    app,
    require.resolve('./print'),
    size,
  );
  return async (contents: Print.Contents) =>
    Buffer.from(await threads.run('print', contents));
}
