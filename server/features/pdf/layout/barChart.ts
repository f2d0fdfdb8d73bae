import {columnOf, INK, inset, type Paper} from './Paper';

const PLOT_HEIGHT = 84;
const HEADROOM = 6;
const LABELS_HEIGHT = 16;
const HEIGHT = HEADROOM + PLOT_HEIGHT + LABELS_HEIGHT;
const AXIS_WIDTH = 30;
const LABEL_WIDTH = 60;
const MOST_LABELS = 12;
const MOST_GRID_STEPS = 4;
const SMALL = {size: 7, color: INK.muted};

interface Chart {
  title: string;
  color: string;
  bars: {label: string; value: number}[];
}

/** A step of 1, 2 or 5 times a power of ten. */
function gridStepFor(highest: number): number {
  const least = highest / MOST_GRID_STEPS;
  const power = 10 ** Math.floor(Math.log10(least));
  return power * ([1, 2, 5].find(factor => factor * power >= least) ?? 10);
}

export function drawBarChart(paper: Paper, {title, color, bars}: Chart): void {
  paper.heading(title, HEIGHT);
  const strip = paper.take(HEIGHT);
  const floor = strip.y + HEADROOM + PLOT_HEIGHT;
  const highest = Math.max(1, ...bars.map(bar => bar.value));
  const step = gridStepFor(highest);
  const top = Math.ceil(highest / step) * step;
  const heightOf = (value: number) => (value / top) * PLOT_HEIGHT;

  for (let value = 0; value <= top; value += step) {
    const y = floor - heightOf(value);
    const line = {...columnOf(strip, 0, 1, AXIS_WIDTH), y, height: 0.5};
    const mark = {x: strip.x, y: y - 5, width: AXIS_WIDTH - 5};
    paper.fill(line, INK.rule);
    paper.write(String(value), mark, {...SMALL, align: 'right'});
  }

  const labelEvery = Math.ceil(bars.length / MOST_LABELS);
  bars.forEach(({label, value}, index) => {
    const slot = columnOf(strip, index, bars.length, AXIS_WIDTH);
    const height = heightOf(value);
    const bar = {...inset(slot, slot.width * 0.18), y: floor - height, height};
    if (value > 0) {
      paper.fill(bar, color);
    }
    if (index % labelEvery === 0) {
      const under = inset(slot, (slot.width - LABEL_WIDTH) / 2);
      paper.write(label, {...under, y: floor + 3}, {...SMALL, align: 'center'});
    }
  });
}
