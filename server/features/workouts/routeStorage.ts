import {constants, deflateRawSync, inflateRawSync} from 'node:zlib';
import {
  decodeRoute,
  encodeRoute,
  type EncodedRoute,
} from '@stridekin/core/track/routeCodec';
import type {Route} from '@stridekin/core/track/types';
import type {Database} from '../../db/database';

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

export async function findEncodedRoute(db: Database, workoutId: string) {
  const row = await db
    .selectFrom('routes')
    .select('deflated')
    .where('workoutId', '=', workoutId)
    .executeTakeFirst();
  return row ? inflate(row.deflated) : null;
}

/** Empty when the workout has none. */
export async function findRoute(db: Database, workoutId: string) {
  const encoded = await findEncodedRoute(db, workoutId);
  return encoded ? decodeRoute(encoded) : [];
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
