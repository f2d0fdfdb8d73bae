import {useNavigation} from '@react-navigation/native';
import {formatRelativeDay} from '@stridekin/core/dateText';
import {between, isOpen, REST, shownOfDay} from '@stridekin/core/plan/sessions';
import type {Plan, PlannedSession} from '@stridekin/core/plan/types';
import {hasReachedRace} from '@stridekin/core/plan/weeks';
import {
  explainChange,
  headlineOf,
  purposeOf,
  titleOf,
} from '@stridekin/core/plan/wording';
import {StyleSheet, View} from 'react-native';
import {usePaces} from '../../../api/plan';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Tappable} from '../../../components/Tappable';
import {useToday} from '../../../hooks/useTime';
import {space, TOUCH_SIZE} from '../../../theme';
import {useStartWorkout} from '../../record/useStartWorkout';
import {RaceCard} from '../goal/RaceCard';
import {WithPlan} from '../WithPlan';
import {SessionPill} from './SessionPill';
import {useSessionLine} from './useSessionLine';

function SessionSummary({
  plan,
  session,
}: {
  plan: Plan;
  session: PlannedSession;
}) {
  const navigation = useNavigation();
  const lineOf = useSessionLine(plan);
  return (
    <Tappable
      onPress={() => navigation.navigate('PlanDay', {date: session.date})}
      style={styles.session}>
      <View style={styles.text}>
        <AppText variant="heading">{headlineOf(session)}</AppText>
        {session.kind !== 'rest' && (
          <AppText variant="caption">{lineOf(session)}</AppText>
        )}
        {session.status === 'adapted' && (
          <AppText variant="caption" color="rust">
            {explainChange(session)?.why}
          </AppText>
        )}
      </View>
      <SessionPill session={session} />
    </Tappable>
  );
}

function RestDay({plan}: {plan: Plan}) {
  const today = useToday();
  const next = plan.injury ? undefined : plan.sessions.find(isOpen);
  return (
    <View>
      <AppText variant="heading">Rest day</AppText>
      <AppText variant="caption">
        {next
          ? `${formatRelativeDay(next.date, today)}: ${headlineOf(next)}`
          : purposeOf(REST)}
      </AppText>
    </View>
  );
}

/** Today's sessions, with a button that starts the first that is left. */
export function TodaySessions({plan}: {plan: Plan}) {
  const navigation = useNavigation();
  const paces = usePaces();
  const startWorkout = useStartWorkout();
  const sessions = shownOfDay(between(plan.sessions, useToday()));
  const next = sessions.find(isOpen);
  return (
    <Card>
      <AppText role="heading" variant="small" style={styles.eyebrow}>
        Today
      </AppText>
      {sessions.length === 0 && <RestDay plan={plan} />}
      {sessions.map(session => (
        <SessionSummary key={session.id} plan={plan} session={session} />
      ))}
      {next ? (
        <Button
          label={`Start ${next === sessions[0] ? 'session' : titleOf(next).toLowerCase()}`}
          icon="play"
          onPress={() => startWorkout({session: next, paces})}
        />
      ) : (
        <Button
          label="Record a workout"
          kind="outline"
          onPress={() => navigation.navigate('Tabs', {screen: 'Record'})}
        />
      )}
    </Card>
  );
}

export function TodayCard() {
  const today = useToday();
  return (
    <WithPlan>
      {plan =>
        hasReachedRace(plan, today) ? (
          <RaceCard plan={plan} />
        ) : (
          <TodaySessions plan={plan} />
        )
      }
    </WithPlan>
  );
}

const styles = StyleSheet.create({
  eyebrow: {textTransform: 'uppercase', marginBottom: -space.s},
  session: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
  },
  text: {flex: 1},
});
