import {formatDate} from '@stridekin/core/dateText';
import {sum} from '@stridekin/core/numbers';
import {capitalise} from '@stridekin/core/text';
import {
  formatDistance,
  formatHeight,
  formatMinutes,
  toUnits,
  UNIT_NAMES,
} from '@stridekin/core/units';
import {addUp, tallyOf} from '@stridekin/core/workout/totals';
import type {ReportContents} from './contents';
import {drawBarChart} from './layout/barChart';
import {columnOf, INK, inset, Paper} from './layout/Paper';
import {reportBars} from './reportBars';
import {drawActivities, drawBestEfforts, drawWorkouts} from './reportTables';

const TILE_GAP = 8;

function drawTotals(paper: Paper, {workouts, units}: ReportContents) {
  const {count, distanceM, movingS} = addUp(workouts.map(tallyOf));
  const ascentM = sum(workouts.map(workout => workout.elevGainM ?? 0));
  const tiles = Object.entries({
    Workouts: String(count),
    Distance: formatDistance(distanceM, units, 1),
    'Moving time': formatMinutes(movingS / 60),
    Ascent: formatHeight(ascentM, units),
  });
  const strip = inset(paper.take(50), -TILE_GAP / 2, 0);
  tiles.forEach(([label, figure], index) => {
    const tile = inset(columnOf(strip, index, tiles.length), TILE_GAP / 2, 0);
    paper.fill(tile, INK.row, 6);
    paper.write(figure, inset(tile, 10, 7), {size: 15, bold: true});
    paper.write(label, inset(tile, 10, 29), {color: INK.muted});
  });
}

function drawCharts(paper: Paper, {workouts, from, to, units}: ReportContents) {
  const {spanName, bars} = reportBars(workouts.map(tallyOf), from, to);
  if (bars.some(bar => bar.distanceM > 0)) {
    drawBarChart(paper, {
      title: `${capitalise(UNIT_NAMES[units].many)} each ${spanName}`,
      color: INK.navy,
      bars: bars.map(bar => ({...bar, value: toUnits(bar.distanceM, units)})),
    });
  }
  const time =
    spanName === 'day'
      ? {name: 'Minutes', seconds: 60}
      : {name: 'Hours', seconds: 3600};
  drawBarChart(paper, {
    title: `${time.name} each ${spanName}`,
    color: INK.sky,
    bars: bars.map(bar => ({...bar, value: bar.movingS / time.seconds})),
  });
}

export function drawTrainingReport(report: ReportContents): Paper {
  const ends = [report.from, report.to].map(end => formatDate(end, 'withYear'));
  const subtitle = [...new Set(ends)].join(' – ');
  const paper = new Paper(
    {title: 'Training report', subtitle, layout: 'portrait'},
    report,
  );
  if (report.lockNote) {
    paper.write(report.lockNote, paper.take(22), {color: INK.muted});
  }
  if (report.workouts.length === 0) {
    paper.heading('No workouts in this period', 0);
    return paper;
  }
  drawTotals(paper, report);
  drawCharts(paper, report);
  drawActivities(paper, report);
  drawBestEfforts(paper, report);
  drawWorkouts(paper, report);
  return paper;
}
