import {useNavigation} from '@react-navigation/native';
import type {Workout} from '@stridekin/core/api/workouts';
import {useExportGpx} from '../../../api/imports';
import {IconButton} from '../../../components/IconButton';
import {useDialogs, type MenuItem} from '../../../contexts/DialogContext';
import {Failure} from '../../../tasks/Failure';
import {useDeleteWorkout} from './useDeleteWorkout';

interface WorkoutMenuProps {
  workout: Workout;
  isSynced: boolean;
}

export function WorkoutMenu({workout, isSynced}: WorkoutMenuProps) {
  const navigation = useNavigation();
  const {showMenu} = useDialogs();
  const deleteWorkout = useDeleteWorkout(workout);
  const exportGpx = useExportGpx();
  const {id, title} = workout;

  function exportOnceSynced() {
    if (!isSynced) {
      throw new Failure('This workout can be exported once it has synced.');
    }
    return exportGpx(workout);
  }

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
    {label: 'Export GPX', icon: 'file-export', onPress: exportOnceSynced},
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
