import {useNavigation} from '@react-navigation/native';
import type {LocalDate} from '@stridekin/core/calendar';
import {formatRelativeDay} from '@stridekin/core/dateText';
import {describeTotals} from '@stridekin/core/workout/figures';
import {nameOfPeriod, periodOf} from '@stridekin/core/workout/periods';
import {addUp, tallyOf} from '@stridekin/core/workout/totals';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useWorkoutsBetween} from '../../../api/workouts';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {MonthGrid} from '../../../components/MonthGrid';
import {useAthlete} from '../../../contexts/AthleteContext';
import {useToday} from '../../../hooks/useTime';
import {space} from '../../../theme';
import {WorkoutRow} from '../history/WorkoutRow';

/** This month's active minutes, day by day, leading to History. */
export function ActivityMonth() {
  const navigation = useNavigation();
  const {units} = useAthlete();
  const today = useToday();
  const [selected, setSelected] = useState<LocalDate>();
  const month = periodOf('month', today);
  const {data, error} = useWorkoutsBetween(month.from, month.to);
  const tallies = data?.map(tallyOf) ?? [];

  function dayOf(date: LocalDate) {
    const totals = addUp(tallies.filter(tally => tally.date === date));
    return {
      minutes: totals.movingS / 60,
      description: describeTotals(totals, units),
    };
  }

  function caption() {
    if (!data) {
      return error?.message ?? 'Loading your workouts…';
    }
    if (selected) {
      return `${formatRelativeDay(selected, today)}: ${dayOf(selected).description}`;
    }
    return data.length > 0
      ? describeTotals(addUp(tallies), units)
      : 'Each day that you are active turns blue.';
  }

  return (
    <Card
      style={styles.card}
      title={nameOfPeriod(month, today)}
      aside={
        <Button
          kind="quiet"
          label="History"
          style={styles.link}
          onPress={() => navigation.navigate('History')}
        />
      }>
      <MonthGrid
        month={today}
        today={today}
        selected={selected}
        dayOf={dayOf}
        onSelect={date => setSelected(date === selected ? undefined : date)}
      />
      <AppText variant="caption" center>
        {caption()}
      </AppText>
      {data
        ?.filter(({date}) => date === selected)
        .map(workout => (
          <WorkoutRow key={workout.id} workout={workout} />
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  link: {marginRight: -space.s},
  card: {paddingTop: 0, gap: space.xs},
});
