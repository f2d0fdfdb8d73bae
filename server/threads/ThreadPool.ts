import path from 'node:path';
import type {ResourceLimits} from 'node:worker_threads';
import {MINUTE_MS} from '@stridekin/core/clock';
import type {FastifyInstance} from 'fastify';
import {Piscina} from 'piscina';
import {unpackRefusal, type Task} from './task';

type Functions = Record<string, (...args: never[]) => unknown>;

interface Size {
  /** How many stay once the first task has come. */
  minThreads: number;
  maxThreads: number;
  resourceLimits?: ResourceLimits;
}

/** Takes heavy work off the main thread, so that no request or SOS waits. */
export class ThreadPool<Module extends Functions> {
  private threads?: Piscina<Task>;

  constructor(
    private readonly app: FastifyInstance,
    /** Where the module is. */
    private readonly file: string,
    private readonly size: Size,
  ) {
    app.addHook('onClose', async () => this.threads?.close());
  }

  /** The arguments and the result must be plain data. */
  run<Name extends keyof Module & string>(
    name: Name,
    ...args: Parameters<Module[Name]>
  ): Promise<Awaited<ReturnType<Module[Name]>>> {
    this.threads ??= this.start();
    return this.threads.run({file: this.file, name, args}).catch(error => {
      throw unpackRefusal(error);
    });
  }

  private start() {
    const threads = new Piscina<Task>({
      ...this.size,
      filename: path.join(__dirname, 'thread.js'),
      idleTimeout: 5 * MINUTE_MS,
    });
    threads.on('error', err => this.app.log.error({err}, 'thread failed'));
    return threads;
  }
}
