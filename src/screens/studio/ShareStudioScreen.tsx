import type {ScreenProps} from '../../navigation/routes';
import {Studio} from './Studio';
import {WithOpenWorkout} from './WithOpenWorkout';
import {WorkoutPicker} from './WorkoutPicker';

export function ShareStudioScreen({
  route,
  navigation,
}: ScreenProps<'ShareStudio'>) {
  const id = route.params?.workoutId;
  if (!id) {
    return (
      <WorkoutPicker
        onPick={workoutId => navigation.push('ShareStudio', {workoutId})}
      />
    );
  }
  return (
    <WithOpenWorkout key={id} id={id} title="Share Studio">
      {routed => <Studio routed={routed} />}
    </WithOpenWorkout>
  );
}
