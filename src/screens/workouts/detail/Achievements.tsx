import type {Workout} from '@stridekin/core/api/workouts';
import {isCardio} from '@stridekin/core/plan/sessions';
import type {Plan} from '@stridekin/core/plan/types';
import {weekOn} from '@stridekin/core/plan/weeks';
import {titleOf, weekName} from '@stridekin/core/plan/wording';
import {listInWords} from '@stridekin/core/text';
import {EFFORT_DETAILS} from '@stridekin/core/track/bestEfforts';
import {usePlan} from '../../../api/plan';
import {useRecordsSetBy} from '../../../api/progress';
import {Banner} from '../../../components/Banner';
import {describeMinutesDone} from '../../training/plan/weekWords';

function planProgress(plan: Plan, {id, date}: Workout): string | undefined {
  const session = plan.sessions.find(({workoutId}) => workoutId === id);
  const week = weekOn(plan, date);
  if (!session || !week) {
    return undefined;
  }
  return isCardio(session)
    ? `${weekName(plan, week)}: ${describeMinutesDone(plan, week)}.`
    : `${titleOf(session)} is ticked off in your plan.`;
}

/** What a workout that has just ended did for the plan and the records. */
export function Achievements({workout}: {workout: Workout}) {
  const plan = usePlan().data;
  const records = useRecordsSetBy(workout.id).map(
    effort => EFFORT_DETAILS[effort].name,
  );
  const news = [
    plan && planProgress(plan, workout),
    records.length > 0 && `Your fastest ${listInWords(records)} so far.`,
  ].filter(Boolean);
  return (
    news.length > 0 && (
      <Banner
        tone="good"
        icon="medal"
        title="Well done"
        message={news.join('\n')}
      />
    )
  );
}
