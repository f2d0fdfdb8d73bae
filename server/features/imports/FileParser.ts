import type {FastifyInstance} from 'fastify';
import {ThreadPool} from '../../threads/ThreadPool';
import type {PreparedWorkout} from '../workouts/prepare';
import type * as Parsing from './parseFile';
import {Refusal} from './Refusal';

// A file's samples all die together, so a roomy nursery saves copying them.
const THREAD_MEMORY = {
  maxYoungGenerationSizeMb: 192,
  maxOldGenerationSizeMb: 1024,
};

/** Reads files in worker threads. */
export class FileParser {
  private readonly threads: ThreadPool<typeof Parsing>;

  constructor(
    private readonly app: FastifyInstance,
    {threads}: {threads: number},
  ) {
    this.threads = new ThreadPool(app, require.resolve('./parseFile'), {
      minThreads: 1,
      maxThreads: threads,
      resourceLimits: THREAD_MEMORY,
    });
  }

  async parse(task: Parsing.ParseTask): Promise<PreparedWorkout[]> {
    const reply = await this.threads
      .run('parseFile', task)
      .catch((error: NodeJS.ErrnoException) => {
        throw error.code === 'ERR_WORKER_OUT_OF_MEMORY'
          ? new Refusal('too_large', 'The file has too many points to read.')
          : error;
      });
    if ('workouts' in reply) {
      return reply.workouts;
    }
    if (reply.fault) {
      this.app.log.error({err: reply.fault}, 'workout file not understood');
    }
    throw new Refusal(reply.code, reply.message);
  }
}
