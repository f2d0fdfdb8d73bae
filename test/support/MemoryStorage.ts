/** A device's storage. Pass `values` to a new one to see what a kill would leave. */
export class MemoryStorage {
  values;
  isFull = false;
  /** Called after each change that reaches the disk. */
  onChange = () => {};

  constructor(values = new Map()) {
    this.values = new Map(values);
  }

  getItem = async key => this.values.get(key) ?? null;

  getAllKeys = async () => [...this.values.keys()];

  getMany = async keys =>
    Object.fromEntries(keys.map(key => [key, this.values.get(key) ?? null]));

  setItem = async (key, value) => {
    if (this.isFull) {
      throw new Error('database or disk is full');
    }
    this.values.set(key, value);
    this.onChange();
  };

  removeItem = key => this.removeMany([key]);

  removeMany = async keys => {
    keys.forEach(key => this.values.delete(key));
    this.onChange();
  };
}
