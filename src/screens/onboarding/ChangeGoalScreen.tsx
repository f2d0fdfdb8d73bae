import type {LocalDate} from '@stridekin/core/calendar';
import {goalFromToday} from '@stridekin/core/fitness/alternatives';
import type {Plan} from '@stridekin/core/plan/types';
import type {Units} from '@stridekin/core/units';
import {usePlan} from '../../api/plan';
import {usePlanWrites} from '../../api/planWrites';
import {NotLoaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {useAthlete} from '../../contexts/AthleteContext';
import {useNotice} from '../../contexts/NoticeContext';
import {useToday} from '../../hooks/useTime';
import type {ScreenProps} from '../../navigation/routes';
import {answersFor, emptyDraft, goalOf, type Draft} from './draft';
import {Questionnaire} from './Questionnaire';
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

  async function finish(draft: Draft) {
    const goal = goalOf(draft, today);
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
  return (
    <Questionnaire
      questions={QUESTIONS[part]}
      initial={{
        ...emptyDraft(displayName, units),
        ...(plan && presentAnswers(plan, part, today, units)),
      }}
      plan={plan}
      finishLabel="Use this plan"
      onFinish={finish}
      onLeave={navigation.goBack}
    />
  );
}
