import {isoAt} from '@stridekin/core/clock';
import {outlookOf} from '@stridekin/core/fitness/outlook';
import {planOn} from '@stridekin/core/plan/adapt/advance';
import {applyChange} from '@stridekin/core/plan/changes';
import {useMemo} from 'react';
import {Banner} from '../../../components/Banner';
import {useDevice} from '../../../contexts/DeviceContext';
import {Alternatives} from '../../training/goal/Alternatives';
import {PlanOverview} from '../../training/goal/PlanOverview';
import {answersFor, goalOf} from '../draft';
import {wantsNoPlan, type AnswerProps, type Question} from './Question';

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
    </>
  );
}

export const previewQuestion: Question = {
  title: () => 'Here is your plan',
  hint: 'It adapts when you are tired, hurt or away.',
  isSkipped: wantsNoPlan,
  Answer: PlanPreview,
};
