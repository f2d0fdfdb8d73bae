import {clamp} from '@stridekin/core/numbers';
import {chartSeries, type ChartSeries} from '@stridekin/core/track/chartSeries';
import {
  formatDistance,
  formatStopwatch,
  toUnits,
  UNIT_NAMES,
} from '@stridekin/core/units';
import {fittedRoute, type RoutedWorkout} from '@stridekin/core/workout/routed';
import {useMemo, useState} from 'react';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {AreaChart} from '../../../components/charts/AreaChart';
import {Segments} from '../../../components/Segments';
import {useAthlete} from '../../../contexts/AthleteContext';
import {axisRange, chartKindsOf, type ChartKind} from './chartKinds';

function Chart({kind, along, points}: ChartSeries & {kind: ChartKind}) {
  const {units} = useAthlete();
  const [selected, setSelected] = useState(-1);
  const isByDistance = along === 'distanceM';
  const values = points.map(kind.read).filter(value => value !== null);
  const range = axisRange(kind, values);
  const inWords = (value: number | null) =>
    value === null ? 'No reading' : `${kind.format(value)} ${kind.unit}`;

  function caption() {
    const point = points[selected];
    if (!point) {
      const axis = isByDistance ? UNIT_NAMES[units].many : 'minutes';
      return `${kind.name} (${kind.unit}) over the ${axis}. Tap for a reading.`;
    }
    const place = isByDistance
      ? formatDistance(point.distanceM, units)
      : formatStopwatch(point.movingS);
    return `${inWords(kind.read(point))} at ${place}`;
  }

  const extremes = [Math.min(...values), Math.max(...values)].map(inWords);
  return (
    <>
      <AreaChart
        label={`${kind.name} chart, from ${extremes.join(' to ')}`}
        points={points.map(point => {
          const value = kind.read(point);
          return {
            x: isByDistance
              ? toUnits(point.distanceM, units)
              : point.movingS / 60,
            y: value === null ? null : clamp(value, ...range),
          };
        })}
        range={range}
        formatY={kind.format}
        color={kind.color}
        onSelect={setSelected}
      />
      <AppText variant="caption" center>
        {caption()}
      </AppText>
    </>
  );
}

/** Pace, elevation and heart rate, as far as they were recorded. */
export function ChartsCard({routed}: {routed: RoutedWorkout}) {
  const {units} = useAthlete();
  const [chosen, setChosen] = useState<string>();
  const series = useMemo(() => chartSeries(fittedRoute(routed)), [routed]);
  const kinds = chartKindsOf(routed.workout.type, units).filter(({read}) =>
    series.points.some(point => read(point) !== null),
  );
  const kind = kinds.find(({name}) => name === chosen) ?? kinds[0];
  if (!kind) {
    return null;
  }
  return (
    <Card title={kinds.length === 1 ? kind.name : undefined}>
      {kinds.length > 1 && (
        <Segments
          label="Chart"
          options={kinds.map(({name}) => ({value: name, label: name}))}
          value={kind.name}
          onChange={setChosen}
        />
      )}
      <Chart kind={kind} {...series} />
    </Card>
  );
}
