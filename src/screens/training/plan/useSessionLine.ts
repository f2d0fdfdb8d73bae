import {fitnessOf} from '@stridekin/core/fitness/paces';
import type {Plan, PlannedSession} from '@stridekin/core/plan/types';
import {summaryOf} from '@stridekin/core/plan/wording';
import {describeWorkout} from '@stridekin/core/workout/figures';
import {useAthlete} from '../../../contexts/AthleteContext';

/** What the athlete did in a session, or else what it asks for. */
export function useSessionLine(plan: Plan) {
  const {units} = useAthlete();
  return (session: PlannedSession) => {
    const workout = plan.workouts.find(({id}) => id === session.workoutId);
    return workout
      ? describeWorkout(workout, units)
      : summaryOf(session, fitnessOf(plan, plan.asOf)?.paces ?? null, units);
  };
}
