import type {Network} from './network';

export const CLOSED_ABNORMALLY = 1006;

/** A socket on the standard WebSocket, which phones and browsers both have. */
export const openWebSocket: Network['openSocket'] = (url, listener) => {
  const socket = new WebSocket(url);
  socket.onopen = () => listener.onOpen();
  socket.onmessage = event => listener.onMessage(String(event.data));
  socket.onclose = event => listener.onClose(event.code ?? CLOSED_ABNORMALLY);
  return {
    send(text) {
      // It is closing for a moment before the listener hears of that.
      if (socket.readyState === WebSocket.OPEN) {
        socket.send(text);
      }
    },
    close() {
      socket.onopen = null;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    },
  };
};
