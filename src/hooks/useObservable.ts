import {useSyncExternalStore} from 'react';
import type {Observable} from '../tasks/Observable';

export function useObservable<Value>({subscribe, get}: Observable<Value>) {
  return useSyncExternalStore(subscribe, get);
}
