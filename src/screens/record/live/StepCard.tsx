import {formatStepTime} from '@stridekin/core/plan/wording';
import {formatStopwatch} from '@stridekin/core/units';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Banner} from '../../../components/Banner';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {Inline} from '../../../components/Inline';
import {Meter} from '../../../components/Meter';
import {useRecorder} from '../../../contexts/RecordingContext';
import type {GuideProgress} from '../../../tasks/recording/types';
import {space} from '../../../theme';

interface StepCardProps {
  guide: GuideProgress;
  showsNext: boolean;
}

export function StepCard({guide, showsNext}: StepCardProps) {
  const {skipStep} = useRecorder();
  const {step, next, leftS} = guide;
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
        <View style={styles.words}>
          <Inline>
            <AppText aria-live="polite" variant="strong" fill>
              {step.label}
            </AppText>
            <AppText variant="figure" color="navy">
              {formatStopwatch(leftS)}
              <AppText variant="label" color="navy">
                {' left'}
              </AppText>
            </AppText>
          </Inline>
          {!!step.target && (
            <AppText variant="caption" color="text">
              {step.target}
            </AppText>
          )}
        </View>
        <IconButton
          icon="step-forward"
          label="Skip this step"
          onPress={skipStep}
        />
      </Inline>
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
  card: {paddingTop: space.s, gap: space.xs + 2},
  words: {flex: 1},
});
