import {useNavigation} from '@react-navigation/native';
import {formatRelativeDay} from '@stridekin/core/dateText';
import {between, isOpen, REST, shownOfDay} from '@stridekin/core/plan/sessions';
import type {Plan, PlannedSession} from '@stridekin/core/plan/types';
import {headlineOf, purposeOf, titleOf} from '@stridekin/core/plan/wording';
import {StyleSheet, View} from 'react-native';
import {usePaces} from '../../api/plan';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {useToday} from '../../hooks/useTime';
import {space} from '../../theme';
import {useIsRecording} from '../record/useIsRecording';
import {useStartWorkout} from '../record/useStartWorkout';
import {RecordButton} from './RecordButton';
import {SessionSummary} from './SessionSummary';

function NextUp({plan}: {plan: Plan}) {
  const today = useToday();
  const next = plan.injury ? undefined : plan.sessions.find(isOpen);
  return (
    next && (
      <AppText variant="caption" color="text">
        {formatRelativeDay(next.date, today)}: {headlineOf(next)}
      </AppText>
    )
  );
}

function StartButton({sessions}: {sessions: PlannedSession[]}) {
  const {navigate} = useNavigation();
  const paces = usePaces();
  const startWorkout = useStartWorkout();
  const isRecording = useIsRecording();
  const session = sessions.find(isOpen);
  if (isRecording) {
    return (
      <Button
        label="Back to your workout"
        onPress={() => navigate('Recording')}
      />
    );
  }
  if (!session) {
    return <RecordButton kind="outline" />;
  }
  const name =
    session === sessions[0] ? 'session' : titleOf(session).toLowerCase();
  return (
    <Button
      label={`Start ${name}`}
      icon="play"
      onPress={() => startWorkout({session, paces})}
    />
  );
}

/** Today's sessions, with a button that starts the first that is left. */
export function TodayCard({plan}: {plan: Plan}) {
  const sessions = shownOfDay(between(plan.sessions, useToday()));
  return (
    <Card>
      <AppText role="heading" variant="small" style={styles.eyebrow}>
        Today
      </AppText>
      {sessions.length === 0 && (
        <View>
          <AppText variant="heading">Rest day</AppText>
          <AppText variant="caption">{purposeOf(REST)}</AppText>
        </View>
      )}
      {sessions.map(session => (
        <SessionSummary key={session.id} plan={plan} session={session} />
      ))}
      {!sessions.some(isOpen) && <NextUp plan={plan} />}
      <StartButton sessions={sessions} />
    </Card>
  );
}

const styles = StyleSheet.create({
  eyebrow: {textTransform: 'uppercase', marginBottom: -space.s},
});
