import {
  changeSettings,
  getAccount,
  type Settings,
  type User,
} from '@stridekin/core/api/account';
import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  type PropsWithChildren,
} from 'react';
import {useServerQuery} from '../api/useServerQuery';
import {newId} from '../tasks/newId';
import {isWriteTo, stateOf, type Write} from '../tasks/outbox/writes';
import {useAccount} from './AccountContext';
import {useDevice} from './DeviceContext';
import {useSession} from './SessionContext';
import {useProvided} from './useProvided';

const AthleteContext = createContext<User | null>(null);

function applyWrite(user: User, write: Write): User {
  const applies = stateOf(write) !== 'parked';
  return applies && isWriteTo(write, changeSettings)
    ? {...user, ...write.request.body}
    : user;
}

export function AthleteProvider({
  lastKnown,
  children,
}: PropsWithChildren<{lastKnown: User}>) {
  const account = useAccount();
  const {data, writes} = useServerQuery(getAccount, {}, {persist: false});
  const athlete = useMemo(
    () => writes.reduce(applyWrite, data ?? lastKnown),
    [data, lastKnown, writes],
  );
  useEffect(() => {
    account.remember(athlete);
  }, [account, athlete]);
  useDeviceTimeZone(athlete.timeZone);
  return <AthleteContext value={athlete}>{children}</AthleteContext>;
}

/** Tells the server once per zone, so that two devices do not take turns. */
function useDeviceTimeZone(savedZone: string) {
  const timeZone = useDevice().info.timeZone();
  const change = useChangeSettings();
  const checkedZone = useRef('');
  useEffect(() => {
    if (checkedZone.current !== timeZone && savedZone !== timeZone) {
      Promise.allSettled([change({timeZone})]);
    }
    checkedZone.current = timeZone;
  }, [change, savedZone, timeZone]);
}

/** The signed-in user, with changes to settings that are not yet synced. */
export const useAthlete = () => useProvided(AthleteContext);

export function useChangeSettings() {
  const {outbox} = useSession();
  return useCallback(
    (changes: Partial<Settings>) =>
      outbox.add(
        changeSettings,
        {body: {...changes, changeId: newId()}},
        {entity: 'settings', label: 'Settings'},
      ),
    [outbox],
  );
}
