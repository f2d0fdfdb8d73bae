import {useNavigation} from '@react-navigation/native';
import type {ListedWorkout, Workout} from '@stridekin/core/api/workouts';
import {saveWorkoutDeletion} from '../../../api/workoutWrites';
import {useDialogs} from '../../../contexts/DialogContext';
import {useNotice} from '../../../contexts/NoticeContext';
import {useSession} from '../../../contexts/SessionContext';

/** Asks, deletes, and leaves the workout's screen. */
export function useDeleteWorkout(workout: Workout | ListedWorkout) {
  const navigation = useNavigation();
  const {outbox} = useSession();
  const {confirm} = useDialogs();
  const showNotice = useNotice();

  return async () => {
    const isWanted = await confirm({
      title: 'Delete this workout?',
      message: `“${workout.title}” will leave your history, plan and events. This cannot be undone.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isWanted) {
      await saveWorkoutDeletion(outbox, workout);
      showNotice('Workout deleted.');
      navigation.goBack();
    }
  };
}
