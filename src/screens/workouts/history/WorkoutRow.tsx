import {useNavigation} from '@react-navigation/native';
import type {LocalDate} from '@stridekin/core/calendar';
import {formatDate} from '@stridekin/core/dateText';
import {lowestTierOpening, TIER_BENEFITS} from '@stridekin/core/tiers';
import type {Units} from '@stridekin/core/units';
import {describeWorkout} from '@stridekin/core/workout/figures';
import {StyleSheet, View} from 'react-native';
import type {WorkoutItem} from '../../../api/workouts';
import {AppText} from '../../../components/AppText';
import {ACTIVITY_ICONS, Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {Pill} from '../../../components/Pill';
import {unbroken} from '../../../components/unbroken';
import {useAthlete} from '../../../contexts/AthleteContext';
import {useToday} from '../../../hooks/useTime';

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

function detailOf(workout: WorkoutItem, units: Units, today: LocalDate) {
  if (workout.locked) {
    const {name} = TIER_BENEFITS[lowestTierOpening(workout.date, today)];
    return `Opens with ${name}`;
  }
  const isEstimated = workout.distanceEstimated && !!workout.distanceM;
  return `${isEstimated ? 'About ' : ''}${describeWorkout(workout, units)}`;
}

export function WorkoutRow({workout}: {workout: WorkoutItem}) {
  const navigation = useNavigation();
  const {units} = useAthlete();
  const today = useToday();
  const {id, title, locked, sync} = workout;
  return (
    <ListRow
      title={title}
      detail={unbroken(detailOf(workout, units, today))}
      leading={<TypeAndDay workout={workout} />}
      trailing={locked ? <Pill icon="lock" label="Locked" /> : SYNC_PILLS[sync]}
      onPress={() => navigation.navigate('Workout', {id, listed: workout})}
    />
  );
}

const styles = StyleSheet.create({
  day: {minWidth: 44, alignItems: 'center', gap: 2},
});
