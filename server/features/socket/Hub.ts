import type {Database} from '../../db/database';
import {findDeliveries, type Delivery} from '../inbox/deliveries';
import type {Connection, Sender} from './Connection';
import {markConnected, markDisconnected} from './presence';
import type {Signal} from './signals';

/** The signed-in sockets of this instance, and what goes down them. */
export class Hub {
  private readonly byUser = new Map<string, Connection[]>();
  private readonly departedTokenIds = new Set<string>();

  constructor(private readonly db: Database) {}

  join(connection: Connection, sender: Sender): void {
    this.byUser.set(sender.userId, [...this.of(sender.userId), connection]);
    this.departedTokenIds.delete(sender.tokenId);
  }

  leave(connection: Connection): void {
    if (!connection.sender) {
      return;
    }
    const {userId, tokenId} = connection.sender;
    const others = this.of(userId).filter(each => each !== connection);
    if (others.length > 0) {
      this.byUser.set(userId, others);
    } else {
      this.byUser.delete(userId);
    }
    if (!others.some(other => other.sender?.tokenId === tokenId)) {
      this.departedTokenIds.add(tokenId);
    }
  }

  async relay(signal: Signal): Promise<void> {
    switch (signal.kind) {
      case 'frame':
        return signal.userIds
          .flatMap(userId => this.of(userId))
          .forEach(connection => connection.send(signal.frame));
      case 'revoked':
        return this.of(signal.userId)
          .filter(connection => connection.sender?.tokenId === signal.tokenId)
          .forEach(connection => connection.signOut());
      case 'inbox': {
        const here = signal.items.filter(item => this.byUser.has(item.userId));
        const ids = here.map(item => item.id);
        return this.send(await findDeliveries(this.db, 'id', ids));
      }
    }
  }

  async sendUnacknowledged(userIds = [...this.byUser.keys()]): Promise<void> {
    this.send(await findDeliveries(this.db, 'userId', userIds));
  }

  /** Checks that the chosen users' sockets are alive and still signed in. */
  async heartbeat(isChosen: (userId: string) => boolean, now: number) {
    const chosen = [...this.byUser.keys()]
      .filter(isChosen)
      .flatMap(userId => this.of(userId));
    chosen.forEach(connection => connection.probe());
    await this.confirm(
      chosen.filter(connection => connection.isOpen),
      now,
    );
  }

  /** Records the connections as present, and closes any whose session is gone. */
  async confirm(connections: Connection[], now: number): Promise<void> {
    const tokenIds = connections.flatMap(({sender}) => sender?.tokenId ?? []);
    if (tokenIds.length > 0) {
      const valid = await markConnected(this.db, tokenIds, now);
      connections
        .filter(({sender}) => sender && !valid.has(sender.tokenId))
        .forEach(connection => connection.signOut());
    }
  }

  /** In one statement, so that thousands dropping at once delay no alert. */
  async recordDepartures(): Promise<void> {
    const tokenIds = [...this.departedTokenIds];
    this.departedTokenIds.clear();
    if (tokenIds.length > 0) {
      await markDisconnected(this.db, tokenIds);
    }
  }

  private of(userId: string): Connection[] {
    return this.byUser.get(userId) ?? [];
  }

  /** A socket loses nothing while it lasts, so each gets an item only once. */
  private send(deliveries: Delivery[]): void {
    for (const {itemId, userId, frame} of deliveries) {
      for (const connection of this.of(userId)) {
        connection.awaitingAck ??= new Set();
        if (!connection.awaitingAck.has(itemId)) {
          connection.awaitingAck.add(itemId);
          connection.send(frame);
        }
      }
    }
  }
}
