import {Banner} from '../../components/Banner';
import {ACTIVITY_ICONS} from '../../components/Icon';
import {useAthlete} from '../../contexts/AthleteContext';
import {useLiveRecording, useRecorder} from '../../contexts/RecordingContext';
import {progressWords} from './readings';

/** For the sign-in page, when the session expires in the middle of a workout. */
export function StillRecording() {
  const {pause, resume} = useRecorder();
  const recording = useLiveRecording();
  const {units} = useAthlete();
  if (!recording) {
    return null;
  }
  const {paused, activity} = recording;
  return (
    <Banner
      tone="good"
      icon={ACTIVITY_ICONS[activity]}
      title={paused ? 'Your workout is paused' : 'Still recording'}
      message={progressWords(recording, units)}
      action={
        paused
          ? {label: 'Resume', onPress: resume}
          : {label: 'Pause', onPress: pause}
      }
    />
  );
}
