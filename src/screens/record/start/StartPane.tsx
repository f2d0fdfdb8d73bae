import {useNavigation} from '@react-navigation/native';
import {EmptyState} from '../../../components/EmptyState';
import {ACTIVITY_ICONS} from '../../../components/Icon';
import {Screen} from '../../../components/Screen';
import {useLiveRecording} from '../../../contexts/RecordingContext';
import {nameOf} from '../readings';
import {NewWorkout} from './NewWorkout';

export function StartPane() {
  const navigation = useNavigation();
  const recording = useLiveRecording();
  if (!recording) {
    return <NewWorkout />;
  }
  return (
    <Screen>
      <EmptyState
        icon={ACTIVITY_ICONS[recording.activity]}
        title={`${nameOf(recording)} under way`}
        message="Finish or discard it before you start another workout."
        action={{
          label: 'Go to the workout',
          onPress: () => navigation.navigate('Recording'),
        }}
      />
    </Screen>
  );
}
