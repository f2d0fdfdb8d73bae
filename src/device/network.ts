import type {Cancel} from '@stridekin/core/clock';
import type {AxiosAdapter} from 'axios';

export interface SocketListener {
  onOpen(): void;
  onMessage(text: string): void;
  /** Called once when the connection fails or drops, but not after `close`. */
  onClose(code: number): void;
}

export interface SocketConnection {
  send(text: string): void;
  close(): void;
}

export interface Network {
  /** Reports the present state soon after subscribing, then each change. */
  onChange(listener: (online: boolean) => void): Cancel;
  /** Carries every HTTP request. */
  transport: AxiosAdapter;
  openSocket(url: string, listener: SocketListener): SocketConnection;
}
