import type {Shelf} from '../storage/Shelf';
import type {Entry, Setup} from './types';

// The open chunk is written again until it is full. That keeps each write
// small, and ten hours to some hundreds of keys.
const ENTRIES_PER_CHUNK = 100;

interface Chunk {
  entries: Entry[];
  /** The recording is complete up to this moment. */
  untilT: number;
}

/** One recording in storage: its setup, then its entries in numbered chunks. */
export class Journal {
  /** The last attempt to write was refused. */
  isRefused = false;
  private readonly setups: Shelf;
  private readonly chunks: Shelf;
  private isSetupStored = false;
  /** The number of chunks that are stored and will not change again. */
  private settled = 0;
  /** The chunks after those. More than two wait only while the disk is full. */
  private waiting: Chunk[] = [];
  private hasNews = true;
  private lastWrite = Promise.resolve();

  constructor(
    shelf: Shelf,
    readonly setup: Setup,
  ) {
    this.setups = shelf.within('setups');
    this.chunks = shelf.within('chunks').within(setup.id);
  }

  /** The newest recording that was neither finished nor discarded. */
  static async unfinishedOn(shelf: Shelf): Promise<Journal | null> {
    const setups = await shelf.within('setups').readAll<Setup>();
    const [newest] = setups.sort((a, b) => b.startT - a.startT);
    if (!newest) {
      // A kill in the middle of `erase` leaves chunks behind.
      await shelf.clear();
      return null;
    }
    return new Journal(shelf, newest);
  }

  /** Replays what an earlier process stored, and gives the moment it ends at. */
  async reopen(onEntry: (entry: Entry) => void): Promise<number> {
    let untilT = this.setup.startT;
    let chunk = await this.read(0);
    while (chunk) {
      chunk.entries.forEach(onEntry);
      untilT = chunk.untilT;
      this.settled += 1;
      chunk = await this.read(this.settled);
    }
    this.isSetupStored = true;
    return untilT;
  }

  /** Replays every entry, whether or not the disk has taken it. */
  async replay(onEntry: (entry: Entry) => void): Promise<void> {
    const {settled} = this;
    const unsettled = this.waiting.flatMap(chunk => chunk.entries);
    for (let index = 0; index < settled; index++) {
      (await this.read(index))?.entries.forEach(onEntry);
    }
    unsettled.forEach(onEntry);
  }

  /** Without an entry, it notes only that the recording was still running. */
  append(t: number, entry?: Entry): void {
    let open = this.waiting[this.waiting.length - 1];
    if (!open || open.entries.length >= ENTRIES_PER_CHUNK) {
      open = {entries: [], untilT: t};
      this.waiting.push(open);
    }
    if (entry) {
      open.entries.push(entry);
    }
    open.untilT = t;
    this.hasNews = true;
  }

  /** Never rejects: what the disk refuses waits for the next call. */
  flush(): Promise<void> {
    this.lastWrite = this.lastWrite.then(async () => {
      if (this.hasNews) {
        this.hasNews = false;
        const [{status}] = await Promise.allSettled([this.writeWaiting()]);
        this.isRefused = status === 'rejected';
        this.hasNews ||= this.isRefused;
      }
    });
    return this.lastWrite;
  }

  /** The setup goes first, since without it the chunks are no recording. */
  erase(): Promise<void> {
    const erasing = this.lastWrite.then(async () => {
      await this.setups.remove(this.setup.id);
      this.hasNews = false;
      await Promise.allSettled([this.chunks.clear()]);
    });
    this.lastWrite = erasing.catch(() => {});
    return erasing;
  }

  private read(index: number): Promise<Chunk | null> {
    return this.chunks.read<Chunk>(String(index));
  }

  /** Strictly in order, so that storage never has a gap. */
  private async writeWaiting(): Promise<void> {
    if (!this.isSetupStored) {
      await this.setups.write(this.setup.id, this.setup);
      this.isSetupStored = true;
    }
    while (this.waiting.length > 1) {
      await this.chunks.write(String(this.settled), this.waiting[0]);
      this.waiting.shift();
      this.settled += 1;
    }
    if (this.waiting.length > 0) {
      await this.chunks.write(String(this.settled), this.waiting[0]);
    }
  }
}
