import {plural} from '@stridekin/core/text';
import {distanceFigure} from '@stridekin/core/units';
import {coversDistance, type Activity} from '@stridekin/core/workout/activity';
import type {Period} from '@stridekin/core/workout/periods';
import {addUp, tallyOf, type Tally} from '@stridekin/core/workout/totals';
import {useYearTallies} from '../../../api/progress';
import {useWorkoutsBetween} from '../../../api/workouts';
import {Banner} from '../../../components/Banner';
import {Figures} from '../../../components/Figures';
import {Loaded} from '../../../components/Loaded';
import {useAthlete} from '../../../contexts/AthleteContext';
import {PeriodChart} from './PeriodChart';

interface PeriodTotalsProps {
  period: Period;
  /** Without one, all types count. */
  type?: Activity;
}

const timeFigure = (minutes: number) =>
  minutes < 120
    ? {value: minutes.toFixed(0), label: 'Minutes'}
    : {value: (minutes / 60).toFixed(1), label: 'Hours'};

function Totals({
  period,
  type,
  tallies,
}: PeriodTotalsProps & {tallies: Tally[]}) {
  const {units} = useAthlete();
  const counted = tallies.filter(tally => !type || tally.type === type);
  const {count, distanceM, movingS} = addUp(counted);
  return (
    <>
      <Figures
        figures={[
          {value: String(count), label: count === 1 ? 'Workout' : 'Workouts'},
          {value: distanceFigure(distanceM, units, 1), label: units},
          timeFigure(movingS / 60),
        ]}
      />
      <PeriodChart
        key={`${period.from} ${period.to}`}
        period={period}
        tallies={counted}
        // Only time compares a ride with a run, or with yoga.
        measure={type && coversDistance(type) ? 'distance' : 'time'}
      />
    </>
  );
}

function TotalsByDay(props: PeriodTotalsProps) {
  const read = useWorkoutsBetween(props.period.from, props.period.to);
  const lockedCount = read.data?.filter(workout => workout.locked).length ?? 0;
  return (
    <>
      <Loaded query={read}>
        {workouts => <Totals {...props} tallies={workouts.map(tallyOf)} />}
      </Loaded>
      {lockedCount > 0 && (
        <Banner
          icon="lock"
          message={`The distance and time of ${plural(lockedCount, 'locked workout')} are left out here. Year totals include them.`}
        />
      )}
    </>
  );
}

function TotalsByMonth(props: PeriodTotalsProps) {
  return (
    <Loaded query={useYearTallies(props.period)}>
      {tallies => <Totals {...props} tallies={tallies} />}
    </Loaded>
  );
}

export function PeriodTotals(props: PeriodTotalsProps) {
  return props.period.span === 'year' ? (
    <TotalsByMonth {...props} />
  ) : (
    <TotalsByDay {...props} />
  );
}
