import type {Plan} from '@stridekin/core/plan/types';
import {readinessOn} from '@stridekin/core/readiness/score';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {Inline} from '../../../components/Inline';
import {useToday} from '../../../hooks/useTime';
import {ReadinessRing} from './ReadinessRing';

interface ReadinessSummaryProps {
  plan: Plan;
  /** Leaves out what cost the points. */
  isBrief?: boolean;
}

/** The score in a small ring, beside what it means. */
export function ReadinessSummary({plan, isBrief}: ReadinessSummaryProps) {
  const readiness = readinessOn(plan, useToday());
  const detail = isBrief ? 'Today’s readiness' : readiness?.detail;
  return (
    <Inline gap="m">
      <ReadinessRing readiness={readiness} size={76}>
        {readiness ? (
          <AppText variant="figure">{readiness.score}</AppText>
        ) : (
          <Icon name="heartbeat" size={24} />
        )}
      </ReadinessRing>
      <View style={styles.text}>
        <AppText variant="strong">
          {readiness?.headline ?? 'How do you feel today?'}
        </AppText>
        <AppText variant="caption">
          {readiness
            ? detail
            : 'Check in to learn whether to push or ease off.'}
        </AppText>
      </View>
    </Inline>
  );
}

const styles = StyleSheet.create({
  text: {flex: 1, gap: 2},
});
