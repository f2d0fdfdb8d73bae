import type {Cancel} from '@stridekin/core/clock';

/** State that a task keeps and screens follow, with `useObservable`. */
export class Observable<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  constructor(private value: Value) {}

  get = (): Value => this.value;

  set = (value: Value): void => {
    if (value !== this.value) {
      this.value = value;
      [...this.listeners].forEach(listener => listener(value));
    }
  };

  subscribe = (listener: (value: Value) => void): Cancel => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };
}
