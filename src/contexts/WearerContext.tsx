import {
  getBriefing,
  type Briefing,
  type Wearer,
} from '@stridekin/core/api/watch';
import {completes} from '@stridekin/core/plan/progress';
import type {PlannedSession} from '@stridekin/core/plan/types';
import {createContext, useEffect, type PropsWithChildren} from 'react';
import {useServerQuery} from '../api/useServerQuery';
import {useToday} from '../hooks/useTime';
import type {Write} from '../tasks/outbox/writes';
import {createAnnouncer} from '../tasks/recording/Announcer';
import {useRecordingDevice} from './DeviceContext';
import {useSession} from './SessionContext';
import {useProvided} from './useProvided';

const WearerContext = createContext<Briefing | null>(null);

function isDoneIn(writes: Write[], session: PlannedSession): boolean {
  return writes.some(({workoutChange}) => {
    const workout = workoutChange?.after;
    return workout?.date === session.date && completes(workout.type, session);
  });
}

/** What the watch last heard of its athlete. `wearer` is as of pairing. */
export function WearerProvider({
  wearer: pairedWearer,
  children,
}: PropsWithChildren<{wearer: Wearer}>) {
  const {data, writes} = useServerQuery(getBriefing, {});
  const announcer = useSession().task(createAnnouncer);
  const {vibration} = useRecordingDevice();
  const today = useToday();
  const {wearer = pairedWearer, session, paces = null} = data ?? {};
  const {units, vibrationCues} = wearer;

  useEffect(() => {
    announcer.configure({
      units,
      vibration: vibrationCues ? vibration : undefined,
    });
  }, [announcer, units, vibration, vibrationCues]);

  const isDue = session?.date === today && !isDoneIn(writes, session);
  return (
    <WearerContext value={{wearer, paces, session: isDue ? session : null}}>
      {children}
    </WearerContext>
  );
}

export const useBriefing = () => useProvided(WearerContext);

export const useWearer = () => useBriefing().wearer;
