import {percentile} from '@stridekin/core/numbers';
import type {ChartPoint} from '@stridekin/core/track/chartSeries';
import {
  formatStopwatch,
  METRES_PER_UNIT,
  toHeightUnits,
  toUnits,
  UNIT_NAMES,
  type Units,
} from '@stridekin/core/units';
import {
  coversDistance,
  usesGps,
  type Activity,
} from '@stridekin/core/workout/activity';
import {tempoOf} from '@stridekin/core/workout/figures';
import type {ColorName} from '../../../theme';

export interface ChartKind {
  name: string;
  unit: string;
  color: ColorName;
  read(point: ChartPoint): number | null;
  format(value: number): string;
  /** The axis spans at least this, so that a steady line does not look wild. */
  leastSpan: number;
  /** This share of the lowest values may leave the axis, as a stop does. */
  outliers?: number;
}

const whole = (value: number) => String(Math.round(value));

function tempoKind(type: Activity, units: Units): ChartKind {
  const {name, unit, isSpeed} = tempoOf(type, units);
  if (isSpeed) {
    return {
      name,
      unit,
      color: 'navy',
      read: ({speedMps}) => speedMps && toUnits(speedMps * 3600, units),
      format: value => String(Number(value.toFixed(1))),
      leastSpan: 8,
    };
  }
  return {
    name,
    unit,
    color: 'navy',
    // Negative minutes put the faster pace higher up.
    read: ({speedMps}) => speedMps && -METRES_PER_UNIT[units] / speedMps / 60,
    format: value => formatStopwatch(Math.abs(value) * 60),
    leastSpan: 1.5,
    outliers: 0.03,
  };
}

export function chartKindsOf(type: Activity, units: Units): ChartKind[] {
  const elevation: ChartKind = {
    name: 'Elevation',
    unit: UNIT_NAMES[units].height,
    color: 'teal',
    read: ({altM}) => altM && toHeightUnits(altM, units),
    format: whole,
    leastSpan: toHeightUnits(40, units),
  };
  const heartRate: ChartKind = {
    name: 'Heart rate',
    unit: 'bpm',
    color: 'rust',
    read: ({hr}) => hr,
    format: whole,
    leastSpan: 30,
  };
  return [
    ...(coversDistance(type) ? [tempoKind(type, units)] : []),
    ...(usesGps(type) ? [elevation] : []),
    heartRate,
  ];
}

export function axisRange(kind: ChartKind, values: number[]): [number, number] {
  const lowest = percentile(values, kind.outliers ?? 0);
  const highest = Math.max(...values);
  const span = highest - lowest;
  const margin = Math.max(span / 10, (kind.leastSpan - span) / 2);
  return [lowest - margin, highest + margin];
}
