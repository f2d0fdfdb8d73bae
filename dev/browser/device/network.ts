import axios from 'axios';
import type {Network} from '../../../src/device/network';
import {CLOSED_ABNORMALLY, openWebSocket} from '../../../src/device/webSocket';
import type {Simulator} from '../simulator/Simulator';

export function requireNetwork({isOnline}: Simulator): void {
  if (!isOnline.get()) {
    throw new Error('The network is switched off.');
  }
}

/** The browser's own network, behind the simulator's switch. */
export function switchedNetwork(simulator: Simulator): Network {
  const {isOnline} = simulator;
  const sendRequest = axios.getAdapter('xhr');
  return {
    onChange(listener) {
      listener(isOnline.get());
      return isOnline.subscribe(listener);
    },

    async transport(config) {
      requireNetwork(simulator);
      return sendRequest(config);
    },

    openSocket(url, listener) {
      if (!isOnline.get()) {
        const failure = setTimeout(() => listener.onClose(CLOSED_ABNORMALLY));
        return {send() {}, close: () => clearTimeout(failure)};
      }
      const close = () => {
        stopWatchingSwitch();
        socket.close();
      };
      const onClose = (code: number) => {
        close();
        listener.onClose(code);
      };
      const socket = openWebSocket(url, {...listener, onClose});
      const stopWatchingSwitch = isOnline.subscribe(() =>
        onClose(CLOSED_ABNORMALLY),
      );
      return {send: socket.send, close};
    },
  };
}
