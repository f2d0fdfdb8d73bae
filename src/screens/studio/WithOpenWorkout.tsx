import {isDateLocked} from '@stridekin/core/tiers';
import {lockExplanation} from '@stridekin/core/workout/lock';
import type {RoutedWorkout} from '@stridekin/core/workout/routed';
import {useState, type ReactNode} from 'react';
import {useWorkout} from '../../api/workouts';
import {NotLoaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {useAthlete} from '../../contexts/AthleteContext';
import {useIsOnline} from '../../contexts/SessionContext';
import {useToday} from '../../hooks/useTime';
import {LockedNotice} from '../workouts/detail/LockedWorkout';

interface WithOpenWorkoutProps {
  id: string;
  /** Of the screen that stands in until the workout is there. */
  title: string;
  children(routed: RoutedWorkout): ReactNode;
}

export function WithOpenWorkout({id, title, children}: WithOpenWorkoutProps) {
  const read = useWorkout(id);
  const {tier} = useAthlete();
  const today = useToday();
  const isOnline = useIsOnline();
  const {data, missingRoute} = read;
  // A card saved a moment too soon would lack its route.
  const awaitsRoute = isOnline && missingRoute && !missingRoute.hasFailed;
  const [hasOpened, setHasOpened] = useState(false);
  if (data && !awaitsRoute && !hasOpened) {
    setHasOpened(true);
  }

  if (!data || !hasOpened) {
    return (
      <Screen title={title}>
        <NotLoaded {...read} />
      </Screen>
    );
  }
  const {date} = data.workout;
  if (isDateLocked(date, tier, today)) {
    return (
      <Screen title={title}>
        <LockedNotice message={lockExplanation(date, tier, today)} />
      </Screen>
    );
  }
  return children(data);
}
