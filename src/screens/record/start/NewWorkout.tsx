import {useNavigation} from '@react-navigation/native';
import {completes} from '@stridekin/core/plan/progress';
import {between, isOpen} from '@stridekin/core/plan/sessions';
import type {Plan, PlannedSession} from '@stridekin/core/plan/types';
import {headlineOf} from '@stridekin/core/plan/wording';
import {usesGps, type Activity} from '@stridekin/core/workout/activity';
import {useState} from 'react';
import {usePlan} from '../../../api/plan';
import {useWorkoutList} from '../../../api/workouts';
import {ListRow} from '../../../components/ListRow';
import {Screen} from '../../../components/Screen';
import {usePermission} from '../../../hooks/usePermission';
import {useToday} from '../../../hooks/useTime';
import {cardSurface} from '../../../theme';
import {BackByRow} from '../../circle/backBy/BackByLinks';
import {useSessionLine} from '../../training/plan/useSessionLine';
import {LocationBanner} from '../LocationBanner';
import {ActivityHint} from './ActivityHint';
import {ActivityPicker} from './ActivityPicker';
import {likelyActivity} from './likelyActivity';
import {RecordingSwitches} from './RecordingSwitches';
import {StartButtons} from './StartButtons';
import {StartingPlace} from './StartingPlace';

function DueSession({plan, session}: {plan: Plan; session: PlannedSession}) {
  const {navigate} = useNavigation();
  return (
    <ListRow
      title={`Today: ${headlineOf(session)}`}
      detail={useSessionLine(plan)(session)}
      onPress={() => navigate('PlanDay', {date: session.date})}
      style={cardSurface}
    />
  );
}

export function NewWorkout() {
  const plan = usePlan().data;
  const due = between(plan?.sessions ?? [], useToday()).filter(isOpen);
  const history = useWorkoutList().data ?? [];
  const location = usePermission('location');
  const [chosen, setChosen] = useState<Activity>();

  const isGpsDisabled = location.state === 'denied';
  const wanted = chosen ?? likelyActivity(due, history);
  const activity = isGpsDisabled && usesGps(wanted) ? 'treadmill' : wanted;
  const session = due.find(each => completes(activity, each));

  return (
    <Screen footer={<StartButtons activity={activity} session={session} />}>
      <ActivityPicker
        value={activity}
        onChange={setChosen}
        isGpsDisabled={isGpsDisabled}
      />
      <LocationBanner {...location} />
      {plan && session && <DueSession plan={plan} session={session} />}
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
