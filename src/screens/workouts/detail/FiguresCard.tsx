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
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Figures, type Figure} from '../../../components/Figures';
import {useAthlete} from '../../../contexts/AthleteContext';

function mainFigures(workout: Workout, units: Units): Figure[] {
  const {type, distanceM, distanceEstimated, movingS, avgHr} = workout;
  const hasDistance = distanceM !== null;
  const tempo = tempoOf(type, units);
  const figures = [
    hasDistance && {
      value: distanceFigure(distanceM, units),
      label: distanceEstimated ? `${units}, estimated` : units,
    },
    {value: formatStopwatch(movingS), label: hasDistance ? 'Moving' : 'Time'},
    hasDistance && {value: tempo.figure(speedOf(workout)), label: tempo.unit},
    avgHr !== null && {value: String(avgHr), label: 'Avg bpm'},
  ];
  return figures.filter(figure => figure !== false);
}

function lesserFigures(workout: Workout, units: Units): string {
  const {type, durationS, movingS, elevGainM, maxHr, steps} = workout;
  const stepCount = steps ? steps.walk + steps.run : 0;
  const figures = [
    durationS > movingS && `${formatStopwatch(durationS)} with pauses`,
    usesGps(type) &&
      elevGainM !== null &&
      `${formatHeight(elevGainM, units)} ascent`,
    maxHr !== null && `${maxHr} bpm at most`,
    stepCount > 0 && plural(stepCount, 'step'),
  ];
  return figures.filter(Boolean).join(' · ');
}

export function FiguresCard({workout}: {workout: Workout}) {
  const {units} = useAthlete();
  const lesser = lesserFigures(workout, units);
  return (
    <Card>
      <Figures figures={mainFigures(workout, units)} />
      {lesser !== '' && (
        <AppText variant="caption" center>
          {lesser}
        </AppText>
      )}
    </Card>
  );
}
