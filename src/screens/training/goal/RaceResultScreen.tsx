import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {typedRaceSchema} from '@stridekin/core/fitness/typedRace';
import {GOAL_NAMES, RACE_CLASSES} from '@stridekin/core/plan/goals';
import {raceRunOf} from '@stridekin/core/plan/progress';
import type {Plan} from '@stridekin/core/plan/types';
import {useEffect} from 'react';
import {useForm} from 'react-hook-form';
import {usePlanWrites} from '../../../api/planWrites';
import {Button} from '../../../components/Button';
import {Chips} from '../../../components/Chips';
import {DateField} from '../../../components/forms/DateField';
import {DurationFields} from '../../../components/forms/DurationFields';
import {Field} from '../../../components/forms/Field';
import {FormText} from '../../../components/forms/TextField';
import {useFormValue} from '../../../components/forms/useFormValue';
import {Screen} from '../../../components/Screen';
import {useAthlete} from '../../../contexts/AthleteContext';
import {useLeaveGuard} from '../../../hooks/useLeaveGuard';
import {useToday} from '../../../hooks/useTime';
import type {ScreenProps} from '../../../navigation/routes';
import {WithPlan} from '../WithPlan';
import {useGoalLine} from './GoalSummary';

const DISTANCES = [
  ...RACE_CLASSES.map(({type, distanceM}) => ({
    value: distanceM,
    label: GOAL_NAMES[type],
  })),
  {value: null, label: 'Other'},
];

/** The goal's own race, with the time of its recording if there is one. */
function answersForGoal(plan: Plan) {
  const recordedS = Math.round(raceRunOf(plan)?.movingS ?? 0);
  const typed = (part: number) => (recordedS ? String(Math.floor(part)) : '');
  return {
    knownM: plan.goal.raceDistanceM,
    date: plan.goal.targetDate ?? plan.asOf,
    hours: typed(recordedS / 3600),
    minutes: typed((recordedS / 60) % 60),
    seconds: typed(recordedS % 60),
  };
}

function RaceForm({plan, ofGoal}: {plan: Plan; ofGoal: boolean}) {
  const navigation = useNavigation();
  const {units} = useAthlete();
  const {saveRace} = usePlanWrites();
  const today = useToday();
  const goalLine = useGoalLine();
  const {control, handleSubmit, formState, watch, clearErrors} = useForm({
    resolver: zodResolver(typedRaceSchema(units, today)),
    defaultValues: {
      knownM: 5000,
      distance: '',
      date: today,
      hours: '',
      minutes: '',
      seconds: '',
      ...(ofGoal && answersForGoal(plan)),
    },
  });
  const knownM = useFormValue(control, 'knownM');
  const date = useFormValue(control, 'date');
  const allowLeaving = useLeaveGuard(formState.isDirty);

  // This error is about distance and time together, so any edit may mend it.
  useEffect(
    () => watch(() => clearErrors('knownM')).unsubscribe,
    [clearErrors, watch],
  );

  const save = handleSubmit(async race => {
    await saveRace(race);
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      title="Race result"
      subtitle={ofGoal ? goalLine : undefined}
      footer={<Button label="Save result" onPress={save} />}>
      {!ofGoal && (
        <Field label="Distance">
          <Chips
            label="Distance"
            options={DISTANCES}
            value={knownM.value}
            onChange={knownM.onChange}
          />
        </Field>
      )}
      {knownM.value === null && (
        <FormText
          control={control}
          name="distance"
          label={`Distance (${units})`}
          inputMode="decimal"
        />
      )}
      <Field
        label="Finish time"
        hint="From a race, a parkrun or an all-out run by yourself."
        error={knownM.error}>
        <DurationFields control={control} />
      </Field>
      {!ofGoal && <DateField label="Date" latest={today} {...date} />}
    </Screen>
  );
}

export function RaceResultScreen({route}: ScreenProps<'RaceResult'>) {
  return (
    <WithPlan title="Race result">
      {plan => <RaceForm plan={plan} ofGoal={route.params?.ofGoal ?? false} />}
    </WithPlan>
  );
}
