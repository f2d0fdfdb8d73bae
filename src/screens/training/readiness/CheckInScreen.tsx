import type {Plan} from '@stridekin/core/plan/types';
import {
  INJURY_NOTICE,
  needsAttention,
  scoreCheckIn,
} from '@stridekin/core/readiness/score';
import {useState} from 'react';
import {usePlanWrites} from '../../../api/planWrites';
import {AppText} from '../../../components/AppText';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Chips} from '../../../components/Chips';
import {Field} from '../../../components/forms/Field';
import {ToggleRow} from '../../../components/forms/ToggleRow';
import {Inline} from '../../../components/Inline';
import {Screen} from '../../../components/Screen';
import {Segments} from '../../../components/Segments';
import {useToday} from '../../../hooks/useTime';
import type {ScreenProps} from '../../../navigation/routes';
import {WithPlan} from '../WithPlan';

const SLEEP_WORDS = ['Very badly', 'Badly', 'So-so', 'Well', 'Very well'];
const SORENESS_WORDS = [
  'Not at all',
  'A little',
  'Somewhat',
  'Very',
  'Extremely',
];
const RATINGS = [1, 2, 3, 4, 5].map(value => ({value, label: String(value)}));
const AREAS = ['Foot', 'Ankle', 'Shin', 'Calf', 'Knee', 'Thigh', 'Hip', 'Back'];
const AREA_OPTIONS = [
  ...AREAS.map(area => ({value: area, label: area})),
  {value: null, label: 'Elsewhere'},
];

interface RatingProps {
  question: string;
  /** What each rating from 1 to 5 means. */
  words: string[];
  value: number;
  onChange(value: number): void;
}

function Rating({question, words, value, onChange}: RatingProps) {
  const meaning = (
    <AppText variant="label" color="navy">
      {words[value - 1]}
    </AppText>
  );
  return (
    <Card title={question} aside={meaning}>
      <Segments
        label={question}
        isSetting
        options={RATINGS}
        value={value}
        onChange={onChange}
      />
      <Inline>
        <AppText variant="small" fill>
          {words[0]}
        </AppText>
        <AppText variant="small">{words[words.length - 1]}</AppText>
      </Inline>
    </Card>
  );
}

function CheckInForm({
  plan,
  navigation,
}: ScreenProps<'CheckIn'> & {plan: Plan}) {
  const today = useToday();
  const {checkIn} = usePlanWrites();
  const earlier = plan.checkIn?.date === today ? plan.checkIn : undefined;
  const [sleep, setSleep] = useState(earlier?.sleep ?? 4);
  const [soreness, setSoreness] = useState(earlier?.soreness ?? 1);
  const [injured, setInjured] = useState(plan.injury !== null);
  const [injuryArea, setInjuryArea] = useState(plan.injury?.area);

  async function save() {
    const answers = {sleep, soreness, injured, injuryArea};
    await checkIn(answers);
    if (needsAttention(scoreCheckIn({...answers, id: '', date: today}, plan))) {
      navigation.popTo('Tabs', {screen: 'Training', params: {section: 'plan'}});
    } else {
      navigation.goBack();
    }
  }

  return (
    <Screen
      title="Check in"
      subtitle={earlier && 'This replaces today’s earlier answers.'}
      footer={<Button label="Save check-in" onPress={save} />}>
      <Rating
        question="How did you sleep?"
        words={SLEEP_WORDS}
        value={sleep}
        onChange={setSleep}
      />
      <Rating
        question="How sore are you?"
        words={SORENESS_WORDS}
        value={soreness}
        onChange={setSoreness}
      />
      <ToggleRow
        icon="first-aid"
        title="I have an injury"
        detail={
          plan.injury
            ? 'Switch this off once you have recovered.'
            : 'Sharp pain, or pain that changes how you move.'
        }
        value={injured}
        onChange={setInjured}
      />
      {injured && (
        <>
          <Field label="Where does it hurt?">
            <Chips
              label="Injured area"
              options={AREA_OPTIONS}
              value={injuryArea}
              onChange={setInjuryArea}
            />
          </Field>
          <Banner tone="warning" message={INJURY_NOTICE} />
        </>
      )}
    </Screen>
  );
}

export function CheckInScreen(props: ScreenProps<'CheckIn'>) {
  return (
    <WithPlan title="Check in">
      {plan => <CheckInForm {...props} plan={plan} />}
    </WithPlan>
  );
}
