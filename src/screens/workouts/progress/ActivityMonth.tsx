import {useNavigation} from '@react-navigation/native';
import type {LocalDate} from '@stridekin/core/calendar';
import {formatRelativeDay} from '@stridekin/core/dateText';
import {describeTotals} from '@stridekin/core/workout/figures';
import {nameOfPeriod, periodOf} from '@stridekin/core/workout/periods';
import {addUp, tallyOf} from '@stridekin/core/workout/totals';
import {useState} from 'react';
import {useWorkoutsBetween} from '../../../api/workouts';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {MonthGrid} from '../../../components/MonthGrid';
import {useAthlete} from '../../../contexts/AthleteContext';
import {useToday} from '../../../hooks/useTime';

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
    return selected
      ? `${formatRelativeDay(selected, today)}: ${dayOf(selected).description}`
      : `This month: ${describeTotals(addUp(tallies), units)}`;
  }

  return (
    <Card
      title={nameOfPeriod(month, today)}
      aside={
        <Button
          kind="quiet"
          label="History"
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
    </Card>
  );
}
