import type {ListedWorkout, Workout} from '@stridekin/core/api/workouts';
import {saveWorkoutDeletion} from '../../api/workoutWrites';
import {useDialogs} from '../../contexts/DialogContext';
import {useNotice} from '../../contexts/NoticeContext';
import {useSession} from '../../contexts/SessionContext';

/** Asks first, and tells whether the workout was deleted. */
export function useDeleteWorkout() {
  const {outbox} = useSession();
  const {confirm} = useDialogs();
  const showNotice = useNotice();

  return async (workout: Workout | ListedWorkout) => {
    const isWanted = await confirm({
      title: 'Delete this workout?',
      message: `“${workout.title}” will leave your history, plan and events. This cannot be undone.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isWanted) {
      await saveWorkoutDeletion(outbox, workout);
      showNotice('Workout deleted.');
    }
    return isWanted;
  };
}
