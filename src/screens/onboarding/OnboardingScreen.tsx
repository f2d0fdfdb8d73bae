import {cleanText} from '@stridekin/core/text';
import {usePlanWrites} from '../../api/planWrites';
import {useAccount} from '../../contexts/AccountContext';
import {useAthlete, useChangeSettings} from '../../contexts/AthleteContext';
import {useDialogs} from '../../contexts/DialogContext';
import {useDraft} from '../../hooks/useDraft';
import {useToday} from '../../hooks/useTime';
import {emptyDraft, goalOf, type Draft} from './draft';
import {Questionnaire, type Progress} from './Questionnaire';
import {nameQuestion, unitsQuestion} from './questions/aboutYou';
import {distanceQuestion, optionalGoalQuestion} from './questions/goal';
import {locationQuestion} from './questions/location';
import {previewQuestion} from './questions/preview';
import {dateQuestion} from './questions/raceDate';
import {daysQuestion, minutesQuestion} from './questions/routine';

const QUESTIONS = [
  nameQuestion,
  optionalGoalQuestion,
  distanceQuestion,
  minutesQuestion,
  daysQuestion,
  dateQuestion,
  unitsQuestion,
  previewQuestion,
  locationQuestion,
];

export function OnboardingScreen() {
  const account = useAccount();
  const {confirm} = useDialogs();
  const {displayName, email, units} = useAthlete();
  const changeSettings = useChangeSettings();
  const {setGoal} = usePlanWrites();
  const today = useToday();
  // Granting location in the phone's settings can restart the app.
  const [progress, setProgress] = useDraft<Progress>('onboarding');

  async function finish(draft: Draft) {
    const goal = goalOf(draft, today);
    if (goal) {
      await setGoal(goal);
    }
    await changeSettings({
      displayName: cleanText(draft.displayName),
      units: draft.units,
      onboarded: true,
    });
    setProgress(undefined);
  }

  async function leave() {
    const isSure = await confirm({
      title: 'Use another email?',
      message: `You are signed in as ${email}.`,
      confirmLabel: 'Sign out',
    });
    if (isSure) {
      await account.signOut();
    }
  }

  return (
    <Questionnaire
      questions={QUESTIONS}
      progress={progress ?? {draft: emptyDraft(displayName, units), page: 0}}
      onProgress={setProgress}
      plan={null}
      finishLabel="Finish"
      onFinish={finish}
      onLeave={leave}
    />
  );
}
