import type {Paces} from '@stridekin/core/fitness/paces';
import {cueOfExercise} from '@stridekin/core/plan/exerciseCues';
import {stepsInBrief, stepsOf} from '@stridekin/core/plan/steps';
import type {PlannedSession, StepEffort} from '@stridekin/core/plan/types';
import {formatStepTime, targetOf} from '@stridekin/core/plan/wording';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Inline} from '../../../components/Inline';
import {useAthlete} from '../../../contexts/AthleteContext';
import {colors, heatColors, space} from '../../../theme';

const GENTLE = {height: 14, backgroundColor: heatColors[1]};
const STEADY = {height: 24, backgroundColor: colors.sky};
const FAST = {height: 48, backgroundColor: colors.orange};

const EFFORT_BARS: Record<
  StepEffort,
  {height: number; backgroundColor: string}
> = {
  walk: GENTLE,
  stretch: GENTLE,
  jog: {...STEADY, height: 20},
  easy: STEADY,
  exercise: STEADY,
  brisk: {height: 32, backgroundColor: heatColors[3]},
  threshold: {height: 38, backgroundColor: colors.amber},
  interval: FAST,
  stride: FAST,
};

/** The shape of a session: time runs across, and effort upwards. */
function EffortProfile({session}: {session: PlannedSession}) {
  return (
    <View aria-hidden style={styles.profile}>
      {stepsOf(session).map(({effort, seconds}, index) => (
        <View
          key={index}
          style={[styles.bar, EFFORT_BARS[effort], {flex: seconds}]}
        />
      ))}
    </View>
  );
}

interface StepListProps {
  session: PlannedSession;
  paces: Paces | null;
}

export function StepList({session, paces}: StepListProps) {
  const {units} = useAthlete();
  return (
    <>
      {session.repeats && <EffortProfile session={session} />}
      {stepsInBrief(session).map(step => {
        const {backgroundColor} = EFFORT_BARS[step.effort];
        const times = step.times > 1 ? `${step.times} × ` : '';
        return (
          <Inline key={step.label} accessible gap="m">
            <View style={[styles.bar, styles.edge, {backgroundColor}]} />
            <View style={styles.text}>
              <AppText variant="label">{step.label}</AppText>
              <AppText variant="caption">
                {cueOfExercise(step.label) ?? targetOf(step, paces, units)}
              </AppText>
            </View>
            <AppText variant="label">
              {times + formatStepTime(step.seconds)}
            </AppText>
          </Inline>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  profile: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 2,
    marginVertical: space.xs,
  },
  bar: {borderRadius: 3},
  edge: {width: 5, alignSelf: 'stretch'},
  text: {flex: 1},
});
