import type {PlannedSession} from '@stridekin/core/plan/types';
import type {Activity} from '@stridekin/core/workout/activity';

const HABIT_WORKOUTS = 10;

/** What is due today, or else what the athlete has lately done most. */
export function likelyActivity(
  due: Pick<PlannedSession, 'type'>[],
  newestFirst: {type: Activity}[],
): Activity {
  const planned = due[0]?.type;
  if (planned && planned !== 'rest') {
    return planned;
  }
  const recent = newestFirst.slice(0, HABIT_WORKOUTS).map(({type}) => type);
  const timesOf = (type: Activity) =>
    recent.filter(each => each === type).length;
  return recent.reduce(
    (most, type) => (timesOf(type) > timesOf(most) ? type : most),
    recent[0] ?? 'run',
  );
}
