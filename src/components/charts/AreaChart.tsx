import {LineChart} from 'react-native-chart-kit/v2';
import type {ColorName} from '../../theme';
import {ChartFrame} from './ChartFrame';
import {chartTheme} from './chartTheme';

type Point = {x: number; y: number | null};

interface AreaChartProps {
  /** What a screen reader says in place of the picture. */
  label: string;
  /** Evenly spaced along x, which starts near zero. */
  points: Point[];
  range: [lowest: number, highest: number];
  formatY(value: number): string;
  color: ColorName;
  onSelect(index: number): void;
}

const ROUND_STEPS = [0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 50, 100, 200, 500];
const MOST_X_LABELS = 6;

/** The library labels points, so each round value goes to the point nearest it. */
function roundLabels(points: Point[]): Map<number, string> {
  const end = points[points.length - 1]?.x ?? 0;
  const step = ROUND_STEPS.find(size => end / size <= MOST_X_LABELS) ?? end;
  const labels = Array.from({length: Math.floor(end / step)}, (_, at) => {
    const value = Number(((at + 1) * step).toFixed(1));
    const nearest = Math.round((value / end) * points.length) - 1;
    return [nearest, String(value)] as const;
  });
  return new Map(labels);
}

export function AreaChart({label, points, range, ...props}: AreaChartProps) {
  const xLabels = roundLabels(points);
  return (
    <ChartFrame>
      {size => (
        <LineChart
          accessibilityLabel={label}
          data={points}
          xKey="x"
          series={[{yKey: 'y', strokeWidth: 2}]}
          area
          curve="monotone"
          showDots={false}
          showHorizontalGridLines
          yDomain={range}
          formatYLabel={props.formatY}
          labelStrategy="show"
          formatXLabel={(_, index) => xLabels.get(index) ?? ''}
          interaction={{
            mode: 'tap',
            deselectOnOutsidePress: false,
            onSelect: ({index}) => props.onSelect(index),
          }}
          crosshair
          theme={chartTheme(props.color)}
          {...size}
        />
      )}
    </ChartFrame>
  );
}
