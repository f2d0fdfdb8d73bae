import type {Cancel} from '@stridekin/core/clock';

/** Addresses that open the app, from a mail or a notification, or leave it. */
export interface Links {
  /** The address that launched the app. */
  initial(): Promise<string | null>;
  onOpen(listener: (url: string) => void): Cancel;
  /** Hands a `tel:`, `mailto:` or web address to the system. */
  openExternal(url: string): Promise<void>;
}
