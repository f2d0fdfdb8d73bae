import {zodResolver} from '@hookform/resolvers/zod';
import {typedDetailsSchema} from '@stridekin/core/account/typedDetails';
import {maxHeartRate} from '@stridekin/core/track/heartRateZones';
import {useForm, useWatch} from 'react-hook-form';
import {Button} from '../../../components/Button';
import {FormText} from '../../../components/forms/TextField';
import {Screen} from '../../../components/Screen';
import {useAthlete, useChangeSettings} from '../../../contexts/AthleteContext';
import {useLeaveGuard} from '../../../hooks/useLeaveGuard';
import {useToday} from '../../../hooks/useTime';
import type {ScreenProps} from '../../../navigation/routes';

function explainEmptyMaximum(age: number | null): string {
  const {bpm, source} = maxHeartRate({age});
  const origin = source === 'age' ? 'estimated from your age' : 'a default';
  return `It sets your zones. Left empty, they use ${bpm} bpm, ${origin}.`;
}

export function DetailsScreen({navigation}: ScreenProps<'PersonalDetails'>) {
  const athlete = useAthlete();
  const changeSettings = useChangeSettings();
  const thisYear = Number(useToday().slice(0, 4));
  const schema = typedDetailsSchema(thisYear);
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      displayName: athlete.displayName,
      birthYear: String(athlete.birthYear ?? ''),
      maxHr: String(athlete.maxHr ?? ''),
    },
  });
  const markSaved = useLeaveGuard(formState.isDirty);
  const typedYear = useWatch({control, name: 'birthYear'});
  const birthYear = schema.shape.birthYear.safeParse(typedYear).data;

  const save = handleSubmit(async details => {
    await changeSettings(details);
    markSaved();
    navigation.goBack();
  });

  return (
    <Screen
      title="Your details"
      footer={<Button label="Save" onPress={save} />}>
      <FormText
        control={control}
        name="displayName"
        label="Name"
        hint="Others see it, and can find you by it."
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormText
        control={control}
        name="birthYear"
        label="Year of birth"
        hint="Optional. Used only to estimate your maximum heart rate."
        inputMode="numeric"
      />
      <FormText
        control={control}
        name="maxHr"
        label="Maximum heart rate"
        aside="bpm"
        hint={explainEmptyMaximum(birthYear ? thisYear - birthYear : null)}
        inputMode="numeric"
      />
    </Screen>
  );
}
