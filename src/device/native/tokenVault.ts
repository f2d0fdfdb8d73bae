import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {TokenVault} from '../storage';

const service = 'com.stridekin.app.session';

export const tokenVault: TokenVault = {
  async read() {
    const credentials = await getGenericPassword({service});
    return credentials ? credentials.password : null;
  },
  async write(token) {
    const saved = await setGenericPassword('session', token, {
      service,
      // Readable with the screen locked, and never restored to another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!saved) {
      throw new Error('The keychain refused the session token.');
    }
  },
  async clear() {
    await resetGenericPassword({service});
  },
};
