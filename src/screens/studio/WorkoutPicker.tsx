import {useNavigation} from '@react-navigation/native';
import {formatRelativeDay} from '@stridekin/core/dateText';
import {describeWorkout} from '@stridekin/core/workout/figures';
import {useWorkoutList, type WorkoutItem} from '../../api/workouts';
import {ACTIVITY_ICONS} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {useAthlete} from '../../contexts/AthleteContext';
import {useToday} from '../../hooks/useTime';
import {WorkoutRow} from '../workouts/history/WorkoutRow';
import {GuideRow} from './GuideRow';

export function WorkoutPicker({onPick}: {onPick(id: string): void}) {
  const navigation = useNavigation();
  const {units} = useAthlete();
  const today = useToday();

  const renderRow = (workout: WorkoutItem) =>
    workout.locked ? (
      <WorkoutRow workout={workout} />
    ) : (
      <ListRow
        icon={ACTIVITY_ICONS[workout.type]}
        title={workout.title}
        detail={`${formatRelativeDay(workout.date, today)} · ${describeWorkout(workout, units)}`}
        onPress={() => onPick(workout.id)}
      />
    );

  return (
    <Screen fixed title="Share Studio" subtitle="Pick a workout">
      <PagedList
        list={useWorkoutList()}
        header={<GuideRow />}
        renderRow={renderRow}
        empty={{
          icon: 'palette',
          title: 'Nothing to share yet',
          message: 'Finish a workout, and turn it into a card here.',
          action: {
            label: 'Record a workout',
            onPress: () =>
              navigation.navigate('Tabs', {screen: 'Record'}, {pop: true}),
          },
        }}
      />
    </Screen>
  );
}
