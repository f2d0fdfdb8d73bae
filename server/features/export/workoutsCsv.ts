import type {Workout} from '@stridekin/core/api/workouts';
import {formatMoment} from '@stridekin/core/dateText';
import {
  distanceFigure,
  toHeightUnits,
  UNIT_NAMES,
  type Units,
} from '@stridekin/core/units';
import {stringify} from 'csv-stringify/sync';

type Cell = string | number | null;

/** A title such as "=1+1" must not become a formula in a spreadsheet. */
const FOR_SPREADSHEETS = {escape_formulas: true, quoted_match: /[;\t]/};

function columnsIn(units: Units): Record<string, (workout: Workout) => Cell> {
  return {
    date: ({date}) => date,
    start_time: ({startAt, timeZone}) =>
      formatMoment(Date.parse(startAt), timeZone, 'time'),
    time_zone: ({timeZone}) => timeZone,
    type: ({type}) => type,
    title: ({title}) => title,
    [`distance_${units}`]: ({distanceM}) =>
      distanceM && distanceFigure(distanceM, units, 3),
    distance_estimated: workout => (workout.distanceEstimated ? 'yes' : 'no'),
    moving_s: ({movingS}) => movingS,
    elapsed_s: ({durationS}) => durationS,
    [`ascent_${UNIT_NAMES[units].height}`]: ({elevGainM}) =>
      elevGainM && Math.round(toHeightUnits(elevGainM, units)),
    avg_hr: ({avgHr}) => avgHr,
    max_hr: ({maxHr}) => maxHr,
    effort: ({effort}) => effort,
    source: ({source}) => source,
    notes: ({notes}) => notes,
    id: ({id}) => id,
  };
}

export async function* workoutsCsv(
  batches: AsyncIterable<Workout[]>,
  units: Units,
) {
  const columns = columnsIn(units);
  const cells = Object.values(columns);
  // Without the byte order mark, Excel misreads accented letters.
  yield stringify([Object.keys(columns)], {bom: true});
  for await (const workouts of batches) {
    const rows = workouts.map(workout => cells.map(cell => cell(workout)));
    yield stringify(rows, FOR_SPREADSHEETS);
  }
}
