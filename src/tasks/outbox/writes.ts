import type {
  Endpoint,
  RequestOf,
  RequestParts,
} from '@stridekin/core/api/endpoint';
import type {LocalFile} from '../../device/files';

export interface WriteOptions {
  /** Writes to one entity, such as `workout:<id>`, are sent in order. */
  entity: string;
  /** What the athlete sees in the list of unsent changes. */
  label: string;
  /** Entities whose earlier writes must have succeeded first. */
  needs?: string[];
  /** Makes the entity's earlier writes pointless, as a deletion does. */
  supersedes?: boolean;
  /** The file of an upload. The outbox keeps a copy of its own. */
  file?: LocalFile;
}

export interface Write<Request = RequestParts> extends WriteOptions {
  /** The outbox's stamp when it was added, which also names it. */
  queuedAt: number;
  method: Endpoint['method'];
  path: string;
  request: Request;
  /** Why the server refused it. It is parked until the athlete decides. */
  refusal?: string;
  deliveredAt?: number;
}

export type WriteState = 'waiting' | 'parked' | 'delivered';

export function stateOf(write: Write<unknown>): WriteState {
  if (write.deliveredAt !== undefined) {
    return 'delivered';
  }
  return write.refusal === undefined ? 'waiting' : 'parked';
}

export function isWriteTo<E extends Endpoint>(
  write: Write<unknown>,
  endpoint: E,
): write is Write<RequestOf<E>> & Pick<E, 'method' | 'path'> {
  return write.method === endpoint.method && write.path === endpoint.path;
}

/** The waiting writes that no earlier write holds back, oldest first. */
export function sendableWrites(writes: Write[]): Write[] {
  const busy = new Set<string>();
  const unsettled = new Set<string>();
  const sendable: Write[] = [];
  for (const write of writes.filter(each => stateOf(each) !== 'delivered')) {
    if (stateOf(write) === 'waiting') {
      const isHeld =
        busy.has(write.entity) || write.needs?.some(e => unsettled.has(e));
      if (!isHeld) {
        sendable.push(write);
      }
      busy.add(write.entity);
    }
    unsettled.add(write.entity);
  }
  return sendable;
}
