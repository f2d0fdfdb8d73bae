import {DAY_MS, type Clock} from '@stridekin/core/clock';
import type {Files} from '../../device/files';
import {Observable} from '../Observable';
import type {Shelf} from '../storage/Shelf';
import type {Write} from './writes';

// Until a cached read is fetched again, it needs delivered writes laid over it.
const KEEP_DELIVERED_MS = 7 * DAY_MS;

const keyOf = (write: Write) => String(write.queuedAt).padStart(15, '0');

/** The outbox's writes in order, each under a storage key of its own. */
export class WriteLog {
  readonly writes = new Observable<Write[]>([]);
  private lastStamp = 0;

  constructor(
    private readonly shelf: Shelf,
    private readonly clock: Clock,
    private readonly files?: Files,
  ) {}

  /** The time, but never the same twice and never backwards. */
  stamp(): number {
    this.lastStamp = Math.max(Math.floor(this.clock.now()), this.lastStamp + 1);
    return this.lastStamp;
  }

  async load(): Promise<void> {
    const stored = await this.shelf.readAll<Write>();
    for (const {queuedAt, deliveredAt = 0} of stored) {
      this.lastStamp = Math.max(this.lastStamp, queuedAt, deliveredAt);
    }
    this.writes.set(stored);
    const oldest = this.clock.now() - KEEP_DELIVERED_MS;
    // A story that is still unsent needs its photo, however long ago that went.
    const unsent = stored.filter(write => write.deliveredAt === undefined);
    const openEntities = new Set(unsent.map(write => write.entity));
    await this.forget(
      ({deliveredAt = Infinity, entity}) =>
        deliveredAt < oldest && !openEntities.has(entity),
    );
  }

  async append(draft: Omit<Write, 'queuedAt'>): Promise<void> {
    const file = draft.file && (await this.files?.keep(draft.file));
    const write: Write = {...draft, file, queuedAt: this.stamp()};
    await this.shelf.write(keyOf(write), write);
    const all = [...this.writes.get(), write];
    this.writes.set(all.sort((a, b) => a.queuedAt - b.queuedAt));
    if (write.supersedes) {
      await this.forget(
        each => each.entity === write.entity && each.queuedAt < write.queuedAt,
      );
    }
  }

  /** If the disk refuses the note, the write is merely sent once more. */
  async note(queuedAt: number, outcome: Partial<Write>): Promise<void> {
    const before = this.writes.get().find(each => each.queuedAt === queuedAt);
    if (before) {
      const after = {...before, ...outcome};
      this.writes.set(
        this.writes.get().map(each => (each === before ? after : each)),
      );
      await Promise.allSettled([this.shelf.write(keyOf(after), after)]);
    }
  }

  async forget(isUnwanted: (write: Write) => boolean): Promise<void> {
    const unwanted = this.writes.get().filter(isUnwanted);
    if (unwanted.length > 0) {
      this.writes.set(this.writes.get().filter(each => !isUnwanted(each)));
      await Promise.allSettled([
        this.shelf.remove(unwanted.map(keyOf)),
        ...unwanted.map(({file}) => file && this.files?.remove(file)),
      ]);
    }
  }
}
