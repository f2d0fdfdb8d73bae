import {SECOND_MS} from '@stridekin/core/clock';
import type {FastifyBaseLogger} from 'fastify';
import pg from 'pg';
import {SIGNAL_CHANNEL, type Signal} from './signals';

const ANSWER_WITHIN_MS = 4 * SECOND_MS;

interface Audience {
  onSignal(signal: Signal): void;
  /** Signals sent before this call may have been missed. */
  onListening(): void;
}

/** Holds the instance's one LISTEN connection, and replaces it when it breaks. */
export class SignalListener {
  private client?: pg.Client;
  private stopped = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly audience: Audience,
    private readonly log: FastifyBaseLogger,
  ) {}

  /** Connects if need be. Repeating LISTEN also finds a silent break. */
  async keepListening(): Promise<void> {
    if (this.stopped) {
      return;
    }
    const isNew = !this.client;
    const client = (this.client ??= this.createClient());
    try {
      if (isNew) {
        await client.connect();
      }
      await client.query(`listen ${SIGNAL_CHANNEL}`);
    } catch (err) {
      return this.discard(client, err);
    }
    if (isNew) {
      this.audience.onListening();
    }
  }

  async stop(): Promise<void> {
    this.stopped = true;
    await this.client?.end();
  }

  private createClient(): pg.Client {
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      connectionTimeoutMillis: ANSWER_WITHIN_MS,
      query_timeout: ANSWER_WITHIN_MS,
    });
    client.on('notification', ({payload = '{}'}) =>
      this.audience.onSignal(JSON.parse(payload)),
    );
    client.on('error', err => {
      if (client === this.client) {
        this.discard(client, err);
        this.keepListening();
      }
    });
    return client;
  }

  private discard(client: pg.Client, err: unknown): void {
    if (client === this.client) {
      this.log.warn({err}, 'not listening to the other instances');
      this.client = undefined;
      client.end();
    }
  }
}
