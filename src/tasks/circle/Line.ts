import {
  readFrame,
  serverFrameSchema,
  SOCKET_PATH,
  type ClientFrame,
  type ServerFrame,
} from '@stridekin/core/api/socket';
import {SECOND_MS, type Cancel, type Clock} from '@stridekin/core/clock';
import type {RecordingDevice} from '../../device/Device';
import type {SocketConnection} from '../../device/network';

const PING_AFTER_MS = 30 * SECOND_MS;
const ANSWER_WITHIN_MS = 10 * SECOND_MS;

interface LineListener {
  onFrame(frame: ServerFrame): void;
  /** Called once, with the close code if the other side gave one. */
  onEnd(code?: number): void;
}

/** One connection. It ends itself when the server stops answering. */
export class Line {
  private readonly clock: Clock;
  private readonly connection: SocketConnection;
  private cancelTimer: Cancel;
  private isAwaitingAnswer = true;
  private hasEnded = false;

  constructor(
    {clock, network, serverUrl}: RecordingDevice,
    sessionToken: string,
    private readonly listener: LineListener,
  ) {
    const url = serverUrl.replace(/^http/, 'ws') + SOCKET_PATH;
    this.clock = clock;
    // Opening takes several round trips, which a weak signal makes slow.
    this.cancelTimer = clock.after(3 * ANSWER_WITHIN_MS, () => this.end());
    this.connection = network.openSocket(url, {
      onOpen: () => this.send({type: 'auth', sessionToken}),
      onMessage: text => this.receive(text),
      onClose: code => this.end(code),
    });
  }

  send(frame: ClientFrame): void {
    this.connection.send(JSON.stringify(frame));
  }

  /** A phone that has lost its signal is told nothing, so it has to ask. */
  probe(): void {
    if (!this.isAwaitingAnswer) {
      this.isAwaitingAnswer = true;
      this.setTimer(ANSWER_WITHIN_MS, () => this.end());
      this.send({type: 'ping'});
    }
  }

  end(code?: number): void {
    if (!this.hasEnded) {
      this.hasEnded = true;
      this.cancelTimer();
      this.connection.close();
      this.listener.onEnd(code);
    }
  }

  private receive(text: string): void {
    this.isAwaitingAnswer = false;
    this.setTimer(PING_AFTER_MS, () => this.probe());
    // A newer server may send frames that this release does not know.
    const {data: frame} = readFrame(serverFrameSchema, text);
    if (frame) {
      this.listener.onFrame(frame);
    }
  }

  private setTimer(delayMs: number, task: () => void): void {
    this.cancelTimer();
    this.cancelTimer = this.clock.after(delayMs, task);
  }
}
