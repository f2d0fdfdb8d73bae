import type {LocalDate} from '@stridekin/core/calendar';
import {goalFromToday} from '@stridekin/core/fitness/alternatives';
import type {Plan} from '@stridekin/core/plan/types';
import type {Units} from '@stridekin/core/units';
import {useState} from 'react';
import {usePlan} from '../../api/plan';
import {usePlanWrites} from '../../api/planWrites';
import {NotLoaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {useAthlete} from '../../contexts/AthleteContext';
import {useNotice} from '../../contexts/NoticeContext';
import {useToday} from '../../hooks/useTime';
import type {ScreenProps} from '../../navigation/routes';
import {answersFor, emptyDraft, goalOf, type Draft} from './draft';
import {Questionnaire, type Progress} from './Questionnaire';
import {distanceQuestion, goalQuestion} from './questions/goal';
import {previewQuestion} from './questions/preview';
import {dateQuestion} from './questions/raceDate';
import {daysQuestion, minutesQuestion} from './questions/routine';

const QUESTIONS = {
  goal: [
    goalQuestion,
    distanceQuestion,
    minutesQuestion,
    daysQuestion,
    dateQuestion,
    previewQuestion,
  ],
  date: [dateQuestion, previewQuestion],
  days: [daysQuestion, previewQuestion],
};

export type GoalPart = keyof typeof QUESTIONS;

/** New days keep the plan's weeks; anything else starts from today's minutes. */
function presentAnswers(
  plan: Plan,
  part: GoalPart,
  today: LocalDate,
  units: Units,
) {
  return answersFor(
    part === 'days' ? plan.goal : goalFromToday(plan, today),
    units,
  );
}

export function ChangeGoalScreen({
  navigation,
  route,
}: ScreenProps<'ChangeGoal'>) {
  const part = route.params?.part ?? 'goal';
  const {displayName, units} = useAthlete();
  const {data: plan, ...read} = usePlan();
  const {setGoal} = usePlanWrites();
  const showNotice = useNotice();
  const today = useToday();
  const [progress, setProgress] = useState<Progress>();

  async function finish(answers: Draft) {
    const goal = goalOf(answers, today);
    if (goal) {
      await setGoal(goal);
      showNotice('Your plan is ready.');
      navigation.goBack();
    }
  }

  if (plan === undefined) {
    return (
      <Screen title="Your goal">
        <NotLoaded {...read} />
      </Screen>
    );
  }
  const draft = {
    ...emptyDraft(displayName, units),
    ...(plan && presentAnswers(plan, part, today, units)),
  };
  return (
    <Questionnaire
      questions={QUESTIONS[part]}
      progress={progress ?? {draft, page: 0}}
      onProgress={setProgress}
      plan={plan}
      finishLabel="Use this plan"
      onFinish={finish}
      onLeave={navigation.goBack}
    />
  );
}
