import {useNavigation} from '@react-navigation/native';
import type {Plan, PlannedSession} from '@stridekin/core/plan/types';
import {explainChange, headlineOf} from '@stridekin/core/plan/wording';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Inline} from '../../components/Inline';
import {Tappable} from '../../components/Tappable';
import {unbroken} from '../../components/unbroken';
import {TOUCH_SIZE} from '../../theme';
import {SessionPill} from '../training/plan/SessionPill';
import {useSessionLine} from '../training/plan/useSessionLine';

interface SessionSummaryProps {
  plan: Plan;
  session: PlannedSession;
}

/** A session in brief, which leads to its steps. */
export function SessionSummary({plan, session}: SessionSummaryProps) {
  const {navigate} = useNavigation();
  const lineOf = useSessionLine(plan);
  return (
    <Tappable
      onPress={() => navigate('PlanDay', {date: session.date})}
      style={styles.session}>
      <Inline>
        <AppText variant="heading" fill>
          {unbroken(headlineOf(session))}
        </AppText>
        <SessionPill session={session} />
      </Inline>
      {session.kind !== 'rest' && (
        <AppText variant="caption">{unbroken(lineOf(session))}</AppText>
      )}
      {session.status === 'adapted' && (
        <AppText variant="caption" color="rust">
          {explainChange(session)?.why}
        </AppText>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  session: {minHeight: TOUCH_SIZE, justifyContent: 'center', gap: 2},
});
