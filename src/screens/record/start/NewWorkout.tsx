import {between, isCardio, isOpen} from '@stridekin/core/plan/sessions';
import {
  ACTIVITY_NAMES,
  usesGps,
  type Activity,
} from '@stridekin/core/workout/activity';
import {useState} from 'react';
import {usePaces, usePlan} from '../../../api/plan';
import {useWorkoutList} from '../../../api/workouts';
import {Button} from '../../../components/Button';
import {Screen} from '../../../components/Screen';
import {usePermission} from '../../../hooks/usePermission';
import {useToday} from '../../../hooks/useTime';
import {BackByRow} from '../../circle/backBy/BackByLinks';
import {TodaySessions} from '../../training/plan/TodayCard';
import {LocationBanner} from '../LocationBanner';
import {useStartWorkout} from '../useStartWorkout';
import {ActivityHint} from './ActivityHint';
import {ActivityPicker} from './ActivityPicker';
import {RecordingSwitches} from './RecordingSwitches';
import {StartingPlace} from './StartingPlace';

export function NewWorkout() {
  const startWorkout = useStartWorkout();
  const plan = usePlan().data;
  const paces = usePaces();
  const due = between(plan?.sessions ?? [], useToday()).filter(isOpen);
  const dueCardio = due.find(isCardio);

  const location = usePermission('location');
  const latestType = useWorkoutList().data?.[0]?.type;
  const [chosen, setChosen] = useState<Activity>();
  const isGpsDisabled = location.state === 'denied';
  const wanted = chosen ?? latestType ?? 'run';
  const activity = isGpsDisabled && usesGps(wanted) ? 'treadmill' : wanted;

  const buttons = (
    <>
      {activity === 'treadmill' && dueCardio && (
        <Button
          kind="outline"
          label="Today’s session on the treadmill"
          onPress={() => startWorkout({session: dueCardio, paces, activity})}
        />
      )}
      <Button
        icon="play"
        label={`Start ${ACTIVITY_NAMES[activity].toLowerCase()}`}
        onPress={() => startWorkout({activity})}
      />
    </>
  );
  return (
    <Screen footer={buttons}>
      {plan && due.length > 0 && <TodaySessions plan={plan} />}
      <ActivityPicker
        value={activity}
        onChange={setChosen}
        isGpsDisabled={isGpsDisabled}
      />
      <LocationBanner {...location} />
      {usesGps(activity) && location.state === 'granted' ? (
        <StartingPlace />
      ) : (
        <ActivityHint activity={activity} />
      )}
      <RecordingSwitches activity={activity} />
      {usesGps(activity) && <BackByRow />}
    </Screen>
  );
}
