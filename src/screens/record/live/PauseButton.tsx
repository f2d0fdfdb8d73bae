import {usesGps} from '@stridekin/core/workout/activity';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {useRecorder} from '../../../contexts/RecordingContext';
import {usePermission} from '../../../hooks/usePermission';
import type {LiveRecording} from '../../../tasks/recording/types';
import {colors} from '../../../theme';

const SIZE = 76;

export function PauseButton({recording}: {recording: LiveRecording}) {
  const recorder = useRecorder();
  const location = usePermission('location');
  const {paused, isEnding, activity} = recording;

  async function resume() {
    // A permission given "only this time" ends with the app's process.
    if (usesGps(activity) && location.state === 'askable') {
      await location.request();
    }
    recorder.resume();
  }

  if (isEnding) {
    return (
      <ActivityIndicator
        aria-label="Saving"
        size="large"
        color={colors.navy}
        style={styles.spinner}
      />
    );
  }
  return (
    <IconButton
      icon={paused ? 'play' : 'pause'}
      label={paused ? 'Resume' : 'Pause'}
      disc="navy"
      color="white"
      size={SIZE}
      onPress={paused ? resume : recorder.pause}
    />
  );
}

const styles = StyleSheet.create({
  spinner: {width: SIZE, height: SIZE},
});
