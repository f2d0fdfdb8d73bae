import {formatStepTime} from '@stridekin/core/plan/wording';
import {formatStopwatch} from '@stridekin/core/units';
import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Banner} from '../../../components/Banner';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {Inline} from '../../../components/Inline';
import {Meter} from '../../../components/Meter';
import {Pill} from '../../../components/Pill';
import {useRecorder} from '../../../contexts/RecordingContext';
import {paceVerdict} from '../../../tasks/recording/pacing';
import type {
  GuideProgress,
  LiveRecording,
} from '../../../tasks/recording/types';
import {space} from '../../../theme';

const VERDICT_PILLS = {
  fast: {label: 'Ease off', icon: 'arrow-down', color: 'paleAmber'},
  slow: {label: 'Speed up', icon: 'arrow-up', color: 'paleAmber'},
  right: {label: 'On pace', icon: 'check', color: 'paleGreen'},
} as const;

interface StepCardProps {
  recording: LiveRecording;
  guide: GuideProgress;
  showsNext: boolean;
}

export function StepCard({recording, guide, showsNext}: StepCardProps) {
  const {skipStep} = useRecorder();
  const {step, next, leftS} = guide;
  const verdict = paceVerdict(recording);
  if (!step) {
    return (
      <Banner
        tone="good"
        title="Session complete"
        message="Well done. Recording goes on until you finish."
      />
    );
  }
  return (
    <Card style={styles.card}>
      <Inline gap="xs">
        <AppText aria-live="polite" variant="strong" fill>
          {step.label}
        </AppText>
        <AppText variant="figure" color="navy">
          {formatStopwatch(leftS)}
          <AppText variant="label" color="navy">
            {' left'}
          </AppText>
        </AppText>
        <IconButton
          icon="step-forward"
          label="Skip this step"
          onPress={skipStep}
        />
      </Inline>
      {!!step.target && (
        <Inline style={styles.target}>
          <AppText variant="caption" color="text" fill>
            {step.target}
          </AppText>
          {verdict && <Pill {...VERDICT_PILLS[verdict]} />}
        </Inline>
      )}
      <Meter label="This step" share={1 - leftS / step.seconds} />
      {showsNext && next && (
        <AppText variant="small">
          Next: {next.label} · {formatStepTime(next.seconds)}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: 0, gap: space.xs + 2},
  target: {minHeight: 26, marginTop: -space.m, pointerEvents: 'none'},
});
