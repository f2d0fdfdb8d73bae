import {distanceFigure} from '@stridekin/core/units';
import {addUp} from '@stridekin/core/workout/totals';
import {Figures} from '../../../components/Figures';
import {useAthlete} from '../../../contexts/AthleteContext';
import {PeriodChart, type PeriodChartProps} from './PeriodChart';

const timeFigure = (minutes: number) =>
  minutes < 120
    ? {value: minutes.toFixed(0), label: 'Minutes'}
    : {value: (minutes / 60).toFixed(1), label: 'Hours'};

/** A period's count, distance and time, over its chart. */
export function TotalsChart(chart: PeriodChartProps) {
  const {units} = useAthlete();
  const {count, distanceM, movingS} = addUp(chart.bars);
  return (
    <>
      <Figures
        figures={[
          {value: String(count), label: count === 1 ? 'Workout' : 'Workouts'},
          {value: distanceFigure(distanceM, units, 1), label: units},
          timeFigure(movingS / 60),
        ]}
      />
      <PeriodChart key={`${chart.span} ${chart.bars[0]?.date}`} {...chart} />
    </>
  );
}
