import {createContext, type PropsWithChildren} from 'react';
import {Ground} from '../components/Ground';
import {useRestored} from '../hooks/useRestored';
import {Account} from '../tasks/Account';
import {useDevice} from './DeviceContext';
import {useProvided} from './useProvided';

const AccountContext = createContext<Account | null>(null);

/** Shows its children once it is known, from the device alone, who is signed in. */
export function AccountProvider({children}: PropsWithChildren) {
  const account = useRestored(Account, useDevice());
  if (!account) {
    return <Ground />;
  }
  return <AccountContext value={account}>{children}</AccountContext>;
}

export const useAccount = () => useProvided(AccountContext);
