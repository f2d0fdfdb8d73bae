import type {Cancel} from '@stridekin/core/clock';

export interface SystemNotification {
  /** Showing an id again replaces the earlier notification. */
  id: string;
  channel: 'alerts' | 'circle' | 'reminders';
  title: string;
  body: string;
  /** The `stridekin://` address that a tap opens. */
  link?: string;
}

export interface Notifications {
  show(notification: SystemNotification): Promise<void>;
  /** Shows it at that time, even when the app is closed. */
  schedule(notification: SystemNotification, atMs: number): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
}

/** A push service. Its messages are the socket's frames, as JSON text. */
export interface PushGateway {
  register(): Promise<void>;
  onMessage(listener: (message: string) => void): Cancel;
}
