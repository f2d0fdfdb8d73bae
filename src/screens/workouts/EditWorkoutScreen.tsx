import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {editWorkout} from '@stridekin/core/api/workouts';
import {formatDistance} from '@stridekin/core/units';
import {coversDistance} from '@stridekin/core/workout/activity';
import type {RoutedWorkout} from '@stridekin/core/workout/routed';
import {useForm} from 'react-hook-form';
import {useWorkout} from '../../api/workouts';
import {saveWorkoutEdit} from '../../api/workoutWrites';
import {Button} from '../../components/Button';
import {FormText} from '../../components/forms/TextField';
import {useFormValue} from '../../components/forms/useFormValue';
import {useKeptField} from '../../components/forms/useKeptField';
import {NotLoaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {useAthlete} from '../../contexts/AthleteContext';
import {useSession} from '../../contexts/SessionContext';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import type {ScreenProps} from '../../navigation/routes';
import {TypeField} from './typeChoices';

const editForm = editWorkout.body
  .pick({title: true, type: true, notes: true})
  .required();

const TITLE = 'Edit workout';

interface EditFormProps {
  routed: RoutedWorkout;
  startsAtNotes?: boolean;
}

function EditForm({routed, startsAtNotes}: EditFormProps) {
  const navigation = useNavigation();
  const {outbox} = useSession();
  const {units} = useAthlete();
  const {id, title, type, notes, distanceM} = routed.workout;
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(editForm),
    defaultValues: {title, type, notes},
  });
  const chosenType = useFormValue(control, 'type');
  const {isDirty, dirtyFields} = formState;
  const forgetNotes = useKeptField(control, 'notes', `notes/${id}`);
  const allowLeaving = useLeaveGuard(isDirty, forgetNotes);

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

  const warning =
    distanceM && !coversDistance(chosenType.value)
      ? `This type has no distance, so the ${formatDistance(distanceM, units)} will be removed.`
      : undefined;

  return (
    <Screen title={TITLE} footer={<Button label="Save" onPress={save} />}>
      <FormText control={control} name="title" label="Title" />
      <FormText
        control={control}
        name="notes"
        label="Notes"
        hint="Stories and share cards never show your notes."
        multiline
        autoFocus={startsAtNotes}
      />
      <TypeField {...chosenType} hint={warning} />
    </Screen>
  );
}

export function EditWorkoutScreen({
  route: {params},
}: ScreenProps<'EditWorkout'>) {
  const read = useWorkout(params.id);
  return read.data ? (
    <EditForm routed={read.data} startsAtNotes={params.startsAtNotes} />
  ) : (
    <Screen title={TITLE}>
      <NotLoaded {...read} />
    </Screen>
  );
}
