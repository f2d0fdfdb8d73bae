import type {Briefing} from '@stridekin/core/api/watch';
import {titleOf} from '@stridekin/core/plan/wording';
import {formatMinutes} from '@stridekin/core/units';
import {ACTIVITY_NAMES, type Activity} from '@stridekin/core/workout/activity';
import {plannedWorkout} from '../../tasks/recording/plannedWorkout';
import type {WorkoutRequest} from '../../tasks/recording/types';

interface Offer {
  name: string;
  detail: string;
  request: WorkoutRequest;
}

const ON_THE_WRIST: Activity[] = ['run', 'walk', 'treadmill', 'cycle', 'trek'];

const FREE_WORKOUTS = ON_THE_WRIST.map(activity => ({
  name: ACTIVITY_NAMES[activity],
  detail: 'Tap to start',
  request: {activity},
}));

/** What can be started: today's session outdoors or indoors, then the rest. */
export function offersOf({wearer, session, paces}: Briefing): Offer[] {
  if (!session) {
    return FREE_WORKOUTS;
  }
  const request = plannedWorkout(session, paces, wearer.units);
  const today = {
    name: titleOf(session),
    detail: `Today · ${formatMinutes(session.targetMin)}`,
  };
  return [
    {...today, request},
    {...today, request: {...request, activity: 'treadmill'}},
    ...FREE_WORKOUTS,
  ];
}

/** Names an offer, so that the choice holds when a session arrives or goes. */
export const keyOf = ({name, request}: Offer) => `${name}/${request.activity}`;
