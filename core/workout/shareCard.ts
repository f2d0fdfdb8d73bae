import {formatDate} from '../dateText';
import {linesWithEndsHidden, routeLines} from '../track/lines';
import type {LatLon} from '../track/types';
import {
  distanceFigure,
  formatStopwatch,
  METRES_PER_UNIT,
  toHeightUnits,
  UNIT_NAMES,
  type Units,
} from '../units';
import type {Activity} from './activity';
import {splitsOf} from './analysis';
import {speedOf, tempoOf} from './figures';
import type {RoutedWorkout} from './routed';

const ROUTE_POINTS = 400;

type StatId =
  'distance' | 'time' | 'tempo' | 'climb' | 'fastest' | 'steps' | 'exercises';

/** Notes and heart rate are not among them, so no card can hold either. */
export type CardPart = StatId | 'title' | 'date' | 'route';

export interface CardStat {
  id: StatId;
  label: string;
  figure: string;
  unit?: string;
  /** Its unit says what it is, so it can do without the label. */
  isObvious?: boolean;
}

export interface CardSplit {
  speedMps: number;
  figure: string;
}

/** All that a template is given to draw. */
export interface CardContent {
  type: Activity;
  title: string | null;
  date: string | null;
  stats: CardStat[];
  lines: LatLon[][];
  splits: CardSplit[];
}

/** Whole, measured splits only: a short last one could pass for the fastest. */
function wholeSplits(routed: RoutedWorkout, units: Units): CardSplit[] {
  const tempo = tempoOf(routed.workout.type, units);
  const measured = routed.route.length > 0 ? splitsOf(routed, units) : [];
  return measured
    .filter(split => split.distanceM > 0.99 * METRES_PER_UNIT[units])
    .filter(split => split.durationS > 0)
    .map(split => split.distanceM / split.durationS)
    .map(speedMps => ({speedMps, figure: tempo.figure(speedMps)}));
}

function statsOf(
  {workout}: RoutedWorkout,
  splits: CardSplit[],
  units: Units,
): CardStat[] {
  const {distanceM, elevGainM, steps} = workout;
  const tempo = tempoOf(workout.type, units);
  const climb = Math.round(toHeightUnits(elevGainM ?? 0, units));
  const fastest = Math.max(...splits.map(split => split.speedMps));
  const done = workout.exercises.filter(exercise => exercise.done).length;
  const candidates = [
    {
      id: 'distance',
      label: workout.distanceEstimated ? 'Estimated' : 'Distance',
      figure: distanceM && distanceFigure(distanceM, units),
      unit: units,
      isObvious: !workout.distanceEstimated,
    },
    {id: 'time', label: 'Time', figure: formatStopwatch(workout.movingS)},
    {
      id: 'tempo',
      label: tempo.name,
      figure: distanceM && tempo.figure(speedOf(workout)),
      unit: tempo.unit,
    },
    {
      id: 'climb',
      label: 'Climb',
      figure: climb,
      unit: UNIT_NAMES[units].height,
    },
    {
      id: 'fastest',
      label: `Best ${units}`,
      figure: splits.length > 1 && tempo.figure(fastest),
      unit: tempo.unit,
    },
    {id: 'steps', label: 'Steps', figure: steps && steps.walk + steps.run},
    {
      id: 'exercises',
      label: workout.type === 'yoga' ? 'Poses' : 'Exercises',
      figure: done,
    },
  ] as const;
  return candidates
    .filter(stat => stat.figure)
    .map(stat => ({...stat, figure: String(stat.figure)}));
}

/** Everything that a card could show of the workout. */
export function cardContentOf(
  routed: RoutedWorkout,
  {units, routeMarginM}: {units: Units; routeMarginM: number},
  hidesEnds: boolean,
): CardContent {
  const {workout, route} = routed;
  const splits = wholeSplits(routed, units);
  return {
    type: workout.type,
    title: workout.title,
    date: formatDate(workout.date, 'withYear'),
    stats: statsOf(routed, splits, units),
    lines: hidesEnds
      ? linesWithEndsHidden(route, routeMarginM, ROUTE_POINTS)
      : routeLines(route, ROUTE_POINTS),
    splits,
  };
}

/** Splits give the pace away, so they go when it does. */
export function narrowedTo(shown: CardPart[], all: CardContent): CardContent {
  return {
    type: all.type,
    title: shown.includes('title') ? all.title : null,
    date: shown.includes('date') ? all.date : null,
    stats: all.stats.filter(stat => shown.includes(stat.id)),
    lines: shown.includes('route') ? all.lines : [],
    splits: shown.includes('tempo') ? all.splits : [],
  };
}
