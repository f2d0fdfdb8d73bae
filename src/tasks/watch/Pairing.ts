import {askToPair, type Wearer} from '@stridekin/core/api/watch';
import {SECOND_MS, type Cancel} from '@stridekin/core/clock';
import {ApiClient} from '../../api/ApiClient';
import type {RecordingDevice} from '../../device/Device';
import {messageOf} from '../Failure';
import {newId} from '../newId';
import {Observable} from '../Observable';
import {SessionKeeper} from '../SessionKeeper';
import {Shelf} from '../storage/Shelf';

const SECRET_KEY = 'pairingSecret';
const ASK_EVERY_MS = 2 * SECOND_MS;
const ANSWER_TIMEOUT_MS = 15 * SECOND_MS;

/** Whose watch this is, and how it comes by a token. */
export class Pairing {
  readonly keeper: SessionKeeper<Wearer>;
  /** The code to confirm on the phone, or why there is none. */
  readonly offer = new Observable<{code?: string; problem?: string}>({});
  /** True from pairing until the athlete has seen whose account it is. */
  readonly isJustPaired = new Observable(false);
  private readonly shelf: Shelf;
  private readonly publicApi: ApiClient;
  private isAsking = false;

  constructor(private readonly device: RecordingDevice) {
    this.keeper = new SessionKeeper(device);
    this.shelf = new Shelf(device.storage);
    this.publicApi = new ApiClient(device);
  }

  restore = () => this.keeper.restore();

  /** Keeps a valid code on offer, and takes the token once it is confirmed. */
  seek(): Cancel {
    this.askOnce();
    return this.device.clock.every(ASK_EVERY_MS, () => this.askOnce());
  }

  /** One question at a time, since each new token ends the one before. */
  private async askOnce(): Promise<void> {
    if (this.isAsking || this.keeper.current.get()?.session.token.get()) {
      return;
    }
    this.isAsking = true;
    try {
      await this.ask();
    } catch (error) {
      this.offer.set({problem: messageOf(error)});
    }
    this.isAsking = false;
  }

  private async ask(): Promise<void> {
    const answer = await this.publicApi.call(
      askToPair,
      {body: {secret: await this.secret(), name: this.device.info.name}},
      {timeoutMs: ANSWER_TIMEOUT_MS},
    );
    if (answer.status === 'waiting') {
      return this.offer.set({code: answer.code});
    }
    this.isJustPaired.set(true);
    await this.keeper.admit(answer.wearer, answer.token);
    this.offer.set({});
    await this.shelf.remove(SECRET_KEY);
  }

  /** Stored, so that a code confirmed while the app was closed still counts. */
  private async secret(): Promise<string> {
    const stored = await this.shelf.read<string>(SECRET_KEY);
    if (stored) {
      return stored;
    }
    const secret = newId();
    await this.shelf.write(SECRET_KEY, secret);
    return secret;
  }
}
