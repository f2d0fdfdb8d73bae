import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {ACTIVITY_ICONS} from '../../components/Icon';
import {StatusStrip} from '../../components/StatusStrip';
import {useAthlete} from '../../contexts/AthleteContext';
import {useLiveRecording, useRecorder} from '../../contexts/RecordingContext';
import type {Recorder} from '../../tasks/recording/Recorder';
import {pauseWords, progressWords} from './readings';

// The strip comes and goes with the keyboard, and must open the screen once.
const reopened = new WeakSet<Recorder>();

/** The way back from any tab. It also opens a recording that was interrupted. */
export function RecordingStrip() {
  const navigation = useNavigation();
  const recorder = useRecorder();
  const recording = useLiveRecording();
  const {units} = useAthlete();

  const wasInterrupted = recording?.wasInterrupted;
  useEffect(() => {
    if (wasInterrupted && !reopened.has(recorder)) {
      reopened.add(recorder);
      // An alert that launched the app stays in front.
      if (navigation.isFocused()) {
        navigation.navigate('Recording');
      }
    }
  }, [navigation, recorder, wasInterrupted]);

  if (!recording) {
    return null;
  }
  const state = recording.isDiskFull ? 'Storage full' : pauseWords(recording);
  return (
    <StatusStrip
      icon={ACTIVITY_ICONS[recording.activity]}
      color={state ? 'rust' : 'green'}
      label={`${state ?? 'Recording'} · ${progressWords(recording, units)}`}
      onPress={() => navigation.navigate('Recording')}
    />
  );
}
