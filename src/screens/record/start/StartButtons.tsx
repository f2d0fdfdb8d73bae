import type {PlannedSession} from '@stridekin/core/plan/types';
import {ACTIVITY_NAMES, type Activity} from '@stridekin/core/workout/activity';
import {usePaces} from '../../../api/plan';
import {Button} from '../../../components/Button';
import {Inline} from '../../../components/Inline';
import {useStartWorkout} from '../useStartWorkout';

interface StartButtonsProps {
  activity: Activity;
  /** Today's session, if this activity would complete it. */
  session?: PlannedSession;
}

export function StartButtons({activity, session}: StartButtonsProps) {
  const startWorkout = useStartWorkout();
  const paces = usePaces();
  const startFreely = () => startWorkout({activity});
  if (!session) {
    const label = `Start ${ACTIVITY_NAMES[activity].toLowerCase()}`;
    return <Button icon="play" label={label} onPress={startFreely} />;
  }
  return (
    <Inline>
      <Button kind="outline" label="Just record" onPress={startFreely} />
      <Button
        fill
        label="Start session"
        onPress={() => startWorkout({session, paces, activity})}
      />
    </Inline>
  );
}
