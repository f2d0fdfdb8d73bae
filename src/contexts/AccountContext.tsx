import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import {Ground} from '../components/Ground';
import type {Device} from '../device/Device';
import {Account} from '../tasks/Account';
import {useDevice} from './DeviceContext';
import {useProvided} from './useProvided';

const AccountContext = createContext<Account | null>(null);

// Android may take the screens away and put them back while tasks run on.
const accounts = new WeakMap<Device, Account>();

async function accountOn(device: Device): Promise<Account> {
  let account = accounts.get(device);
  if (!account) {
    account = new Account(device);
    await account.restore();
    accounts.set(device, account);
  }
  return account;
}

/** Shows its children once it is known, from the device alone, who is signed in. */
export function AccountProvider({children}: PropsWithChildren) {
  const device = useDevice();
  const [account, setAccount] = useState<Account>();
  const [error, setError] = useState<unknown>();

  useEffect(() => {
    accountOn(device).then(setAccount, setError);
  }, [device]);

  if (error) {
    throw error;
  }
  if (!account) {
    return <Ground />;
  }
  return <AccountContext value={account}>{children}</AccountContext>;
}

export const useAccount = () => useProvided(AccountContext);
