import {
  CLOSED_SIGNED_OUT,
  type ClientFrame,
  type ServerFrame,
} from '@stridekin/core/api/socket';
import {LONGEST_RECONNECT_WAIT_MS} from '@stridekin/core/circle/limits';
import {backoffMs} from '../backoff';
import {Observable} from '../Observable';
import type {Session} from '../Session';
import {Line} from './Line';

/** Keeps a signed-in connection to the server, reconnecting with backoff. */
export class CircleSocket {
  readonly isReady = new Observable(false);
  /** Added to this phone's time, it gives the server's. */
  readonly clockOffsetMs = new Observable(0);
  private line?: Line;
  private endWait?: () => void;
  private failures = 0;
  private isStopped = false;

  constructor(
    private readonly session: Session,
    private readonly onFrame: (frame: ServerFrame) => void,
  ) {}

  /** Resolves after `stop`. */
  async run(): Promise<void> {
    const {token, isOnline} = this.session;
    const stops = [
      token.subscribe(() => this.interrupt()),
      isOnline.subscribe(() => this.interrupt()),
    ];
    while (!this.isStopped) {
      await this.connectUntilDropped();
      await this.wait(backoffMs(++this.failures, LONGEST_RECONNECT_WAIT_MS));
    }
    stops.forEach(stop => stop());
  }

  stop(): void {
    this.isStopped = true;
    this.interrupt();
  }

  /** Nothing is queued: each task says again what it must when `ready` comes. */
  send(frame: ClientFrame): void {
    if (this.isReady.get()) {
      this.line?.send(frame);
    }
  }

  /** Reconnects now, or checks that the connection is still alive. */
  hurry = (): void => {
    this.endWait?.();
    this.line?.probe();
  };

  private interrupt(): void {
    this.failures = 0;
    this.line?.end();
    this.endWait?.();
  }

  private async connectUntilDropped(): Promise<void> {
    const {device, token} = this.session;
    const sessionToken = token.get();
    if (!sessionToken) {
      return;
    }
    const closeCode = await new Promise(resolve => {
      this.line = new Line(device, sessionToken, {
        onFrame: frame => this.receive(frame),
        onEnd: code => {
          this.line = undefined;
          this.isReady.set(false);
          resolve(code);
        },
      });
    });
    if (closeCode === CLOSED_SIGNED_OUT && token.get() === sessionToken) {
      token.set(null);
    }
  }

  private async wait(delayMs: number): Promise<void> {
    if (this.isStopped) {
      return;
    }
    const {clock} = this.session.device;
    const cancel = clock.after(delayMs, () => this.endWait?.());
    await new Promise<void>(resolve => {
      this.endWait = resolve;
    });
    cancel();
  }

  private receive(frame: ServerFrame): void {
    if (frame.type === 'ready' || frame.type === 'pong') {
      this.clockOffsetMs.set(frame.now - this.session.device.clock.now());
    }
    if (frame.type === 'ready') {
      this.failures = 0;
      this.isReady.set(true);
    }
    this.onFrame(frame);
  }
}
