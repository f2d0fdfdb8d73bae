import type {Device} from '../../src/device/Device';
import {createPhoneDevice} from '../../src/device/native/phoneDevice';
import {createLocalBilling} from '../billing/localBilling';
import {createLocalPush} from './localPush';

const DEV_SERVER_URL = 'http://localhost:4000';

/** The real phone, with local stand-ins for the services that need a vendor. */
export function createDebugDevice(): Device {
  const phone = createPhoneDevice();
  const serverUrl = phone.serverUrl || DEV_SERVER_URL;
  const {network, push} = createLocalPush(phone.network);
  return {
    ...phone,
    serverUrl,
    network,
    push,
    billing: createLocalBilling(serverUrl),
  };
}
