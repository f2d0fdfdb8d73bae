import {useNavigation} from '@react-navigation/native';
import {goalName} from '@stridekin/core/plan/goals';
import {raceRunOf} from '@stridekin/core/plan/progress';
import type {Plan} from '@stridekin/core/plan/types';
import {formatStopwatch} from '@stridekin/core/units';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {useAthlete} from '../../../contexts/AthleteContext';
import {useToday} from '../../../hooks/useTime';
import {useStartWorkout} from '../../record/useStartWorkout';

/** From race day on: the start, then the result, then the next goal. */
export function RaceCard({plan}: {plan: Plan}) {
  const {navigate} = useNavigation();
  const startWorkout = useStartWorkout();
  const {goal, race} = plan;
  const name = goalName(goal, useAthlete().units);
  const isYetToRun = goal.targetDate === useToday() && !raceRunOf(plan);
  const enterResult = {
    label: 'Enter your result',
    onPress: () => navigate('RaceResult', {ofGoal: true}),
  };
  const nextGoal = {
    label: 'Choose your next goal',
    onPress: () => navigate('ChangeGoal'),
  };

  if (goal.status === 'achieved') {
    const time =
      race?.date === goal.targetDate
        ? ` in ${formatStopwatch(race.elapsedS)}`
        : '';
    return (
      <Card
        title={`${name} finished${time}`}
        aside={<Icon name="medal" size={24} color="amber" />}>
        <AppText color="muted">
          Well done. Take a few easy days, and then build on it.
        </AppText>
        <Button {...nextGoal} />
      </Card>
    );
  }
  const flag = <Icon name="flag-checkered" size={24} />;
  if (isYetToRun) {
    return (
      <Card title={`Race day: ${name}`} aside={flag}>
        <AppText color="muted">
          Start slower than you want to, and try nothing new today.
        </AppText>
        <Button
          label="Start the race"
          icon="play"
          onPress={() => startWorkout({activity: 'run', title: name})}
        />
        <Button {...enterResult} kind="outline" />
      </Card>
    );
  }
  return (
    <Card title="How did your race go?" aside={flag}>
      <AppText color="muted">
        Your time sets the paces of your next plan.
      </AppText>
      <Button {...enterResult} />
      <Button {...nextGoal} kind="outline" />
    </Card>
  );
}
