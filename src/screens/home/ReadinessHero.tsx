import {useNavigation} from '@react-navigation/native';
import type {Plan} from '@stridekin/core/plan/types';
import {readinessOn} from '@stridekin/core/readiness/score';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Tappable} from '../../components/Tappable';
import {useToday} from '../../hooks/useTime';
import {cardSurface, radius} from '../../theme';
import {LEVEL_COLORS, ReadinessRing} from '../training/readiness/ReadinessRing';
import {ReadinessSummary} from '../training/readiness/ReadinessSummary';

const RING_SIZE = 176;
// The ring does not grow with the system's text size.
const IN_RING = {center: true, maxFontSizeMultiplier: 1.1} as const;

function LargeRing({plan}: {plan: Plan}) {
  const readiness = readinessOn(plan, useToday());
  if (!readiness) {
    return (
      <View style={[styles.ring, styles.disc]}>
        <ReadinessRing size={RING_SIZE}>
          <Icon name="heartbeat" size={28} />
          <AppText {...IN_RING} variant="figure" color="navy">
            Check in
          </AppText>
          <AppText {...IN_RING} variant="caption" style={styles.verdict}>
            for today’s readiness
          </AppText>
        </ReadinessRing>
      </View>
    );
  }
  return (
    <View style={styles.ring}>
      <ReadinessRing readiness={readiness} size={RING_SIZE}>
        <AppText {...IN_RING} variant="caption">
          Readiness
        </AppText>
        <AppText
          {...IN_RING}
          variant="hero"
          color={LEVEL_COLORS[readiness.level].ink}
          style={styles.score}>
          {readiness.score}
        </AppText>
        <AppText {...IN_RING} variant="caption" style={styles.verdict}>
          {readiness.headline}
        </AppText>
      </ReadinessRing>
    </View>
  );
}

interface ReadinessHeroProps {
  plan: Plan;
  /** Gives way on a short screen, so that the start button stays in sight. */
  isCompact: boolean;
}

/** Leads to the check-in, and after one to its reasons. */
export function ReadinessHero({plan, isCompact}: ReadinessHeroProps) {
  const {navigate} = useNavigation();
  const hasCheckedIn = plan.checkIn?.date === useToday();
  const open = () =>
    hasCheckedIn
      ? navigate('Tabs', {screen: 'Training', params: {section: 'plan'}})
      : navigate('CheckIn');
  return (
    <Tappable onPress={open}>
      {isCompact ? (
        <ReadinessSummary plan={plan} isBrief />
      ) : (
        <LargeRing plan={plan} />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  ring: {alignSelf: 'center'},
  disc: {...cardSurface, borderRadius: radius.round},
  score: {lineHeight: 56},
  verdict: {maxWidth: 124},
});
