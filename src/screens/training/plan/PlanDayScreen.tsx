import {useNavigation} from '@react-navigation/native';
import type {LocalDate} from '@stridekin/core/calendar';
import {formatDate, formatRelativeDay} from '@stridekin/core/dateText';
import {
  isCardio,
  isOpen,
  REST,
  shownOfDay,
} from '@stridekin/core/plan/sessions';
import type {Plan, PlannedSession} from '@stridekin/core/plan/types';
import {
  explainChange,
  headlineOf,
  purposeOf,
  titleOf,
} from '@stridekin/core/plan/wording';
import {StyleSheet} from 'react-native';
import {usePaces, useSessionsBetween} from '../../../api/plan';
import {AppText} from '../../../components/AppText';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {Inline} from '../../../components/Inline';
import {Loaded} from '../../../components/Loaded';
import {Screen} from '../../../components/Screen';
import {useToday} from '../../../hooks/useTime';
import type {ScreenProps} from '../../../navigation/routes';
import {colors, space} from '../../../theme';
import {useStartWorkout} from '../../record/useStartWorkout';
import {WithPlan} from '../WithPlan';
import {SessionPill} from './SessionPill';
import {StepList} from './StepList';
import {useSessionActions} from './useSessionActions';
import {useSessionLine} from './useSessionLine';

function SessionCard({plan, session}: {plan: Plan; session: PlannedSession}) {
  const navigation = useNavigation();
  const paces = usePaces();
  const startWorkout = useStartWorkout();
  const actions = useSessionActions(plan)(session);
  const canStart = session.date === useToday() && isOpen(session);
  const lineOf = useSessionLine(plan);
  const change = explainChange(session);
  const {workoutId, movedFrom} = session;
  return (
    <Card title={headlineOf(session)} aside={<SessionPill session={session} />}>
      {session.kind !== 'rest' && <AppText>{lineOf(session)}</AppText>}
      <AppText variant="caption">{purposeOf(session)}</AppText>
      {change && <Banner title={`Was: ${change.was}`} message={change.why} />}
      {!!movedFrom && (
        <Banner
          icon="exchange-alt"
          message={`You moved this from ${formatDate(movedFrom, 'weekdayLong')}.`}
        />
      )}
      <StepList session={session} paces={paces} />
      {canStart && (
        <Button
          label="Start session"
          icon="play"
          onPress={() => startWorkout({session, paces})}
        />
      )}
      {canStart && isCardio(session) && (
        <Button
          label="Start on a treadmill"
          kind="outline"
          onPress={() => startWorkout({session, paces, activity: 'treadmill'})}
        />
      )}
      {workoutId !== null && (
        <Button
          label="View workout"
          onPress={() => navigation.navigate('Workout', {id: workoutId})}
        />
      )}
      {actions.length > 0 && (
        <Inline wrap gap="xs" style={styles.actions}>
          {actions.map(action => (
            <Button
              key={action.label}
              {...action}
              spokenLabel={`${action.label}: ${titleOf(session)}`}
              kind="quiet"
              fill
              style={styles.action}
            />
          ))}
        </Inline>
      )}
    </Card>
  );
}

function DaySessions({plan, date}: {plan: Plan; date: LocalDate}) {
  return (
    <Loaded query={useSessionsBetween(plan, date, date)}>
      {sessions =>
        sessions.length === 0 ? (
          <EmptyState icon="couch" title="Rest day" message={purposeOf(REST)} />
        ) : (
          shownOfDay(sessions).map(session => (
            <SessionCard key={session.id} plan={plan} session={session} />
          ))
        )
      }
    </Loaded>
  );
}

export function PlanDayScreen({route}: ScreenProps<'PlanDay'>) {
  const {date} = route.params;
  return (
    <Screen title={formatRelativeDay(date, useToday())}>
      <WithPlan>{plan => <DaySessions plan={plan} date={date} />}</WithPlan>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: {paddingTop: space.xs, borderTopWidth: 1, borderColor: colors.track},
  action: {
    minWidth: '45%',
    paddingHorizontal: space.xs,
    justifyContent: 'flex-start',
  },
});
