import {fitnessOf} from '@stridekin/core/fitness/paces';
import {raceTimeAt, vdotOf} from '@stridekin/core/fitness/vdot';
import {planOn, splitOffArchive} from '@stridekin/core/plan/adapt/advance';
import {targetOf} from '@stridekin/core/plan/wording';
import {day, MONDAY, planFor, workoutOn} from '../plan/athletes';

const seconds = time =>
  time.split(':').reduce((total, part) => total * 60 + Number(part), 0);

const fiveK = time => ({distanceM: 5000, elapsedS: seconds(time)});
const raceOn = (date, time) => ({id: 'race', date, ...fiveK(time)});
const runOn = (date, time, effort, type = 'run') =>
  workoutOn(date, {type, effort, bestEfforts: [fiveK(time)]});

const fitnessWith = (evidence, today = day(6)) =>
  fitnessOf(planOn({...planFor(), ...evidence}, today), today);

it.each([
  [30, '30:40', '63:46', '2:21:04', '4:49:17'],
  [40, '24:08', '50:03', '1:50:59', '3:49:45'],
  [50, '19:57', '41:21', '1:31:35', '3:10:49'],
  [60, '17:03', '35:22', '1:18:09', '2:43:25'],
])('VDOT %i meets Daniels’ table within 0.2%%', (vdot, ...times) => {
  [5000, 10_000, 21_097.5, 42_195].forEach((distanceM, index) => {
    const published = seconds(times[index]);
    expect(Math.abs(raceTimeAt(vdot, distanceM) / published - 1)).toBeLessThan(
      0.002,
    );
    expect(vdotOf(distanceM, published)).toBeCloseTo(vdot, 0);
  });
});

describe('paces', () => {
  it('are words until there is data, and then the athlete’s own', () => {
    const {paces} = fitnessWith({race: raceOn(MONDAY, '19:57')});
    const tempo = {effort: 'threshold'};
    expect(targetOf(tempo, null, 'km')).toBe('Comfortably hard');
    expect(targetOf(tempo, paces, 'km')).toBe('4:15–4:28 /km');
    expect(targetOf(tempo, paces, 'mi')).toBe('6:51–7:11 /mi');
  });

  it.each([
    ['an easy run', runOn(day(1), '33:00', 4)],
    ['an unrated run', runOn(day(1), '33:00', null)],
    ['intervals with their recoveries', runOn(day(3), '29:00', 9)],
    ['a tiring long run', runOn(day(6), '33:00', 8)],
    ['a hard ride', runOn(day(2), '15:00', 9, 'cycle')],
    ['a run with a bus ride in it', runOn(day(2), '9:00', 9)],
  ])('are not set by %s', (_, run) => {
    expect(fitnessWith({workouts: [run]})).toBeNull();
  });

  it('come from a run at race effort, and no easy run lowers them', () => {
    const workouts = [runOn(MONDAY, '24:08', 9), runOn(day(1), '33:00', 3)];
    expect(fitnessWith({workouts}).vdot).toBeCloseTo(40, 0);
  });

  it('tell intervals from a race effort after both have left the plan', () => {
    const monthsAfter = run => {
      const plan = planOn({...planFor(), workouts: [run]}, day(70));
      return fitnessOf(splitOffArchive(plan).recent, day(70));
    };
    expect(monthsAfter(runOn(day(3), '24:08', 9))).toBeNull();
    expect(monthsAfter(runOn(day(2), '24:08', 9)).vdot).toBeCloseTo(40, 0);
  });

  it('rise with any run that beats them', () => {
    const race = raceOn(MONDAY, '30:40');
    const workouts = [runOn(day(2), '24:08', null)];
    expect(fitnessWith({race, workouts}).vdot).toBeCloseTo(40, 0);
  });

  it('follow a newer, slower race', () => {
    const race = raceOn(day(5), '30:40');
    const workouts = [runOn(MONDAY, '24:08', 9)];
    expect(fitnessWith({race, workouts}).vdot).toBeCloseTo(30, 0);
  });

  it('fade with age, and lapse after a year', () => {
    const aged = days =>
      fitnessWith({race: raceOn(day(-days), '24:08')}, MONDAY);
    expect(aged(200).vdot).toBeLessThan(aged(10).vdot - 1);
    expect(aged(366)).toBeNull();
  });
});
