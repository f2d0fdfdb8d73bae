import type {LocalDate} from '@stridekin/core/calendar';
import {formatDate} from '@stridekin/core/dateText';
import {capitalise} from '@stridekin/core/text';
import {toUnits, UNIT_NAMES, type Units} from '@stridekin/core/units';
import {describeTotals} from '@stridekin/core/workout/figures';
import type {Bar, Span} from '@stridekin/core/workout/periods';
import type {Totals} from '@stridekin/core/workout/totals';
import {useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/AppText';
import {ColumnChart} from '../../../components/charts/ColumnChart';
import {useAthlete} from '../../../contexts/AthleteContext';
import {space} from '../../../theme';

export type Measure = 'distance' | 'time';

const BARS = {
  week: {each: 'day', label: 'weekday', name: 'medium'},
  month: {each: 'day', label: 'day', name: 'medium'},
  year: {each: 'month', label: 'monthShort', name: 'month'},
} as const;

function scaleOf(measure: Measure, span: Span, units: Units) {
  if (measure === 'distance') {
    const read = ({distanceM}: Totals) => toUnits(distanceM, units);
    return {unit: UNIT_NAMES[units].many, read};
  }
  return span === 'year'
    ? {unit: 'active hours', read: ({movingS}: Totals) => movingS / 3600}
    : {unit: 'active minutes', read: ({movingS}: Totals) => movingS / 60};
}

export interface PeriodChartProps {
  span: Span;
  bars: Bar[];
  measure: Measure;
  /** Shown under the chart for the day or month that was tapped. */
  renderChosen?(date: LocalDate): ReactNode;
}

/** A bar for each day or month, which tells its totals when tapped. */
export function PeriodChart({
  span,
  bars,
  measure,
  renderChosen,
}: PeriodChartProps) {
  const {units} = useAthlete();
  const [selected, setSelected] = useState<number>();

  const words = BARS[span];
  const scale = scaleOf(measure, span, units);
  const title = `${capitalise(scale.unit)} each ${words.each}`;
  const readings = bars.map(
    bar => `${formatDate(bar.date, words.name)}: ${describeTotals(bar, units)}`,
  );
  const chosen = bars[selected ?? -1];
  const activeReadings = readings.filter((_, at) => bars[at]?.count);
  if (activeReadings.length === 0) {
    return (
      <AppText color="muted" center style={styles.empty}>
        No workouts for this {span}.
      </AppText>
    );
  }
  return (
    <>
      <ColumnChart
        label={[title, ...activeReadings].join('. ')}
        columns={bars.map(bar => ({
          label: formatDate(bar.date, words.label),
          value: scale.read(bar),
        }))}
        onSelect={setSelected}
      />
      <AppText variant="caption" center>
        {selected === undefined ? `${title}. Tap a bar.` : readings[selected]}
      </AppText>
      {!!chosen?.count && renderChosen?.(chosen.date)}
    </>
  );
}

const styles = StyleSheet.create({
  empty: {paddingVertical: space.l},
});
