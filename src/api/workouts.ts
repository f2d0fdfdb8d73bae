import {
  getWorkout,
  getWorkoutRoute,
  listWorkouts,
  listWorkoutsBetween,
  type ListedWorkout,
  type Workout,
} from '@stridekin/core/api/workouts';
import type {LocalDate} from '@stridekin/core/calendar';
import {oldestOpenDate} from '@stridekin/core/tiers';
import {decodeRoute} from '@stridekin/core/track/routeCodec';
import type {Activity} from '@stridekin/core/workout/activity';
import type {RoutedWorkout} from '@stridekin/core/workout/routed';
import {skipToken, useQuery} from '@tanstack/react-query';
import {useCallback, useEffect, useMemo, useRef} from 'react';
import {useAthlete} from '../contexts/AthleteContext';
import {useSession} from '../contexts/SessionContext';
import {useToday} from '../hooks/useTime';
import type {WriteState} from '../tasks/outbox/writes';
import {ApiError} from './ApiError';
import type {Loadable, ServerData} from './snapshots';
import {usePagedQuery, type Paged} from './usePagedQuery';
import {useServerQuery} from './useServerQuery';
import {listAfter, syncStateOf, workoutAfter} from './workoutOverlay';
import {writesAbout} from './workoutWrites';

export type WorkoutItem = ListedWorkout & {sync: WriteState};

/** With nothing cached and no network, it gives what this device has recorded. */
function useOverlaidList(
  {data, error, writes}: ServerData<ListedWorkout[]>,
  belongs: (workout: ListedWorkout) => boolean,
): WorkoutItem[] | undefined {
  const oldestOpen = oldestOpenDate(useAthlete().tier, useToday());
  return useMemo(() => {
    const items = listAfter(writes, data ?? [], oldestOpen)
      .filter(belongs)
      .map(item => ({
        ...item,
        sync: syncStateOf(writesAbout([item.id], writes)),
      }));
    return data || (error && items.length > 0) ? items : undefined;
  }, [belongs, data, error, oldestOpen, writes]);
}

/** The workouts of some local dates, unsynced ones included, oldest first. */
export function useWorkoutsBetween(
  from: LocalDate,
  to: LocalDate,
): Loadable<WorkoutItem[]> {
  const read = useServerQuery(listWorkoutsBetween, {query: {from, to}});
  // Offline, dates that were never asked for may be among History's pages.
  const history = usePagedQuery(
    listWorkouts,
    {query: {}},
    {enabled: !!read.error},
  );
  const isCovered =
    !history.hasMore || !!history.data?.some(({date}) => date < from);
  const usesHistory = !read.data && !!read.error && !!history.data && isCovered;
  const data = useOverlaidList(
    usesHistory ? history : {...read, data: read.data?.items},
    useCallback(({date}) => from <= date && date <= to, [from, to]),
  );
  return {...read, data};
}

/** History, unsynced workouts included, newest first. */
export function useWorkoutList(type?: Activity): Paged<WorkoutItem> {
  const all = usePagedQuery(listWorkouts, {query: {}});
  const list = usePagedQuery(listWorkouts, {query: {type}});
  // Offline, a filter that was never used before narrows what is at hand.
  const loaded = list.data ?? (list.error ? all.data : undefined);
  const loadedBackTo = (list.hasMore && loaded?.at(-1)?.startAt) || '';
  const items = useOverlaidList(
    {...list, data: loaded},
    useCallback(
      item => (!type || item.type === type) && item.startAt >= loadedBackTo,
      [loadedBackTo, type],
    ),
  );
  const data = useMemo(() => items && [...items].reverse(), [items]);
  return {...list, data};
}

/** Fetched once for each `routeId`, since a changed route gets a new one. */
function useStoredRoute(workout?: Workout) {
  const {api} = useSession();
  const {data, isError, refetch} = useQuery({
    queryKey: [getWorkoutRoute.path, workout?.routeId],
    queryFn: workout?.routeId
      ? () => api.call(getWorkoutRoute, {params: {id: workout.id}})
      : skipToken,
    staleTime: query => (query.state.data ? 'static' : 0),
  });
  const route = useMemo(() => data?.route && decodeRoute(data.route), [data]);
  return {route, hasFailed: isError, retry: refetch};
}

const DELETED = new ApiError(404, 'not_found', 'This workout was deleted.');

export interface WorkoutRead extends Loadable<RoutedWorkout> {
  sync: WriteState;
  /** Set while `data` lacks the route that the workout has on the server. */
  missingRoute?: {hasFailed: boolean; retry(): unknown};
}

/** One workout with its route, and with its unsynced writes applied. */
export function useWorkout(id: string): WorkoutRead {
  const read = useServerQuery(getWorkout, {params: {id}});
  const stored = read.data;
  const fetched = useStoredRoute(stored);

  // The route of an upload or a trim stays up while the server's copy loads.
  const shown = useRef<RoutedWorkout>(undefined);
  const isShownRoute = shown.current?.workout.routeId === stored?.routeId;
  const route = fetched.route ?? (isShownRoute ? shown.current?.route : null);
  const lacksRoute = Boolean(stored?.routeId) && !route?.length;

  const writes = useMemo(
    () => writesAbout([id, stored?.id], read.writes),
    [id, read.writes, stored?.id],
  );
  const data = useMemo(
    () => workoutAfter(writes, stored && {workout: stored, route: route ?? []}),
    [route, stored, writes],
  );
  useEffect(() => {
    shown.current = data;
  }, [data]);

  return {
    data,
    error: writes.some(write => write.supersedes) ? DELETED : read.error,
    refresh: read.refresh,
    sync: syncStateOf(writes),
    missingRoute: lacksRoute ? fetched : undefined,
  };
}
