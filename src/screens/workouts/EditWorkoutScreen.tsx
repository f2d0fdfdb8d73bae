import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {editWorkout} from '@stridekin/core/api/workouts';
import {formatDistance} from '@stridekin/core/units';
import {coversDistance, type Activity} from '@stridekin/core/workout/activity';
import type {RoutedWorkout} from '@stridekin/core/workout/routed';
import {Controller, useForm} from 'react-hook-form';
import {useWorkout} from '../../api/workouts';
import {saveWorkoutEdit} from '../../api/workoutWrites';
import {Button} from '../../components/Button';
import {FormText} from '../../components/forms/TextField';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {useAthlete} from '../../contexts/AthleteContext';
import {useSession} from '../../contexts/SessionContext';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import type {ScreenProps} from '../../navigation/routes';
import {TypeField} from './typeChoices';

const editForm = editWorkout.body
  .pick({title: true, type: true, notes: true})
  .required();

function EditForm({routed}: {routed: RoutedWorkout}) {
  const navigation = useNavigation();
  const {outbox} = useSession();
  const {units} = useAthlete();
  const {title, type, notes, distanceM} = routed.workout;
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(editForm),
    defaultValues: {title, type, notes},
  });
  const {isDirty, dirtyFields} = formState;
  const allowLeaving = useLeaveGuard(isDirty);

  const save = handleSubmit(async form => {
    if (isDirty) {
      // Only what changed is sent, so a default title follows a new type.
      await saveWorkoutEdit(outbox, routed, {
        ...(dirtyFields.title && {title: form.title}),
        ...(dirtyFields.type && {type: form.type}),
        ...(dirtyFields.notes && {notes: form.notes}),
      });
    }
    allowLeaving();
    navigation.goBack();
  });

  const warningFor = (chosen: Activity) =>
    distanceM && !coversDistance(chosen)
      ? `This type has no distance, so the ${formatDistance(distanceM, units)} will be removed.`
      : undefined;

  return (
    <>
      <FormText control={control} name="title" label="Title" />
      <Controller
        control={control}
        name="type"
        render={({field: {value, onChange}}) => (
          <TypeField
            value={value}
            onChange={onChange}
            hint={warningFor(value)}
          />
        )}
      />
      <FormText
        control={control}
        name="notes"
        label="Notes"
        hint="Stories and share cards never show your notes."
        multiline
      />
      <Button label="Save" onPress={save} />
    </>
  );
}

export function EditWorkoutScreen({route}: ScreenProps<'EditWorkout'>) {
  return (
    <Screen title="Edit workout">
      <Loaded query={useWorkout(route.params.id)}>
        {routed => <EditForm routed={routed} />}
      </Loaded>
    </Screen>
  );
}
