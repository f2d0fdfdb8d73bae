import type {LocalDate} from '@stridekin/core/calendar';
import {formatDate} from '@stridekin/core/dateText';
import {between} from '@stridekin/core/plan/sessions';
import {plural} from '@stridekin/core/text';
import {coversDistance, type Activity} from '@stridekin/core/workout/activity';
import {barsOf, periodOf, type Period} from '@stridekin/core/workout/periods';
import {tallyOf} from '@stridekin/core/workout/totals';
import {useYearTallies} from '../../../api/progress';
import {useWorkoutsBetween} from '../../../api/workouts';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Loaded, NotLoaded} from '../../../components/Loaded';
import {WorkoutRow} from '../history/WorkoutRow';
import {TotalsChart} from './TotalsChart';

interface PeriodTotalsProps {
  period: Period;
  /** Without one, all types count. */
  type?: Activity;
  onOpen(period: Period): void;
}

/** Only time compares a ride with a run, or with yoga. */
const measureOf = (type?: Activity) =>
  type && coversDistance(type) ? 'distance' : 'time';

const ofType = <Item extends {type: Activity}>(
  items: Item[],
  type?: Activity,
) => items.filter(item => !type || item.type === type);

function TotalsByDay({period, type}: PeriodTotalsProps) {
  const read = useWorkoutsBetween(period.from, period.to);
  if (!read.data) {
    return <NotLoaded {...read} part="Your totals" />;
  }
  const workouts = ofType(read.data, type);
  const lockedCount = workouts.filter(workout => workout.locked).length;
  return (
    <>
      <TotalsChart
        span={period.span}
        bars={barsOf(period, workouts.map(tallyOf))}
        measure={measureOf(type)}
        renderChosen={date =>
          between(workouts, date).map(workout => (
            <WorkoutRow key={workout.id} workout={workout} />
          ))
        }
      />
      {lockedCount > 0 && (
        <Banner
          icon="lock"
          message={`The distance and time of ${plural(lockedCount, 'locked workout')} are left out here. Year totals include them.`}
        />
      )}
    </>
  );
}

function TotalsByMonth({period, type, onOpen}: PeriodTotalsProps) {
  const linkTo = (month: LocalDate) => (
    <Button
      kind="outline"
      label={`Open ${formatDate(month, 'month')}`}
      onPress={() => onOpen(periodOf('month', month))}
    />
  );
  return (
    <Loaded query={useYearTallies(period)} part="Your totals">
      {tallies => (
        <TotalsChart
          span="year"
          bars={barsOf(period, ofType(tallies, type))}
          measure={measureOf(type)}
          renderChosen={linkTo}
        />
      )}
    </Loaded>
  );
}

/** A year leads to its months and a day to its workouts, however long ago. */
export function PeriodTotals(props: PeriodTotalsProps) {
  return props.period.span === 'year' ? (
    <TotalsByMonth {...props} />
  ) : (
    <TotalsByDay {...props} />
  );
}
