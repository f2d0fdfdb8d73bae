import {View} from 'react-native';
import {useSyncState} from '../../api/useSyncState';
import {writesAbout} from '../../api/workoutWrites';
import {useWearer} from '../../contexts/WearerContext';
import type {LiveRecording} from '../../tasks/recording/types';
import {Disc} from './parts/Discs';
import {Face} from './parts/Face';
import {FaceFigures} from './parts/FaceFigures';
import {FaceText} from './parts/FaceText';
import {readoutsOf} from './readouts';

interface SummaryFaceProps {
  workout: LiveRecording;
  onDone(): void;
}

export function SummaryFace({workout, onDone}: SummaryFaceProps) {
  const {waiting, parked} = useSyncState();
  const isSent =
    writesAbout([workout.id], [...waiting, ...parked]).length === 0;
  const {distance, distanceNote, time, averageTempo, averagePulse} = readoutsOf(
    workout,
    useWearer().units,
  );
  return (
    <Face onBack={onDone}>
      <FaceText
        kind="crown"
        aria-live="polite"
        color={isSent ? 'green' : 'text'}>
        {isSent ? 'Synced' : 'Saved here'}
      </FaceText>
      <View accessible>
        <FaceText kind="hero" color="navy">
          {distance.value}
        </FaceText>
        <FaceText>{distanceNote}</FaceText>
      </View>
      <FaceFigures figures={[time, averageTempo, averagePulse]} />
      <Disc icon="check" label="Done" onPress={onDone} />
    </Face>
  );
}
