import {
  LONGEST_WORKOUT_S,
  TOO_LONG,
  type WorkoutUpload,
} from '@stridekin/core/api/workouts';
import {endsOf, secondsBetween} from '@stridekin/core/track/points';
import {
  decodeRoute,
  MalformedRouteError,
  type EncodedRoute,
} from '@stridekin/core/track/routeCodec';
import type {Route} from '@stridekin/core/track/types';
import type {Arrival} from '@stridekin/core/workout/arrival';
import {badRequest} from '../../http/errors';
import type {Caller} from '../auth/accessTokens';

function decodeOrRefuse(encoded: EncodedRoute): Route {
  try {
    return decodeRoute(encoded);
  } catch (error) {
    throw error instanceof MalformedRouteError
      ? badRequest(error.message)
      : error;
  }
}

/** Reads an upload from a phone or a paired watch. */
export function arrivalOf(upload: WorkoutUpload, caller: Caller): Arrival {
  const route = upload.route ? decodeOrRefuse(upload.route) : [];
  const ends = endsOf(route);
  if (ends && secondsBetween(ends.first, ends.last) > LONGEST_WORKOUT_S) {
    throw badRequest(TOO_LONG);
  }
  return {
    ...upload,
    route,
    userId: caller.user.id,
    source: caller.tokenKind === 'watch' ? 'watch' : 'phone',
    deviceId: upload.deviceId ?? caller.tokenId,
  };
}
