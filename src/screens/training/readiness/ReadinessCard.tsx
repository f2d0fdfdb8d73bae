import {DAY_MS} from '@stridekin/core/clock';
import type {Plan} from '@stridekin/core/plan/types';
import {hasReachedRace} from '@stridekin/core/plan/weeks';
import {readinessOn} from '@stridekin/core/readiness/score';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Inline} from '../../../components/Inline';
import {useNow, useToday} from '../../../hooks/useTime';
import {ReadinessRing} from './ReadinessRing';

const ADAPTATION_NEWS_MS = 3 * DAY_MS;

/** The score with what cost the points, and how the plan has lately adapted. */
export function ReadinessCard({plan}: {plan: Plan}) {
  const today = useToday();
  const readiness = readinessOn(plan, today);
  const adaptedAgoMs = useNow() - Date.parse(plan.lastAdaptedAt ?? '');
  const isNews =
    plan.adaptReason !== null &&
    (adaptedAgoMs < ADAPTATION_NEWS_MS || today < plan.hardFrom);
  return (
    <Card>
      <Inline gap="m" accessible>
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
            {readiness?.detail ??
              'Check in to learn whether to push or ease off.'}
          </AppText>
        </View>
      </Inline>
      {isNews && !hasReachedRace(plan, today) && (
        <AppText variant="caption" color="text">
          {plan.adaptReason}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: {flex: 1, gap: 2},
});
