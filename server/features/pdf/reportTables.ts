import type {Workout} from '@stridekin/core/api/workouts';
import type {LocalDate} from '@stridekin/core/calendar';
import {formatDate} from '@stridekin/core/dateText';
import {EFFORT_DETAILS} from '@stridekin/core/track/bestEfforts';
import {
  formatDistance,
  formatMinutes,
  formatPace,
  formatStopwatch,
  type Units,
} from '@stridekin/core/units';
import {ACTIVITIES, ACTIVITY_NAMES} from '@stridekin/core/workout/activity';
import {speedOf, tempoOf} from '@stridekin/core/workout/figures';
import {fastestOf} from '@stridekin/core/workout/records';
import {addUp, tallyOf} from '@stridekin/core/workout/totals';
import type {Paper} from './layout/Paper';
import {printable} from './layout/printable';
import {drawTable, type Column} from './layout/table';

interface Training {
  workouts: Workout[];
  units: Units;
}

/** A column of numbers. A cell with nothing to show gets a dash. */
function figures<Row>(
  name: string,
  share: number,
  figureOf: (row: Row) => string | number | null,
): Column<Row> {
  return {name, share, align: 'right', cell: row => `${figureOf(row) || '–'}`};
}

const dateOf = ({date}: {date: LocalDate}) => formatDate(date, 'withYear');

export function drawActivities(paper: Paper, {workouts, units}: Training) {
  const rows = ACTIVITIES.map(type => ({
    type,
    ...addUp(workouts.filter(each => each.type === type).map(tallyOf)),
  })).filter(row => row.count > 0);
  drawTable(paper, 'By activity', rows, [
    {name: 'Activity', share: 1, cell: row => ACTIVITY_NAMES[row.type]},
    figures('Workouts', 1, row => row.count),
    figures(
      'Distance',
      1,
      ({distanceM}) => distanceM && formatDistance(distanceM, units, 1),
    ),
    figures('Time', 1, row => formatMinutes(row.movingS / 60)),
  ]);
}

export function drawBestEfforts(paper: Paper, {workouts, units}: Training) {
  const bests = fastestOf(
    workouts.flatMap(({id: workoutId, date, bestEfforts}) =>
      bestEfforts.map(effort => ({...effort, workoutId, date})),
    ),
  );
  if (bests.length === 0) {
    return;
  }
  drawTable(paper, 'Best efforts in this period', bests, [
    {name: 'Distance', share: 1, cell: row => EFFORT_DETAILS[row.effort].name},
    figures('Time', 1, row => formatStopwatch(row.elapsedS)),
    figures('Pace', 1, row => formatPace(row.distanceM / row.elapsedS, units)),
    figures('Date', 1, dateOf),
  ]);
}

export function drawWorkouts(paper: Paper, {workouts, units}: Training) {
  const activityOf = ({type}: Workout) => ACTIVITY_NAMES[type];
  const titleOf = (row: Workout) => printable(row.title, activityOf(row));

  function distanceOf({distanceM, distanceEstimated}: Workout) {
    const doubt = distanceEstimated ? 'est. ' : '';
    return distanceM && doubt + formatDistance(distanceM, units);
  }

  function paceOf(workout: Workout) {
    const speed = speedOf(workout);
    return speed && tempoOf(workout.type, units).format(speed);
  }

  drawTable(paper, 'Workouts', workouts, [
    {name: 'Date', share: 12, cell: dateOf},
    {name: 'Title', share: 27, cell: titleOf},
    {name: 'Activity', share: 10, cell: activityOf},
    figures('Distance', 13, distanceOf),
    figures('Time', 10, row => formatStopwatch(row.movingS)),
    figures('Pace', 11, paceOf),
    figures('Avg HR', 8, row => row.avgHr),
    figures('Effort', 7, row => row.effort),
  ]);
}
