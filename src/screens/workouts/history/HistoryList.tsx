import {useNavigation} from '@react-navigation/native';
import type {LocalDate} from '@stridekin/core/calendar';
import {ACTIVITY_NAMES, type Activity} from '@stridekin/core/workout/activity';
import {describeTotals} from '@stridekin/core/workout/figures';
import {nameOfPeriod, periodOf} from '@stridekin/core/workout/periods';
import type {Totals} from '@stridekin/core/workout/totals';
import {groupByWeek} from '@stridekin/core/workout/weeks';
import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useWorkoutList, type WorkoutItem} from '../../../api/workouts';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Heading} from '../../../components/Heading';
import {ACTIVITY_ICONS} from '../../../components/Icon';
import {Inline} from '../../../components/Inline';
import {PagedList} from '../../../components/PagedList';
import {useAthlete} from '../../../contexts/AthleteContext';
import {useToday} from '../../../hooks/useTime';
import {space} from '../../../theme';
import {TypeFilter} from '../typeChoices';
import {WorkoutRow} from './WorkoutRow';

interface Week {
  /** Its Monday. */
  id: LocalDate;
  totals: Totals;
}

function rowsOf(workouts: WorkoutItem[], hasMore: boolean) {
  const weeks = groupByWeek(workouts);
  // The oldest week may go on in the next page, and its total would be short.
  const whole = hasMore && weeks.length > 1 ? weeks.slice(0, -1) : weeks;
  return whole.flatMap(({monday, totals, items}) => [
    {id: monday, totals},
    ...items,
  ]);
}

function WeekHeading({id, totals}: Week) {
  const {units} = useAthlete();
  return (
    <View style={styles.week}>
      <Heading title={nameOfPeriod(periodOf('week', id), useToday())} />
      <AppText variant="caption">{describeTotals(totals, units)}</AppText>
    </View>
  );
}

/** Every workout by week. It scrolls by itself, in a `<Screen fixed>`. */
export function HistoryList() {
  const navigation = useNavigation();
  const [type, setType] = useState<Activity>();
  const {data, ...list} = useWorkoutList(type);
  const rows = useMemo(
    () => data && rowsOf(data, list.hasMore),
    [data, list.hasMore],
  );

  const header = (
    <>
      <Inline>
        <Button
          fill
          kind="outline"
          icon="chart-bar"
          label="Progress"
          onPress={() => navigation.navigate('Progress')}
        />
        <Button
          fill
          kind="outline"
          icon="plus"
          label="Add"
          spokenLabel="Add a workout"
          onPress={() => navigation.navigate('AddWorkout')}
        />
      </Inline>
      <TypeFilter value={type} onChange={setType} />
    </>
  );
  return (
    <PagedList<Week | WorkoutItem>
      list={{...list, data: rows}}
      header={header}
      renderRow={row =>
        'totals' in row ? (
          <WeekHeading {...row} />
        ) : (
          <WorkoutRow workout={row} />
        )
      }
      empty={{
        icon: ACTIVITY_ICONS[type ?? 'run'],
        title: type
          ? `No ${ACTIVITY_NAMES[type].toLowerCase()} workouts yet`
          : 'No workouts yet',
        message:
          'Record one, add one by hand, or bring them from a watch or another app.',
        action: {
          label: 'Import workouts',
          onPress: () => navigation.navigate('Connections'),
        },
      }}
    />
  );
}

const styles = StyleSheet.create({
  week: {marginTop: space.s},
});
