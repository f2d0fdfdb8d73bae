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

export function StepCard({guide}: {guide: GuideProgress}) {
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
        <View accessible aria-live="polite" style={styles.words}>
          <AppText variant="strong">{step.label}</AppText>
          {!!step.target && (
            <AppText variant="caption" color="text">
              {step.target}
            </AppText>
          )}
        </View>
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
      <Meter label="This step" share={1 - leftS / step.seconds} />
      {next && (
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
