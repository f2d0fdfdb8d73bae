import type {Paces} from '@stridekin/core/fitness/paces';
import {cueOfExercise} from '@stridekin/core/plan/exerciseCues';
import {mainEffortOf, stepsOf} from '@stridekin/core/plan/steps';
import type {PlannedSession} from '@stridekin/core/plan/types';
import {speedsFor, targetOf, titleOf} from '@stridekin/core/plan/wording';
import type {Units} from '@stridekin/core/units';
import {coversDistance} from '@stridekin/core/workout/activity';
import {Failure} from '../Failure';
import {spokenEffort, spokenPaceRange} from './spoken';
import type {GuidedStep, WorkoutRequest} from './types';

/** A planned session as steps to follow, worded for the screen and the voice. */
export function plannedWorkout(
  session: PlannedSession,
  paces: Paces | null,
  units: Units,
): WorkoutRequest {
  const activity = session.type;
  if (activity === 'rest') {
    throw new Failure('A rest day has nothing to record.');
  }
  const workEffort = session.repeats && mainEffortOf(session);
  const steps = stepsOf(session).map((step): GuidedStep => {
    const speeds = speedsFor(step.effort, paces);
    const target = targetOf(step, paces, units);
    const aim = speeds
      ? `Aim for ${spokenPaceRange(speeds, units)}.`
      : `${spokenEffort(target)}.`;
    const howTo = cueOfExercise(step.label);
    return {
      label: step.label,
      seconds: step.seconds,
      target: howTo ? `${howTo} ${target}.` : target,
      cue: howTo ? `${howTo} ${aim}` : aim,
      speeds: speeds ?? undefined,
      exercise: coversDistance(activity) ? undefined : step.label,
      isWork: step.effort === workEffort,
    };
  });
  return {activity, title: titleOf(session), steps};
}
