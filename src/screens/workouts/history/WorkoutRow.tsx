import {useNavigation} from '@react-navigation/native';
import {formatDate} from '@stridekin/core/dateText';
import {lowestTierOpening, TIER_BENEFITS} from '@stridekin/core/tiers';
import {ACTIVITY_NAMES} from '@stridekin/core/workout/activity';
import {describeWorkout} from '@stridekin/core/workout/figures';
import {lockExplanation} from '@stridekin/core/workout/lock';
import {StyleSheet, View} from 'react-native';
import type {WorkoutItem} from '../../../api/workouts';
import {AppText} from '../../../components/AppText';
import {ACTIVITY_ICONS, Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {Pill} from '../../../components/Pill';
import {useAthlete} from '../../../contexts/AthleteContext';
import {useDialogs} from '../../../contexts/DialogContext';
import {useToday} from '../../../hooks/useTime';
import {useDeleteWorkout} from '../useDeleteWorkout';

const SYNC_PILLS = {
  delivered: undefined,
  waiting: <Pill label="Waiting" color="paleAmber" />,
  parked: <Pill label="Not synced" color="paleRed" />,
};

function TypeAndDay({workout}: {workout: WorkoutItem}) {
  const {type, date} = workout;
  return (
    <View style={styles.day}>
      <Icon name={ACTIVITY_ICONS[type]} size={20} />
      <AppText variant="small">
        {formatDate(date, 'weekday')} {formatDate(date, 'day')}
      </AppText>
    </View>
  );
}

function LockedRow({workout}: {workout: WorkoutItem}) {
  const {tier} = useAthlete();
  const {showMenu} = useDialogs();
  const deleteWorkout = useDeleteWorkout();
  const today = useToday();
  const {title, type, date} = workout;
  const needed = TIER_BENEFITS[lowestTierOpening(date, today)].name;

  const explain = () =>
    showMenu({
      title: `${title}, ${formatDate(date, 'withYear')}`,
      message: lockExplanation(date, tier, today),
      items: [
        {
          label: 'Delete workout',
          icon: 'trash',
          destructive: true,
          onPress: () => deleteWorkout(workout),
        },
      ],
    });

  return (
    <ListRow
      title={title}
      detail={`${ACTIVITY_NAMES[type]} · opens with ${needed}`}
      leading={<TypeAndDay workout={workout} />}
      trailing={<Pill icon="lock" label="Locked" />}
      onPress={explain}
    />
  );
}

export function WorkoutRow({workout}: {workout: WorkoutItem}) {
  const navigation = useNavigation();
  const {units} = useAthlete();
  if (workout.locked) {
    return <LockedRow workout={workout} />;
  }
  const figures = describeWorkout(workout, units);
  const isEstimated = workout.distanceEstimated && !!workout.distanceM;
  return (
    <ListRow
      title={workout.title}
      detail={isEstimated ? `About ${figures}` : figures}
      leading={<TypeAndDay workout={workout} />}
      trailing={SYNC_PILLS[workout.sync]}
      onPress={() => navigation.navigate('Workout', {id: workout.id})}
    />
  );
}

const styles = StyleSheet.create({
  day: {minWidth: 44, alignItems: 'center', gap: 2},
});
