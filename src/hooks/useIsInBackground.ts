import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

function subscribe(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** True behind a locked screen or another app. */
export function useIsInBackground(): boolean {
  return useSyncExternalStore(
    subscribe,
    () => AppState.currentState === 'background',
  );
}
