import {useIsOnline, useSession} from '../contexts/SessionContext';
import {useObservable} from '../hooks/useObservable';
import {stateOf} from '../tasks/outbox/writes';

/** What the server does not have yet. */
export function useSyncState() {
  const writes = useObservable(useSession().outbox.writes);
  return {
    isOnline: useIsOnline(),
    waiting: writes.filter(write => stateOf(write) === 'waiting'),
    parked: writes.filter(write => stateOf(write) === 'parked'),
  };
}
