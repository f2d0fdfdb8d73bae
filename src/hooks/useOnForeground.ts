import {useEffect} from 'react';
import {AppState} from 'react-native';

/** Calls back each time the athlete returns to the app. */
export function useOnForeground(onForeground: () => void): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        onForeground();
      }
    });
    return () => subscription.remove();
  }, [onForeground]);
}
