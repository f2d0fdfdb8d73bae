import {useNavigation} from '@react-navigation/native';
import type {ListedWorkout, Workout} from '@stridekin/core/api/workouts';
import {formatDate} from '@stridekin/core/dateText';
import {lowestTierOpening} from '@stridekin/core/tiers';
import {lockExplanation} from '@stridekin/core/workout/lock';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {Screen} from '../../../components/Screen';
import {useAthlete} from '../../../contexts/AthleteContext';
import {useToday} from '../../../hooks/useTime';
import {UpgradePrompt} from '../../subscription/UpgradePrompt';
import {useDeleteWorkout} from './useDeleteWorkout';

const TITLE = 'This workout is locked';

export function LockedWorkout({workout}: {workout: Workout | ListedWorkout}) {
  const {tier} = useAthlete();
  const today = useToday();
  const deleteWorkout = useDeleteWorkout(workout);
  const {title, date} = workout;
  return (
    <Screen title={title} subtitle={formatDate(date, 'full')}>
      <UpgradePrompt
        title={TITLE}
        message={lockExplanation(date, tier, today)}
        tier={lowestTierOpening(date, today)}
      />
      <Button
        kind="quiet"
        icon="trash"
        label="Delete workout"
        onPress={deleteWorkout}
      />
    </Screen>
  );
}

/** For a workout of which nothing is known but the server's refusal. */
export function LockedNotice({message}: {message: string}) {
  const navigation = useNavigation();
  const action = {
    label: 'See subscriptions',
    onPress: () => navigation.navigate('Subscription'),
  };
  return (
    <EmptyState icon="lock" title={TITLE} message={message} action={action} />
  );
}
