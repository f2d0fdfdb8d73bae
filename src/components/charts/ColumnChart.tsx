import {BarChart} from 'react-native-chart-kit/v2';
import {ChartFrame} from './ChartFrame';
import {chartTheme} from './chartTheme';

interface ColumnChartProps {
  /** What a screen reader says in place of the picture. */
  label: string;
  /** Each needs a label of its own. */
  columns: {label: string; value: number}[];
  onSelect(index: number): void;
}

const THEME = chartTheme('navy');

export function ColumnChart({label, columns, onSelect}: ColumnChartProps) {
  const highest = Math.max(1, ...columns.map(column => column.value));
  return (
    <ChartFrame>
      {size => (
        <BarChart
          accessibilityLabel={label}
          data={columns}
          xKey="label"
          yKey="value"
          yDomain={{min: 0, max: highest, nice: true}}
          yTickCount={3}
          formatYLabel={String}
          interaction={{
            mode: 'tap',
            onSelect: ({dataIndex}) => onSelect(dataIndex),
          }}
          selectionAnimation={false}
          barRadius={3}
          theme={THEME}
          {...size}
        />
      )}
    </ChartFrame>
  );
}
