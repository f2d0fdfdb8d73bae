import {
  LONGEST_WORKOUT_S,
  uploadWorkout,
  type WorkoutUpload,
} from '@stridekin/core/api/workouts';
import {isoAt} from '@stridekin/core/clock';
import {appendTo, endsOf} from '@stridekin/core/track/points';
import {encodeRoute} from '@stridekin/core/track/routeCodec';
import type {Route} from '@stridekin/core/track/types';
import {coversDistance} from '@stridekin/core/workout/activity';
import {saveWorkout} from '../../api/workoutWrites';
import {Failure} from '../Failure';
import type {Session} from '../Session';
import {StorageFailure} from '../storage/Shelf';
import type {Journal} from './Journal';
import {Recording} from './Recording';

/** The route is not held in memory while recording, so it is replayed here. */
async function uploadOf(
  journal: Journal,
  deviceId: string,
): Promise<WorkoutUpload> {
  const {id, activity, title, startT, timeZone} = journal.setup;
  const route: Route = [];
  const recording = new Recording(journal.setup, appendTo(route));
  await journal.replay(entry => recording.apply(entry));

  const status = recording.status(endsOf(route)?.last.t ?? startT);
  const {distanceM, steps} = status;
  const hasRoute = coversDistance(activity) || status.avgHr !== null;
  return {
    id,
    type: activity,
    title,
    startAt: isoAt(startT),
    timeZone,
    deviceId,
    durationS: Math.min(status.elapsedS, LONGEST_WORKOUT_S),
    movingS: Math.min(status.movingS, LONGEST_WORKOUT_S),
    distanceM: distanceM || null,
    distanceEstimated:
      activity === 'treadmill' && !status.console && distanceM > 0,
    consoleDistanceM: status.console?.distanceM,
    exercises: status.exercises,
    steps: steps.walk + steps.run > 0 ? steps : null,
    route: hasRoute ? encodeRoute(route) : null,
  };
}

/** Resolves once the workout is safe: in the outbox, or else on the server. */
export async function saveRecording(session: Session, journal: Journal) {
  const upload = await uploadOf(journal, session.device.info.id);
  try {
    await saveWorkout(session.outbox, upload);
  } catch (error) {
    if (!(error instanceof StorageFailure)) {
      throw error;
    }
    await session.api.call(uploadWorkout, {body: upload}).catch(() => {
      throw new Failure(
        'There is no room to save this workout yet. Free up some space or go online, then finish again.',
      );
    });
    session.refresh();
  }
}
