import {formatStopwatch} from '@stridekin/core/units';
import {AppText} from '../../components/AppText';
import {Screen} from '../../components/Screen';
import {useLiveRecording} from '../../contexts/RecordingContext';

export function RecordingScreen() {
  const recording = useLiveRecording();
  return (
    <Screen title="Recording">
      <AppText variant="hero" center>
        {formatStopwatch(recording?.timerS ?? 0)}
      </AppText>
    </Screen>
  );
}
