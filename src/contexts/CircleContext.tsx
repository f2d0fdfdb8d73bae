import {SECOND_MS} from '@stridekin/core/clock';
import {createContext, useEffect, type PropsWithChildren} from 'react';
import {Ground} from '../components/Ground';
import type {Device} from '../device/Device';
import {useObservable} from '../hooks/useObservable';
import {useOnForeground} from '../hooks/useOnForeground';
import {useNow} from '../hooks/useTime';
import {CircleTasks} from '../tasks/circle/CircleTasks';
import {createRecorder} from '../tasks/recording/Recorder';
import type {Session} from '../tasks/Session';
import {useAthlete} from './AthleteContext';
import {useDevice} from './DeviceContext';
import {useSession} from './SessionContext';
import {useProvided} from './useProvided';

const CircleContext = createContext<CircleTasks | null>(null);

// Only the phone has a circle, so its session holds the whole device.
const createTasks = (session: Session) =>
  new CircleTasks(
    session,
    session.device as Device,
    session.task(createRecorder).live,
  );

export function CircleProvider({children}: PropsWithChildren) {
  const tasks = useSession().task(createTasks);
  const athlete = useAthlete();

  useEffect(() => tasks.applySettings(athlete), [athlete, tasks]);
  useOnForeground(tasks.socket.hurry);

  if (!useObservable(tasks.isLoaded)) {
    return <Ground />;
  }
  return <CircleContext value={tasks}>{children}</CircleContext>;
}

export const useCircleTasks = () => useProvided(CircleContext);

export const useIsConnected = () =>
  useObservable(useCircleTasks().socket.isReady);

/** The server's time, so that a position's age is right on a wrong clock too. */
export function useServerNow(): number {
  const offsetMs = useObservable(useCircleTasks().socket.clockOffsetMs);
  const {clock} = useDevice();
  // Only to render again: the time it gives may be older than a fresh fix.
  useNow(5 * SECOND_MS);
  return clock.now() + offsetMs;
}
