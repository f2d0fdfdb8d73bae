import {useNavigation} from '@react-navigation/native';
import {describeTotals} from '@stridekin/core/workout/figures';
import {barsOf, periodOf} from '@stridekin/core/workout/periods';
import {addUp, tallyOf} from '@stridekin/core/workout/totals';
import {useWorkoutsBetween} from '../../../api/workouts';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Loaded} from '../../../components/Loaded';
import {useAthlete} from '../../../contexts/AthleteContext';
import {useToday} from '../../../hooks/useTime';
import {PeriodChart} from './PeriodChart';

/** This week's bars, leading to the whole of Progress. */
export function ProgressCard() {
  const navigation = useNavigation();
  const {units} = useAthlete();
  const week = periodOf('week', useToday());
  const read = useWorkoutsBetween(week.from, week.to);
  return (
    <Card
      title="This week"
      aside={
        <Button
          kind="quiet"
          label="Progress"
          onPress={() => navigation.navigate('Progress')}
        />
      }>
      <Loaded query={{...read, data: read.data?.map(tallyOf)}} part="Your week">
        {tallies => (
          <>
            {tallies.length > 0 && (
              <AppText>{describeTotals(addUp(tallies), units)}</AppText>
            )}
            <PeriodChart
              span="week"
              bars={barsOf(week, tallies)}
              measure="time"
            />
          </>
        )}
      </Loaded>
    </Card>
  );
}
