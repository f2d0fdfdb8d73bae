import {zodResolver} from '@hookform/resolvers/zod';
import {HOUR_MS, MINUTE_MS} from '@stridekin/core/clock';
import {wallTimeAt} from '@stridekin/core/timeZone';
import {coversDistance} from '@stridekin/core/workout/activity';
import {typedWorkoutSchema} from '@stridekin/core/workout/typed';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {saveWorkout} from '../../api/workoutWrites';
import {Button} from '../../components/Button';
import {DateField, TimeField} from '../../components/forms/DateField';
import {DurationFields} from '../../components/forms/DurationFields';
import {FormText} from '../../components/forms/TextField';
import {useFormValue} from '../../components/forms/useFormValue';
import {Screen} from '../../components/Screen';
import {useAthlete} from '../../contexts/AthleteContext';
import {useDevice} from '../../contexts/DeviceContext';
import {useSession} from '../../contexts/SessionContext';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {useToday} from '../../hooks/useTime';
import type {Routes, ScreenProps} from '../../navigation/routes';
import {newId} from '../../tasks/newId';
import {TypeField} from './typeChoices';

const firstValues = (wallTime: string, given: Routes['AddWorkout']) => ({
  type: given?.type ?? 'run',
  date: given?.date ?? wallTime.slice(0, 10),
  time: wallTime.slice(11, 16),
  hours: '',
  minutes: String(given?.minutes ?? ''),
  seconds: '',
  distance: '',
  title: '',
});

export function AddWorkoutScreen({
  route,
  navigation,
}: ScreenProps<'AddWorkout'>) {
  const {clock, info} = useDevice();
  const {outbox} = useSession();
  const {units} = useAthlete();
  const today = useToday();
  const timeZone = info.timeZone();
  // A long session that was just done began more than an hour ago.
  const agoMs = Math.max(HOUR_MS, (route.params?.minutes ?? 0) * MINUTE_MS);
  const [defaultValues] = useState(() =>
    firstValues(wallTimeAt(clock.now() - agoMs, timeZone), route.params),
  );
  const {control, handleSubmit, resetField, formState} = useForm({
    resolver: zodResolver(typedWorkoutSchema({units, timeZone, clock})),
    defaultValues,
  });
  const type = useFormValue(control, 'type');
  const date = useFormValue(control, 'date');
  const time = useFormValue(control, 'time');
  const allowLeaving = useLeaveGuard(formState.isDirty);

  const save = handleSubmit(async fields => {
    const id = newId();
    await saveWorkout(outbox, {...fields, id, deviceId: info.id});
    allowLeaving();
    navigation.replace('Workout', {id, justFinished: true});
  });

  return (
    <Screen title="Add a workout">
      <TypeField
        value={type.value}
        onChange={chosen => {
          if (!coversDistance(chosen)) {
            resetField('distance');
          }
          type.onChange(chosen);
        }}
      />
      <DateField label="Date" latest={today} {...date} />
      <TimeField label="Start time" {...time} />
      <DurationFields control={control} />
      {coversDistance(type.value) && (
        <FormText
          control={control}
          name="distance"
          label={`Distance (${units})`}
          hint="Leave it empty if you do not know."
          inputMode="decimal"
        />
      )}
      <FormText control={control} name="title" label="Title (optional)" />
      <Button label="Save workout" onPress={save} />
    </Screen>
  );
}
