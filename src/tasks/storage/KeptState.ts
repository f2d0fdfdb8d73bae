import {Observable} from '../Observable';
import type {Shelf} from './Shelf';

/** State that survives a restart. It changes at once, and is stored behind. */
export class KeptState<State extends object> extends Observable<State> {
  private lastWrite = Promise.resolve();

  constructor(
    private readonly shelf: Shelf,
    private readonly key: string,
    initial: State,
  ) {
    super(initial);
  }

  /** A disk that refuses must never stand in the way of an SOS. */
  async load(): Promise<void> {
    const stored = await this.shelf.read<State>(this.key).catch(() => null);
    this.set({...this.get(), ...stored});
  }

  change(changes: Partial<State>): void {
    this.set({...this.get(), ...changes});
    this.lastWrite = this.lastWrite
      .then(() => this.shelf.write(this.key, this.get()))
      .catch(() => {});
  }
}
