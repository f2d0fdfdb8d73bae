import type {ServerFrame} from '@stridekin/core/api/socket';

/** Something that the phone and the server must agree on, across restarts. */
export interface CircleTask {
  load(): Promise<void>;
  receive(frame: ServerFrame): void;
  /** Lets go of the device, and leaves what is stored for the next start. */
  suspend?(): void;
}

export const without = (ids: string[], id: string) =>
  ids.filter(each => each !== id);
