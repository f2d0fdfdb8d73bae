import {addDays, type LocalDate} from '@stridekin/core/calendar';
import {isoAt} from '@stridekin/core/clock';
import {formatRelativeDay} from '@stridekin/core/dateText';
import {outlookOf} from '@stridekin/core/fitness/outlook';
import {planOn} from '@stridekin/core/plan/adapt/advance';
import {applyChange} from '@stridekin/core/plan/changes';
import {between, isOpen} from '@stridekin/core/plan/sessions';
import type {Plan} from '@stridekin/core/plan/types';
import {headlineOf} from '@stridekin/core/plan/wording';
import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Banner} from '../../../components/Banner';
import {Card} from '../../../components/Card';
import {Inline} from '../../../components/Inline';
import {useDevice} from '../../../contexts/DeviceContext';
import {Alternatives} from '../../training/goal/Alternatives';
import {PlanOverview} from '../../training/goal/PlanOverview';
import {answersFor, goalOf} from '../draft';
import {wantsNoPlan, type AnswerProps, type Question} from './Question';

function FirstDays({plan, today}: {plan: Plan; today: LocalDate}) {
  const sessions = between(plan.sessions, today, addDays(today, 6)).filter(
    isOpen,
  );
  return (
    <Card title="Your next seven days">
      {sessions.map((session, index) => (
        <Inline key={session.id} accessible>
          <AppText variant="caption">
            {session.date !== sessions[index - 1]?.date &&
              formatRelativeDay(session.date, today)}
          </AppText>
          <AppText variant="label" fill style={styles.session}>
            {headlineOf(session)}
          </AppText>
        </Inline>
      ))}
    </Card>
  );
}

function PlanPreview({draft, today, plan: present, onChange}: AnswerProps) {
  const {clock} = useDevice();
  const plan = useMemo(() => {
    const goal = goalOf(draft, today);
    const occasion = {date: today, at: isoAt(clock.now())};
    const built = goal && applyChange(present, {type: 'goal', goal}, occasion);
    return built && planOn(built, today);
  }, [clock, draft, present, today]);
  if (!plan) {
    return null;
  }
  const {
    status,
    reasons: [reason = ''],
  } = outlookOf(plan, today);
  return (
    <>
      {status === 'not_ready' && (
        <>
          <Banner tone="warning" title="Not enough time" message={reason} />
          <Alternatives
            plan={plan}
            onChoose={goal => onChange(answersFor(goal, draft.distanceUnits))}
          />
        </>
      )}
      <PlanOverview plan={plan} />
      <FirstDays plan={plan} today={today} />
    </>
  );
}

export const previewQuestion: Question = {
  title: () => 'Here is your plan',
  hint: 'It adapts when you are tired, hurt or away.',
  isSkipped: wantsNoPlan,
  Answer: PlanPreview,
};

const styles = StyleSheet.create({
  session: {textAlign: 'right'},
});
