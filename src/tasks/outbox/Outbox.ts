import type {Endpoint, RequestOf} from '@stridekin/core/api/endpoint';
import {MINUTE_MS, type Cancel, type Clock} from '@stridekin/core/clock';
import type {ApiClient} from '../../api/ApiClient';
import {ApiError} from '../../api/ApiError';
import type {Files} from '../../device/files';
import {backoffMs} from '../backoff';
import {messageOf} from '../Failure';
import {Observable} from '../Observable';
import type {Shelf} from '../storage/Shelf';
import {WriteLog} from './WriteLog';
import {sendableWrites, type Write, type WriteOptions} from './writes';

const PARALLEL_SENDS = 3;
const LONGEST_WAIT_MS = 5 * MINUTE_MS;

interface OutboxParts {
  shelf: Shelf;
  api: ApiClient;
  clock: Clock;
  files?: Files;
  onDelivered(): void;
}

/** Keeps each write on the device until the server has it. */
export class Outbox {
  /** How much of each upload under way is sent (0 to 1), by entity. */
  readonly progress = new Observable<Record<string, number>>({});
  private readonly log: WriteLog;
  private readonly sendingEntities = new Set<string>();
  private readonly failures = new Map<number, number>();
  private readonly waits = new Map<number, Cancel>();
  private isPaused = true;

  constructor(private readonly parts: OutboxParts) {
    this.log = new WriteLog(parts.shelf, parts.clock, parts.files);
  }

  get writes(): Observable<Write[]> {
    return this.log.writes;
  }

  load = () => this.log.load();

  /** Resolves once the write is safe on the device, and rejects if it is not. */
  async add<E extends Endpoint>(
    {method, path}: E,
    request: RequestOf<E>,
    options: WriteOptions,
  ): Promise<void> {
    await this.log.append({...options, method, path, request});
    this.sendWhatCanGo();
  }

  async retry(write: Write): Promise<void> {
    await this.log.note(write.queuedAt, {refusal: undefined});
    this.sendNow();
  }

  async discard(write: Write): Promise<void> {
    await this.log.forget(each => each.queuedAt === write.queuedAt);
    this.sendWhatCanGo();
  }

  resume(): void {
    this.isPaused = false;
    this.sendNow();
  }

  pause(): void {
    this.isPaused = true;
    this.endWaits();
  }

  /** Cuts every backoff short, as when the network returns. */
  sendNow = (): void => {
    this.endWaits();
    this.sendWhatCanGo();
  };

  private endWaits(): void {
    this.waits.forEach(cancel => cancel());
    this.waits.clear();
    this.failures.clear();
  }

  private sendWhatCanGo(): void {
    for (const write of sendableWrites(this.writes.get())) {
      if (this.isPaused || this.sendingEntities.size >= PARALLEL_SENDS) {
        return;
      }
      const isBusy = this.sendingEntities.has(write.entity);
      if (!isBusy && !this.waits.has(write.queuedAt)) {
        this.send(write);
      }
    }
  }

  private async send(write: Write): Promise<void> {
    this.sendingEntities.add(write.entity);
    try {
      await this.transmit(write);
      await this.log.note(write.queuedAt, {deliveredAt: this.log.stamp()});
      this.failures.delete(write.queuedAt);
      this.parts.onDelivered();
    } catch (error) {
      // A 401 also pauses the outbox, until the athlete has signed in again.
      const mayPass =
        error instanceof ApiError && (error.isPassing || error.status === 401);
      if (mayPass) {
        this.waitBeforeRetrying(write);
      } else {
        await this.log.note(write.queuedAt, {refusal: messageOf(error)});
      }
    }
    this.sendingEntities.delete(write.entity);
    this.sendWhatCanGo();
  }

  private async transmit(write: Write): Promise<unknown> {
    const {api, files} = this.parts;
    if (!write.file) {
      return api.send(write, write.request);
    }
    return api.send(write, write.request, {
      form: await files?.toFormData(write.file),
      onProgress: share =>
        this.progress.set({...this.progress.get(), [write.entity]: share}),
    });
  }

  private waitBeforeRetrying({queuedAt}: Write): void {
    if (this.isPaused) {
      return;
    }
    const failures = (this.failures.get(queuedAt) ?? 0) + 1;
    const waitMs = backoffMs(failures, LONGEST_WAIT_MS);
    const cancel = this.parts.clock.after(waitMs, () => {
      this.waits.delete(queuedAt);
      this.sendWhatCanGo();
    });
    this.failures.set(queuedAt, failures);
    this.waits.set(queuedAt, cancel);
  }
}
