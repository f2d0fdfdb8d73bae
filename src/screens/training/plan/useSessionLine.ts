import {fitnessOf} from '@stridekin/core/fitness/paces';
import {describeExpectedDistance} from '@stridekin/core/fitness/sessionDistance';
import type {Plan, PlannedSession} from '@stridekin/core/plan/types';
import {summaryOf} from '@stridekin/core/plan/wording';
import {capitalise} from '@stridekin/core/text';
import {describeWorkout} from '@stridekin/core/workout/figures';
import {useAthlete} from '../../../contexts/AthleteContext';

/** What the athlete did in a session, or else what it asks for. */
export function useSessionLine(plan: Plan) {
  const {units} = useAthlete();
  return (session: PlannedSession) => {
    const workout = plan.workouts.find(({id}) => id === session.workoutId);
    if (workout) {
      return describeWorkout(workout, units);
    }
    const paces = fitnessOf(plan, plan.asOf)?.paces ?? null;
    const summary = summaryOf(session, paces, units);
    const distance =
      !session.repeats && describeExpectedDistance([session], paces, units);
    return distance ? `${capitalise(distance)} at ${summary}` : summary;
  };
}
