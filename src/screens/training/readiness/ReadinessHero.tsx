import {useNavigation} from '@react-navigation/native';
import {readinessOn} from '@stridekin/core/readiness/score';
import {StyleSheet} from 'react-native';
import {usePlan} from '../../../api/plan';
import {AppText} from '../../../components/AppText';
import {Tappable} from '../../../components/Tappable';
import {useToday} from '../../../hooks/useTime';
import {space} from '../../../theme';
import {InjuryNotice} from './InjuryNotice';
import {LEVEL_COLORS, ReadinessRing} from './ReadinessRing';

// The ring does not grow with the system's text size.
const CAPTION = {
  variant: 'caption',
  center: true,
  maxFontSizeMultiplier: 1.2,
} as const;

/** Home's large ring. It leads to the check-in, and after one to its reasons. */
export function ReadinessHero() {
  const {navigate} = useNavigation();
  const plan = usePlan().data;
  const today = useToday();
  if (!plan) {
    return null;
  }
  const readiness = readinessOn(plan, today);
  const open = () =>
    readiness
      ? navigate('Tabs', {screen: 'Training', params: {section: 'plan'}})
      : navigate('CheckIn');
  return (
    <>
      <Tappable onPress={open} style={styles.hero}>
        <ReadinessRing readiness={readiness} size={184}>
          <AppText {...CAPTION}>Readiness</AppText>
          {readiness ? (
            <AppText variant="hero" color={LEVEL_COLORS[readiness.level].ink}>
              {readiness.score}
            </AppText>
          ) : (
            <AppText variant="figure" color="navy" style={styles.prompt}>
              Check in
            </AppText>
          )}
          <AppText {...CAPTION} style={styles.verdict}>
            {readiness?.headline ?? 'How do you feel?'}
          </AppText>
        </ReadinessRing>
      </Tappable>
      <InjuryNotice plan={plan} />
    </>
  );
}

const styles = StyleSheet.create({
  hero: {alignSelf: 'center'},
  prompt: {marginVertical: space.s},
  verdict: {maxWidth: 120},
});
