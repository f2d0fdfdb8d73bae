import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';
import type {Network} from '../network';
import {openWebSocket} from '../webSocket';

export function createNetwork(): Network {
  // NetInfo would poll Google. Our own requests tell whether the server answers.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    onChange: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
    transport: axios.getAdapter('xhr'),
    openSocket: openWebSocket,
  };
}
