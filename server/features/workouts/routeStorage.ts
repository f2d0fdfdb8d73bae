import {constants, deflateRawSync, inflateRawSync} from 'node:zlib';
import type {Workout} from '@stridekin/core/api/workouts';
import {sum} from '@stridekin/core/numbers';
import {
  decodeRoute,
  encodeRoute,
  type EncodedRoute,
} from '@stridekin/core/track/routeCodec';
import type {Route} from '@stridekin/core/track/types';
import type {Database} from '../../db/database';

/** Plain data, so that it can go to and from a worker thread. */
export interface PackedWorkout {
  workout: Workout;
  deflatedRoute: Uint8Array | null;
}

// Twice as quick as the default level, for 7% more bytes.
const QUICKLY = {level: constants.Z_BEST_SPEED};

export function deflateRoute(route: Route): Uint8Array | null {
  return route.length > 0
    ? deflateRawSync(JSON.stringify(encodeRoute(route)), QUICKLY)
    : null;
}

const inflate = (deflated: Uint8Array): EncodedRoute =>
  JSON.parse(inflateRawSync(deflated).toString());

export const inflateRoute = (deflated: Uint8Array): Route =>
  decodeRoute(inflate(deflated));

export const encodedRouteOf = ({deflatedRoute}: PackedWorkout) =>
  deflatedRoute && inflate(deflatedRoute);

export const pointCount = (packed: PackedWorkout) =>
  sum(encodedRouteOf(packed)?.stretches ?? []);

export async function withRoute(
  db: Database,
  workout: Workout,
): Promise<PackedWorkout> {
  if (!workout.routeId) {
    return {workout, deflatedRoute: null};
  }
  const row = await db
    .selectFrom('routes')
    .select('deflated')
    .where('workoutId', '=', workout.id)
    .executeTakeFirst();
  return {workout, deflatedRoute: row?.deflated ?? null};
}

export function routeUpsert(
  db: Database,
  workoutId: string,
  deflated: Uint8Array,
) {
  return db
    .insertInto('routes')
    .values({workoutId, deflated})
    .onConflict(known =>
      known
        .column('workoutId')
        .doUpdateSet(({ref}) => ({deflated: ref('excluded.deflated')})),
    );
}
