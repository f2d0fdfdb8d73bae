import type {PaidTier} from '@stridekin/core/tiers';
import type {Timestamp} from '../../db/tables';

/** The stretch of time that was paid for. */
export interface Period {
  tier: PaidTier;
  startedAt: Timestamp;
  expiresAt: Timestamp;
  /** Refunded, revoked or suspended: it grants nothing, whatever its dates. */
  isWithdrawn: boolean;
  /** When the store said so. */
  periodStatedAt: Timestamp;
}

/** What happens when the period ends. */
export interface Renewal {
  outlook: 'renews' | 'ends' | 'payment_failed';
  nextTier: PaidTier | null;
  graceUntil: Timestamp | null;
  renewalStatedAt: Timestamp;
}

/** What a store vouches for about one subscription. */
export interface VerifiedPurchase {
  /** Stays the same from one renewal to the next. */
  purchaseId: string;
  /** The account that the app named when it asked the store to sell. */
  buyerId?: string;
  replacesId?: string;
  period: Period;
  /** An App Store receipt says nothing of this; its notifications do. */
  renewal?: Renewal;
  /** Given while the store waits to hear that the purchase was granted. */
  acknowledge?(): Promise<void>;
}

export interface StoreNotification {
  body: unknown;
  secret?: string;
}

/**
 * One store's word. Both methods give null for what is none of our paid
 * subscriptions, and throw an `HttpError` for a forgery or an outage.
 */
export interface ReceiptVerifier {
  store: string;
  verify(receipt: string, now: number): Promise<VerifiedPurchase | null>;
  readNotification(
    notification: StoreNotification,
    now: number,
  ): Promise<VerifiedPurchase | null>;
}

declare module '../../services' {
  interface Services {
    receiptVerifiers?: ReceiptVerifier[];
  }
}
