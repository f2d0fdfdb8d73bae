import type {Device} from '../../src/device/Device';
import {createPhoneDevice} from '../../src/device/native/phoneDevice';
import {createLocalBilling} from '../billing/localBilling';
import {createLocalPush} from './localPush';
import {withDevServer} from './withDevServer';

/** The real phone, with local stand-ins for the services that need a vendor. */
export function createDebugDevice(): Device {
  const phone = withDevServer(createPhoneDevice());
  const {network, push} = createLocalPush(phone.network);
  return {
    ...phone,
    network,
    push,
    billing: createLocalBilling(phone.serverUrl),
  };
}
