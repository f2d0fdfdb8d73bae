import type {Workout} from '@stridekin/core/api/workouts';
import type {LocalDate} from '@stridekin/core/calendar';
import {formatDate, formatMoment} from '@stridekin/core/dateText';
import {isDateLocked} from '@stridekin/core/tiers';
import {lockExplanation} from '@stridekin/core/workout/lock';
import {useWorkout} from '../../api/workouts';
import {Button} from '../../components/Button';
import {NotLoaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {useAthlete} from '../../contexts/AthleteContext';
import {useToday} from '../../hooks/useTime';
import type {ScreenProps} from '../../navigation/routes';
import {LockedWorkout} from './detail/LockedWorkout';
import {WorkoutBanners} from './detail/WorkoutBanners';
import {WorkoutCards} from './detail/WorkoutCards';
import {WorkoutMenu} from './detail/WorkoutMenu';

const SYNC_WORDS = {
  delivered: 'Synced',
  waiting: 'Waiting to sync',
  parked: 'Not synced',
};

function startOf({date, startAt, timeZone}: Workout, today: LocalDate) {
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  const day = formatDate(date, isThisYear ? 'medium' : 'withYear');
  return `${day}, ${formatMoment(Date.parse(startAt), timeZone, 'time')}`;
}

export function WorkoutScreen({route, navigation}: ScreenProps<'Workout'>) {
  const {id, justFinished = false} = route.params;
  const read = useWorkout(id);
  const {tier} = useAthlete();
  const today = useToday();

  if (!read.data) {
    return read.error?.code === 'upgrade_needed' ? (
      <LockedWorkout explanation={read.error.message} />
    ) : (
      <Screen title="Workout">
        <NotLoaded {...read} />
      </Screen>
    );
  }

  const {workout} = read.data;
  if (isDateLocked(workout.date, tier, today)) {
    const explanation = lockExplanation(workout.date, tier, today);
    return <LockedWorkout explanation={explanation} />;
  }
  return (
    <Screen
      key={id}
      title={workout.title}
      subtitle={`${startOf(workout, today)} · ${SYNC_WORDS[read.sync]}`}
      actions={<WorkoutMenu workout={workout} />}
      footer={
        justFinished && <Button label="Done" onPress={navigation.goBack} />
      }
      onRefresh={read.refresh}>
      <WorkoutBanners {...read} justFinished={justFinished} />
      <WorkoutCards routed={read.data} justFinished={justFinished} />
    </Screen>
  );
}
