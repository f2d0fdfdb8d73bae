import {useNavigation} from '@react-navigation/native';
import type {Workout} from '@stridekin/core/api/workouts';
import {IconButton} from '../../../components/IconButton';
import {useDialogs, type MenuItem} from '../../../contexts/DialogContext';
import {useDeleteWorkout} from './useDeleteWorkout';

export function WorkoutMenu({workout}: {workout: Workout}) {
  const navigation = useNavigation();
  const {showMenu} = useDialogs();
  const deleteWorkout = useDeleteWorkout(workout);
  const {id, title} = workout;

  const items: MenuItem[] = [
    {
      label: 'Edit title, type and notes',
      icon: 'pen',
      onPress: () => navigation.navigate('EditWorkout', {id}),
    },
    {
      label: 'Trim start or end',
      icon: 'cut',
      onPress: () => navigation.navigate('TrimWorkout', {id}),
    },
    {
      label: 'Delete workout',
      icon: 'trash',
      destructive: true,
      onPress: deleteWorkout,
    },
  ];

  return (
    <IconButton
      icon="ellipsis-h"
      label="Workout options"
      color="text"
      onPress={() => showMenu({title, items})}
    />
  );
}
