import {useState} from 'react';
import {ActivityIndicator} from 'react-native';
import {useRecorder} from '../../contexts/RecordingContext';
import {useWearer} from '../../contexts/WearerContext';
import type {LiveRecording} from '../../tasks/recording/types';
import {colors} from '../../theme';
import {isNearlyEmpty, progressWords} from '../record/readings';
import {LocationPrompt} from './LocationPrompt';
import {DISCARD, DiscardPrompt} from './parts/DiscardPrompt';
import {Discs} from './parts/Discs';
import {Face} from './parts/Face';
import {FaceText} from './parts/FaceText';
import {PillButton} from './parts/PillButton';
import {Prompt} from './parts/Prompt';
import {useSensorAccess, type LocationProblem} from './useSensorAccess';

const FINISH = {label: 'Finish', icon: 'check', disc: 'green'} as const;

interface PausedFaceProps {
  recording: LiveRecording;
  onFinish(): unknown;
  onDiscard(): unknown;
}

type Question = 'discard' | 'keep' | 'skip' | LocationProblem;

export function PausedFace({recording, onFinish, onDiscard}: PausedFaceProps) {
  const recorder = useRecorder();
  const askForSensors = useSensorAccess();
  const progress = progressWords(recording, useWearer().units);
  const [question, setQuestion] = useState<Question | null>(null);
  const back = () => setQuestion(null);

  async function resume() {
    // A permission given "only this time" ends with the app's process.
    const obstacle = await askForSensors(recording.activity);
    if (obstacle) {
      return setQuestion(obstacle);
    }
    recorder.resume();
  }

  async function skip() {
    await resume();
    recorder.skipStep();
  }

  const finish = () =>
    isNearlyEmpty(recording) ? setQuestion('keep') : onFinish();

  if (recording.isEnding) {
    return (
      <Face>
        <ActivityIndicator
          aria-label="Saving"
          size="large"
          color={colors.navy}
        />
      </Face>
    );
  }
  if (question === 'discard') {
    return (
      <DiscardPrompt loss="This workout" onDiscard={onDiscard} onBack={back} />
    );
  }
  if (question === 'keep') {
    return (
      <Prompt
        title="Keep it?"
        message="There is next to nothing in this workout so far."
        choices={[
          {...DISCARD, onPress: onDiscard},
          {...FINISH, label: 'Save', onPress: onFinish},
        ]}
        onBack={back}
      />
    );
  }
  if (question === 'skip') {
    return (
      <Prompt
        title="Skip this step?"
        message={`Next: ${recording.guide?.next?.label ?? 'the finish'}`}
        choices={[{label: 'Skip', icon: 'step-forward', onPress: skip}]}
        onBack={back}
      />
    );
  }
  if (question) {
    return <LocationPrompt problem={question} onClose={back} />;
  }
  return (
    <Face>
      <FaceText kind="title">
        {recording.wasInterrupted ? 'Recovered' : 'Paused'}
      </FaceText>
      <FaceText color="text">{progress}</FaceText>
      <Discs
        choices={[
          {...DISCARD, onPress: () => setQuestion('discard')},
          {label: 'Resume', icon: 'play', size: 60, onPress: resume},
          {...FINISH, onPress: finish},
        ]}
      />
      {recording.guide?.step && (
        <PillButton label="Skip step" onPress={() => setQuestion('skip')} />
      )}
    </Face>
  );
}
