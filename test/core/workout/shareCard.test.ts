import {metresBetween} from '@stridekin/core/track/geo';
import {workoutFrom} from '@stridekin/core/workout/arrival';
import {cardContentOf, narrowedTo} from '@stridekin/core/workout/shareCard';
import {anArrival} from '../../support/workouts';

const ATHLETE = {units: 'km', routeMarginM: 120};

const cardOf = (arrival, athlete = {}, hidesEnds = true) =>
  cardContentOf(workoutFrom(arrival), {...ATHLETE, ...athlete}, hidesEnds);

const readings = ({stats}) =>
  stats.map(({label, figure, unit}) => [label, figure, unit].join(' ').trim());

test('5 km in 25:00 reads as 3.11 mi at 8:03', () => {
  const card = cardOf(anArrival(), {units: 'mi'});
  expect(readings(card).slice(0, 3)).toEqual([
    'Distance 3.11 mi',
    'Time 25:00',
    'Pace 8:03 /mi',
  ]);
  expect(card.splits).toHaveLength(3);
});

test('a workout offers only the stats that it has', () => {
  const exercises = [
    {name: 'Tree', done: true},
    {name: 'Crow', done: false},
  ];
  const yoga = anArrival({type: 'yoga', distanceM: null, route: [], exercises});
  expect(readings(cardOf(yoga))).toEqual(['Time 25:00', 'Poses 1']);
});

test('an estimated distance says so', () => {
  const indoors = {type: 'treadmill', distanceEstimated: true, route: []};
  expect(readings(cardOf(anArrival(indoors)))[0]).toBe('Estimated 5.00 km');
});

test('the route keeps 200 m and the athlete’s margin from its ends', () => {
  const arrival = anArrival();
  const nearest = ({lines}) =>
    Math.min(...lines.flat().map(at => metresBetween(at, arrival.route[0][0])));
  expect(nearest(cardOf(arrival))).toBeGreaterThan(320);
  expect(nearest(cardOf(arrival, {}, false))).toBeLessThan(1);
});

test('a pause leaves a gap in the route', () => {
  const [lap] = anArrival().route;
  const paused = anArrival({route: [lap.slice(0, 60), lap.slice(80)]});
  expect(cardOf(paused).lines).toHaveLength(2);
});

test('what is switched off does not reach a template', () => {
  expect(narrowedTo(['time'], cardOf(anArrival({hr: 150})))).toEqual({
    type: 'run',
    title: null,
    date: null,
    stats: [{id: 'time', label: 'Time', figure: '25:00'}],
    lines: [],
    splits: [],
  });
});
