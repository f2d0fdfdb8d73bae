import {between, isCardio, isOpen} from '@stridekin/core/plan/sessions';
import type {PlannedSession} from '@stridekin/core/plan/types';
import {headlineOf, summaryOf} from '@stridekin/core/plan/wording';
import {usePaces, usePlan} from '../../../api/plan';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Inline} from '../../../components/Inline';
import {Pill} from '../../../components/Pill';
import {useAthlete} from '../../../contexts/AthleteContext';
import {useToday} from '../../../hooks/useTime';
import {useStartWorkout} from '../useStartWorkout';

function SessionCard({session}: {session: PlannedSession}) {
  const startWorkout = useStartWorkout();
  const paces = usePaces();
  const {units} = useAthlete();
  return (
    <Card title={headlineOf(session)} aside={<Pill label="Today" />}>
      <AppText variant="caption">{summaryOf(session, paces, units)}</AppText>
      <Inline wrap>
        <Button
          fill
          label="Start session"
          onPress={() => startWorkout({session, paces})}
        />
        {isCardio(session) && (
          <Button
            fill
            kind="outline"
            label="On treadmill"
            onPress={() =>
              startWorkout({session, paces, activity: 'treadmill'})
            }
          />
        )}
      </Inline>
    </Card>
  );
}

/** What the plan still holds for today. */
export function TodaysSessions() {
  const sessions = usePlan().data?.sessions ?? [];
  const today = useToday();
  return between(sessions, today, today)
    .filter(isOpen)
    .map(session => <SessionCard key={session.id} session={session} />);
}
