import type {Cancel} from '@stridekin/core/clock';
import type {PaidTier} from '@stridekin/core/tiers';

export interface Product {
  tier: PaidTier;
  /** The monthly price as the store words it, such as "€3.99". */
  price: string;
}

export interface Purchase {
  store: string;
  receipt: string;
  /** Tells the store that the server has granted the purchase. */
  finish(): Promise<void>;
}

export type BuyOutcome =
  | {status: 'purchased'; purchase: Purchase}
  | {status: 'pending'}
  | {status: 'cancelled'};

export interface Billing {
  /** The store's name as the server knows it. */
  store: string;
  /** Empty when the store sells nothing here. */
  getProducts(): Promise<Product[]>;
  buy(tier: PaidTier, userId: string): Promise<BuyOutcome>;
  restore(userId: string): Promise<Purchase[]>;
  /** Opens the store's own page, the only place where a subscription ends. */
  cancel(userId: string): Promise<void>;
  /** Renewals and purchases that complete outside `buy`. */
  onPurchase(listener: (purchase: Purchase) => void): Cancel;
}
