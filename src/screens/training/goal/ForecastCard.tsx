import {useNavigation} from '@react-navigation/native';
import {formatForecast, type Outlook} from '@stridekin/core/fitness/outlook';
import {
  describeEvidence,
  fitnessOf,
  RACE_EFFORT,
} from '@stridekin/core/fitness/paces';
import type {Plan} from '@stridekin/core/plan/types';
import {paceFigure} from '@stridekin/core/units';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Figures} from '../../../components/Figures';
import {useAthlete} from '../../../contexts/AthleteContext';
import {useToday} from '../../../hooks/useTime';

interface ForecastCardProps {
  plan: Plan;
  outlook: Outlook;
}

export function ForecastCard({
  plan,
  outlook: {forecast, status},
}: ForecastCardProps) {
  const {navigate} = useNavigation();
  const {units} = useAthlete();
  const fitness = fitnessOf(plan, useToday());
  const {raceDistanceM} = plan.goal;
  // For a first race, finishing is the goal.
  if (raceDistanceM === null || (!fitness && plan.goal.newToRunning)) {
    return null;
  }
  if (!fitness) {
    return (
      <Card title="Forecast">
        <AppText color="muted">
          Add a recent race, or rate a hard run {RACE_EFFORT} or higher, to see
          your likely finish time. Easy runs cannot tell.
        </AppText>
        <Button
          label="Add a recent race"
          kind="outline"
          onPress={() => navigate('RaceResult')}
        />
      </Card>
    );
  }
  if (!forecast) {
    return (
      <Card title="Forecast">
        <AppText color="muted">
          Over this distance, terrain and fuelling matter too much for an honest
          forecast.
        </AppText>
      </Card>
    );
  }
  const pace = paceFigure(raceDistanceM / forecast.likelyS, units);
  const caveat =
    status === 'not_ready'
      ? 'You are not ready for the race, so expect to be slower.'
      : 'It assumes a flat course and a cool day.';
  return (
    <Card title="Forecast">
      <Figures
        figures={[
          {value: formatForecast(forecast), label: 'At today’s fitness'},
          {value: pace, label: `Likely pace /${units}`},
        ]}
      />
      <AppText variant="caption">{`From ${describeEvidence(fitness, units)}. ${caveat}`}</AppText>
    </Card>
  );
}
