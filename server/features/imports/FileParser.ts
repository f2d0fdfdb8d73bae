import path from 'node:path';
import {MINUTE_MS} from '@stridekin/core/clock';
import type {FastifyInstance} from 'fastify';
import {Piscina} from 'piscina';
import type {PreparedWorkout} from '../workouts/prepare';
import type {ParseReply, ParseTask} from './parseFile';
import {Refusal} from './Refusal';

// A file's samples all die together, so a roomy nursery saves copying them.
const THREAD_MEMORY = {
  maxYoungGenerationSizeMb: 192,
  maxOldGenerationSizeMb: 1024,
};

/** Reads files in worker threads, so that no request or SOS waits for one. */
export class FileParser {
  private pool?: Piscina<ParseTask, ParseReply>;

  constructor(
    private readonly app: FastifyInstance,
    private readonly options: {threads: number},
  ) {
    app.addHook('onClose', async () => this.pool?.close());
  }

  async parse(task: ParseTask): Promise<PreparedWorkout[]> {
    this.pool ??= this.startPool();
    const reply = await this.pool
      .run(task)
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

  private startPool() {
    const pool = new Piscina<ParseTask, ParseReply>({
      filename: path.join(__dirname, 'parseThread.js'),
      minThreads: 1,
      maxThreads: this.options.threads,
      idleTimeout: MINUTE_MS,
      resourceLimits: THREAD_MEMORY,
    });
    pool.on('error', err => this.app.log.error({err}, 'parser thread failed'));
    return pool;
  }
}
