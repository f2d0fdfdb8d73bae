import type {Workout} from '@stridekin/core/api/workouts';
import type {LocalDate} from '@stridekin/core/calendar';
import {formatDate, formatMoment} from '@stridekin/core/dateText';
import {isDateLocked} from '@stridekin/core/tiers';
import {useWorkout} from '../../api/workouts';
import {Button} from '../../components/Button';
import {NotLoaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {useAthlete} from '../../contexts/AthleteContext';
import {useIsTyping} from '../../hooks/useIsTyping';
import {useToday} from '../../hooks/useTime';
import type {ScreenProps} from '../../navigation/routes';
import {LockedNotice, LockedWorkout} from './detail/LockedWorkout';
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

function useIsLocked() {
  const {tier} = useAthlete();
  const today = useToday();
  return ({date}: {date: LocalDate}) => isDateLocked(date, tier, today);
}

function OpenWorkout({route, navigation}: ScreenProps<'Workout'>) {
  const {id, justFinished = false, listed} = route.params;
  const read = useWorkout(id);
  const isLocked = useIsLocked();
  const today = useToday();

  // Right above a keypad, Done would pass for the way to save what is typed.
  const isTyping = useIsTyping();

  if (!read.data) {
    return (
      <Screen title={listed?.title ?? 'Workout'}>
        {read.error?.code === 'upgrade_needed' ? (
          <LockedNotice message={read.error.message} />
        ) : (
          <NotLoaded {...read} />
        )}
      </Screen>
    );
  }

  const {workout} = read.data;
  if (isLocked(workout)) {
    return <LockedWorkout workout={workout} />;
  }
  return (
    <Screen
      title={workout.title}
      subtitle={`${startOf(workout, today)} · ${SYNC_WORDS[read.sync]}`}
      actions={
        <WorkoutMenu workout={workout} isSynced={read.sync === 'delivered'} />
      }
      footer={
        justFinished &&
        !isTyping && <Button label="Done" onPress={navigation.goBack} />
      }
      onRefresh={read.refresh}>
      <WorkoutBanners {...read} justFinished={justFinished} />
      <WorkoutCards routed={read.data} justFinished={justFinished} />
    </Screen>
  );
}

export function WorkoutScreen(props: ScreenProps<'Workout'>) {
  const {id, listed} = props.route.params;
  const isLocked = useIsLocked();
  return listed && isLocked(listed) ? (
    <LockedWorkout workout={listed} />
  ) : (
    <OpenWorkout key={id} {...props} />
  );
}
