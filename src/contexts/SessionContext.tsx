import {QueryClientProvider} from '@tanstack/react-query';
import {createContext, type PropsWithChildren} from 'react';
import {useOnForeground} from '../hooks/useOnForeground';
import {useObservable} from '../hooks/useObservable';
import type {Session} from '../tasks/Session';
import {useProvided} from './useProvided';

const SessionContext = createContext<Session | null>(null);

export function SessionProvider({
  session,
  children,
}: PropsWithChildren<{session: Session}>) {
  useOnForeground(session.catchUp);
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queries}>
        {children}
      </QueryClientProvider>
    </SessionContext>
  );
}

export const useSession = () => useProvided(SessionContext);

export const useIsOnline = () => useObservable(useSession().isOnline);
