import {zodResolver} from '@hookform/resolvers/zod';
import {distanceFigure} from '@stridekin/core/units';
import type {RoutedWorkout} from '@stridekin/core/workout/routed';
import {consoleDistanceField} from '@stridekin/core/workout/typed';
import {useForm} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {z} from 'zod';
import {saveWorkoutEdit} from '../../../api/workoutWrites';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {FormText} from '../../../components/forms/TextField';
import {useAthlete} from '../../../contexts/AthleteContext';
import {useSession} from '../../../contexts/SessionContext';
import {useLeaveGuard} from '../../../hooks/useLeaveGuard';
import {rowSurface} from '../../../theme';

export function ConsoleDistanceCard({routed}: {routed: RoutedWorkout}) {
  const {outbox} = useSession();
  const {units} = useAthlete();
  const {consoleDistanceM, distanceM} = routed.workout;
  const asTyped = (metres: number | null) => ({
    distance: metres ? distanceFigure(metres, units) : '',
  });
  const {control, handleSubmit, reset, formState} = useForm({
    resolver: zodResolver(z.object({distance: consoleDistanceField(units)})),
    values: asTyped(consoleDistanceM),
  });
  useLeaveGuard(formState.isDirty);

  const save = handleSubmit(async ({distance}) => {
    await saveWorkoutEdit(outbox, routed, {consoleDistanceM: distance});
    reset(asTyped(distance));
    Keyboard.dismiss();
  });

  return (
    <Card style={rowSurface}>
      <FormText
        control={control}
        name="distance"
        label={`Console distance (${units})`}
        hint={
          distanceM
            ? 'What the treadmill shows counts in place of what was sensed.'
            : 'No steps were sensed. Enter what the treadmill shows.'
        }
        inputMode="decimal"
        onSubmitEditing={() => save()}
      />
      {formState.isDirty && <Button label="Save distance" onPress={save} />}
    </Card>
  );
}
