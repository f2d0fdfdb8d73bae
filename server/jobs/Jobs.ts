import type {FastifyBaseLogger} from 'fastify';
import {
  Logger,
  run,
  runOnce,
  type Runner,
  type RunnerOptions,
  type TaskList,
} from 'graphile-worker';
import type {Pool} from 'pg';
import type {Job} from './enqueue';

const CONCURRENCY = 4;

/** Background work, queued in PostgreSQL and shared among the instances. */
export class Jobs {
  private readonly tasks: TaskList = {};
  private readonly chores = new Map<string, () => Promise<void>>();
  private readonly schedule: string[] = [];
  private runner?: Runner;

  constructor(
    private readonly pool: Pool,
    private readonly log: FastifyBaseLogger,
  ) {}

  /** A job that throws is tried again, so `work` must be safe to repeat. */
  handle<Payload>(
    job: Job<Payload>,
    work: (payload: Payload) => Promise<void>,
  ): void {
    this.tasks[job.name] = payload => work(payload as Payload);
  }

  /** One instance does the chore each hour. */
  hourly(name: string, chore: () => Promise<void>): void {
    this.repeat('17 * * * *', name, chore);
  }

  everyMinute(name: string, chore: () => Promise<void>): void {
    this.repeat('* * * * *', name, chore);
  }

  async start(): Promise<void> {
    const crontab = this.schedule.join('\n');
    this.runner = await run({...this.options(), crontab});
  }

  async stop(): Promise<void> {
    await this.runner?.stop();
  }

  /** Works through what is due and returns, where no runner was started. */
  async runQueued(): Promise<void> {
    await runOnce({...this.options(), concurrency: 1});
  }

  async runChores(): Promise<void> {
    for (const chore of this.chores.values()) {
      await chore();
    }
  }

  private repeat(times: string, name: string, chore: () => Promise<void>) {
    this.tasks[name] = chore;
    this.chores.set(name, chore);
    this.schedule.push(`${times} ${name}`);
  }

  private options(): RunnerOptions {
    return {
      pgPool: this.pool,
      taskList: this.tasks,
      concurrency: CONCURRENCY,
      noHandleSignals: true,
      logger: new Logger(() => (level, message) => {
        this.log[level === 'error' ? 'error' : 'debug'](message);
      }),
    };
  }
}
