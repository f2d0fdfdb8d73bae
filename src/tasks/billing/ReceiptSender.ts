import {sendReceipt, type BillingState} from '@stridekin/core/api/billing';
import {MINUTE_MS, type Cancel} from '@stridekin/core/clock';
import {ApiError} from '../../api/ApiError';
import type {Purchase} from '../../device/billing';
import {backoffMs} from '../backoff';
import {Observable} from '../Observable';
import type {Session, Task} from '../Session';

const LONGEST_WAIT_MS = 5 * MINUTE_MS;

const isWorthRetrying = (error: unknown) =>
  error instanceof ApiError && (error.isPassing || error.status === 401);

/**
 * Takes purchases to the server, and finishes each only once it is granted.
 * It stores nothing: the store offers an unfinished purchase at each launch.
 */
export class ReceiptSender implements Task {
  /** Paid for, and waiting for the server to answer. */
  readonly waiting = new Observable<Purchase[]>([]);
  private readonly stops: Cancel[];
  private failedRounds = 0;
  private cancelRetry?: Cancel;
  private isStopped = false;

  constructor(private readonly session: Session) {
    this.stops = [
      session.token.subscribe(token => token && this.retry()),
      session.isOnline.subscribe(isOnline => isOnline && this.retry()),
    ];
  }

  /** Null when it has to wait and will be sent again. A refusal is thrown. */
  send = async (purchase: Purchase): Promise<BillingState | null> => {
    const body = {store: purchase.store, receipt: purchase.receipt};
    try {
      const state = await this.session.api.call(sendReceipt, {body});
      await Promise.allSettled([purchase.finish(), this.session.refresh()]);
      this.failedRounds = 0;
      this.waiting.set(this.othersThan(purchase));
      return state;
    } catch (error) {
      if (!isWorthRetrying(error)) {
        this.waiting.set(this.othersThan(purchase));
        throw error;
      }
      this.waiting.set([...this.othersThan(purchase), purchase]);
      this.retryLater();
      return null;
    }
  };

  retry = async (): Promise<void> => {
    this.cancelRetry?.();
    this.cancelRetry = undefined;
    await Promise.allSettled(this.waiting.get().map(this.send));
  };

  stop(): void {
    this.isStopped = true;
    this.cancelRetry?.();
    this.stops.forEach(stop => stop());
  }

  private othersThan({receipt}: Purchase): Purchase[] {
    return this.waiting.get().filter(other => other.receipt !== receipt);
  }

  private retryLater(): void {
    const {device, token} = this.session;
    if (!this.isStopped && !this.cancelRetry && token.get()) {
      this.failedRounds += 1;
      const waitMs = backoffMs(this.failedRounds, LONGEST_WAIT_MS);
      this.cancelRetry = device.clock.after(waitMs, this.retry);
    }
  }
}

export const createReceiptSender = (session: Session) =>
  new ReceiptSender(session);
