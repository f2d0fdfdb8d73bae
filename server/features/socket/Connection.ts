import {CLOSED_SIGNED_OUT, type ServerFrame} from '@stridekin/core/api/socket';
import type {WebSocket} from '@fastify/websocket';

/** A peer that reads nothing must not make us buffer without end. */
const MOST_UNSENT_BYTES = 1024 * 1024;
const CLOSED_TRY_AGAIN = 1013;

/** Who is at the other end of a socket. */
export interface Sender {
  userId: string;
  tokenId: string;
}

/** One socket, and as little about it as will do: there are thousands. */
export class Connection {
  sender?: Sender;
  /** Inbox items that went down this socket and are not yet acknowledged. */
  awaitingAck?: Set<string>;
  isSignedOut = false;
  private answered = true;

  constructor(private readonly socket: WebSocket) {}

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  send(frame: ServerFrame): void {
    if (this.socket.bufferedAmount > MOST_UNSENT_BYTES) {
      this.socket.terminate();
    } else {
      this.socket.send(JSON.stringify(frame));
    }
  }

  signOut(): void {
    this.isSignedOut = true;
    this.socket.close(CLOSED_SIGNED_OUT, 'Sign in again.');
  }

  askToReconnect(): void {
    this.socket.close(CLOSED_TRY_AGAIN, 'Try again in a moment.');
  }

  noteAnswer(): void {
    this.answered = true;
  }

  /** Pings the peer, or drops it if it left the last ping unanswered. */
  probe(): void {
    if (this.answered) {
      this.answered = false;
      this.socket.ping();
    } else {
      this.socket.terminate();
    }
  }
}
