import type {Workout} from '@stridekin/core/api/workouts';
import {plural} from '@stridekin/core/text';
import {
  distanceFigure,
  formatHeight,
  formatStopwatch,
  type Units,
} from '@stridekin/core/units';
import {usesGps} from '@stridekin/core/workout/activity';
import {speedOf, tempoOf} from '@stridekin/core/workout/figures';
import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Figures, type Figure} from '../../../components/Figures';
import {Inline} from '../../../components/Inline';
import {useAthlete} from '../../../contexts/AthleteContext';
import {useSize} from '../../../hooks/useSize';
import {space} from '../../../theme';

const FOUR_FIGURES_WIDTH = 340;
const SHORTEST_PAUSE_S = 5;

function mainFigures(workout: Workout, units: Units): Figure[] {
  const {type, distanceM, distanceEstimated, movingS} = workout;
  const hasDistance = distanceM !== null;
  const tempo = tempoOf(type, units);
  const figures = [
    hasDistance && {
      value: distanceFigure(distanceM, units),
      label: distanceEstimated ? `${units}, estimated` : units,
    },
    {value: formatStopwatch(movingS), label: hasDistance ? 'Moving' : 'Time'},
    hasDistance && {
      value: tempo.figure(speedOf(workout)),
      label: tempo.isSpeed ? tempo.unit : `Pace ${tempo.unit}`,
    },
  ];
  return figures.filter(figure => figure !== false);
}

function lesserFigures(workout: Workout, units: Units): string[] {
  const {type, durationS, movingS, elevGainM, maxHr, steps} = workout;
  const stepCount = steps ? steps.walk + steps.run : 0;
  const figures = [
    maxHr !== null && `Max ${maxHr} bpm`,
    durationS - movingS >= SHORTEST_PAUSE_S &&
      `${formatStopwatch(durationS)} with pauses`,
    usesGps(type) &&
      elevGainM !== null &&
      `${formatHeight(elevGainM, units)} ascent`,
    stepCount > 0 && plural(stepCount, 'step'),
  ];
  return figures.filter(figure => figure !== false);
}

export function FiguresCard({workout}: {workout: Workout}) {
  const {units} = useAthlete();
  const {width, onLayout} = useSize();
  const main = mainFigures(workout, units);
  const lesser = lesserFigures(workout, units);
  const isNarrow = width > 0 && width < FOUR_FIGURES_WIDTH;
  if (workout.avgHr !== null && isNarrow) {
    lesser.unshift(`Avg ${workout.avgHr} bpm`);
  } else if (workout.avgHr !== null) {
    main.push({value: String(workout.avgHr), label: 'Avg bpm'});
  }
  return (
    <Card onLayout={onLayout}>
      <Figures figures={main} />
      {lesser.length > 0 && (
        <Inline wrap gap="m" style={styles.lesser}>
          {lesser.map(figure => (
            <AppText key={figure} variant="caption">
              {figure}
            </AppText>
          ))}
        </Inline>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  lesser: {justifyContent: 'space-evenly', rowGap: space.xs},
});
