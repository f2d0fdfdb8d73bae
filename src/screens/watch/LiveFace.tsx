import {formatStopwatch} from '@stridekin/core/units';
import {ACTIVITY_NAMES} from '@stridekin/core/workout/activity';
import {StyleSheet, View} from 'react-native';
import {Ring} from '../../components/Ring';
import {useRecorder} from '../../contexts/RecordingContext';
import {useSession} from '../../contexts/SessionContext';
import {useWearer} from '../../contexts/WearerContext';
import {useKeepAwake} from '../../hooks/useKeepAwake';
import {useObservable} from '../../hooks/useObservable';
import {usePermission} from '../../hooks/usePermission';
import type {LiveRecording} from '../../tasks/recording/types';
import {DIAL_SIZE} from './parts/Dial';
import {Disc} from './parts/Discs';
import {Face} from './parts/Face';
import {FaceFigures} from './parts/FaceFigures';
import {FaceText} from './parts/FaceText';
import {readoutsOf, warningOf} from './readouts';

const NO_PULSE = {value: 'Off', label: 'pulse'};

function captionOf({guide, activity}: LiveRecording): string {
  return guide ? (guide.step?.label ?? 'Well done') : ACTIVITY_NAMES[activity];
}

/** A step's countdown leads, with a ring round the edge; else the distance. */
export function LiveFace({recording}: {recording: LiveRecording}) {
  const {pause} = useRecorder();
  const isBackgroundRefused = useObservable(useSession().background.isRefused);
  const isPulseRefused = usePermission('heartRate').state === 'denied';
  const readouts = readoutsOf(recording, useWearer().units);
  const warning = warningOf(recording, isBackgroundRefused);
  const {step, leftS = 0} = recording.guide ?? {};
  useKeepAwake();

  return (
    <>
      {step && (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Ring
            share={1 - leftS / step.seconds}
            size={DIAL_SIZE}
            thickness={4}
            color={step.isWork ? 'orange' : 'navy'}
          />
        </View>
      )}
      <Face>
        <FaceText
          kind="crown"
          aria-live="polite"
          color={warning ? 'rust' : 'text'}>
          {warning ?? captionOf(recording)}
        </FaceText>
        <View accessible>
          <FaceText kind="hero" color="navy">
            {step ? formatStopwatch(leftS) : readouts.distance.value}
          </FaceText>
          <FaceText>{step ? step.target : readouts.distanceNote}</FaceText>
        </View>
        <FaceFigures
          figures={[
            step ? readouts.distance : readouts.time,
            readouts.tempo,
            isPulseRefused ? NO_PULSE : readouts.pulse,
          ]}
        />
        <Disc icon="pause" label="Pause" onPress={pause} />
      </Face>
    </>
  );
}
