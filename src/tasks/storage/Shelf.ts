import type {KeyValueStorage} from '../../device/storage';
import {Failure} from '../Failure';

export class StorageFailure extends Failure {
  constructor() {
    super('This device could not save that. Free up some space and try again.');
  }
}

/** A named part of the device's storage that holds JSON values. */
export class Shelf {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix = '',
  ) {}

  within(name: string): Shelf {
    return new Shelf(this.storage, `${this.prefix}${name}/`);
  }

  async read<Value>(key: string): Promise<Value | null> {
    const text = await this.storage.getItem(this.prefix + key);
    return text === null ? null : JSON.parse(text);
  }

  /** Every value, in the order of the keys as text. */
  async readAll<Value>(): Promise<Value[]> {
    const keys = (await this.keys()).map(key => this.prefix + key);
    const texts = await this.storage.getMany(keys);
    return keys.flatMap(key => {
      const text = texts[key];
      return text ? [JSON.parse(text)] : [];
    });
  }

  async write(key: string, value: unknown): Promise<void> {
    const text = JSON.stringify(value);
    await this.storage.setItem(this.prefix + key, text).catch(() => {
      throw new StorageFailure();
    });
  }

  async remove(keys: string | string[]): Promise<void> {
    await this.storage.removeMany([keys].flat().map(key => this.prefix + key));
  }

  async keys(): Promise<string[]> {
    const all = await this.storage.getAllKeys();
    return all
      .filter(key => key.startsWith(this.prefix))
      .map(key => key.slice(this.prefix.length))
      .sort();
  }

  async clear(): Promise<void> {
    await this.remove(await this.keys());
  }
}
