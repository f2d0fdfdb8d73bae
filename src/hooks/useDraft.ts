import {useCallback, useSyncExternalStore} from 'react';
import {useSession} from '../contexts/SessionContext';

/** As `useState`, but it survives a kill. Setting `undefined` forgets it. */
export function useDraft<Value>(key: string) {
  const {drafts} = useSession();
  const draft = useSyncExternalStore(drafts.subscribe, () => drafts.get()[key]);
  const setDraft = useCallback(
    (value: Value | undefined) => drafts.change({[key]: value}),
    [drafts, key],
  );
  return [draft as Value | undefined, setDraft] as const;
}
