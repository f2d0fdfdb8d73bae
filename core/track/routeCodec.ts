import {z} from 'zod';
import {sum} from '../numbers';
import {HEART_RATE_RANGE} from './HeartRateLog';
import {
  MAX_PACKED_LENGTH,
  packIntegers,
  unpackIntegers,
} from './packedIntegers';
import {pointsOf, thin} from './points';
import type {Route, RoutePoint} from './types';

/** Nearly three days at a point a second. */
export const MAX_ROUTE_POINTS = 250_000;
const MAX_STRETCHES = 10_000;

interface Column {
  /** Values are stored as whole multiples of 1 / scale. */
  scale: number;
  min: number;
  max: number;
  /** Changes at a steady rate, so the change of each delta is stored. */
  steady?: boolean;
  /** Always known, and never falls. */
  rising?: boolean;
}

const TOTAL = {min: 0, steady: true, rising: true};

const COLUMNS: Record<keyof RoutePoint, Column> = {
  t: {...TOTAL, scale: 1, max: Date.UTC(2200, 0)},
  distanceM: {...TOTAL, scale: 10, max: 10_000_000},
  movingS: {...TOTAL, scale: 10, max: 10_000_000},
  lat: {scale: 1e6, min: -90, max: 90, steady: true},
  lon: {scale: 1e6, min: -180, max: 180, steady: true},
  altM: {scale: 10, min: -1000, max: 10_000},
  accuracyM: {scale: 1, min: 0, max: 10_000},
  hr: {scale: 1, ...HEART_RATE_RANGE},
};

// Several times quicker than `point[name]`.
const READERS: Record<keyof RoutePoint, (point: RoutePoint) => number | null> =
  {
    t: point => point.t,
    distanceM: point => point.distanceM,
    movingS: point => point.movingS,
    lat: point => point.lat,
    lon: point => point.lon,
    altM: point => point.altM,
    accuracyM: point => point.accuracyM,
    hr: point => point.hr,
  };

const columnField = z.string().max(MAX_ROUTE_POINTS * MAX_PACKED_LENGTH);

/** Checks the shape only; `decodeRoute` checks what the columns hold. */
export const encodedRouteSchema = z.object({
  version: z.literal(1),
  /** The number of points in each stretch. */
  stretches: z.array(z.int().min(1).max(MAX_ROUTE_POINTS)).max(MAX_STRETCHES),
  t: columnField,
  distanceM: columnField,
  movingS: columnField,
  lat: columnField.optional(),
  lon: columnField.optional(),
  altM: columnField.optional(),
  accuracyM: columnField.optional(),
  hr: columnField.optional(),
});

export type EncodedRoute = z.infer<typeof encodedRouteSchema>;

/** Its message can be shown to whoever sent the route. */
export class MalformedRouteError extends Error {}

function isPossible(value: number | null, {min, max}: Column): value is number {
  return value !== null && value >= min && value <= max;
}

function encodeColumn(points: RoutePoint[], name: keyof RoutePoint): string {
  const column = COLUMNS[name];
  const {scale, steady, rising} = column;
  let previous = 0;
  let expectedDelta = 0;
  const read = READERS[name];
  const surprises: (number | null)[] = [];
  for (const point of points) {
    const value = read(point);
    const isKnown = isPossible(value, column);
    if (!isKnown && !rising) {
      surprises.push(null);
      continue;
    }
    const scaled = isKnown ? Math.round(value * scale) : previous;
    const delta = rising ? Math.max(0, scaled - previous) : scaled - previous;
    surprises.push(delta - expectedDelta);
    previous += delta;
    expectedDelta = steady ? delta : 0;
  }
  return packIntegers(surprises);
}

function decodeColumn(text: string, name: keyof RoutePoint, count: number) {
  const column = COLUMNS[name];
  const {scale, steady, rising} = column;
  const refusal = (fault: string) =>
    new MalformedRouteError(`The route's ${name} column ${fault}.`);
  const surprises = unpackIntegers(text, count);
  if (!surprises || (rising && surprises.includes(null))) {
    throw refusal('does not hold one value for each point');
  }
  let previous = 0;
  let expectedDelta = 0;
  return surprises.map(surprise => {
    if (surprise === null) {
      return null;
    }
    const delta = expectedDelta + surprise;
    previous += delta;
    expectedDelta = steady ? delta : 0;
    const value = previous / scale;
    if (!isPossible(value, column)) {
      throw refusal('holds an impossible value');
    }
    if (rising && delta < 0) {
      throw refusal('runs backwards');
    }
    return value;
  });
}

function withWholePosition(point: RoutePoint): RoutePoint {
  const isWhole =
    isPossible(point.lat, COLUMNS.lat) === isPossible(point.lon, COLUMNS.lon);
  return isWhole ? point : {...point, lat: null, lon: null};
}

/** Joins the stretches past the limit, and drops surplus points evenly. */
function withinLimits(route: Route): Route {
  const stretches = route.filter(stretch => stretch.length > 0);
  if (stretches.length > MAX_STRETCHES) {
    stretches.push(pointsOf(stretches.splice(MAX_STRETCHES - 1)));
  }
  const count = sum(stretches.map(stretch => stretch.length));
  if (count <= MAX_ROUTE_POINTS) {
    return stretches;
  }
  const every = Math.ceil(count / (MAX_ROUTE_POINTS - 2 * MAX_STRETCHES));
  return stretches.map(stretch => thin(stretch, every));
}

/**
 * A faulty sensor must not cost a workout, so an impossible reading is stored
 * as unknown, and a total that falls is held level.
 */
export function encodeRoute(route: Route): EncodedRoute {
  const stretches = withinLimits(route);
  const points = pointsOf(stretches).map(withWholePosition);
  const encoded: EncodedRoute = {
    version: 1,
    stretches: stretches.map(stretch => stretch.length),
    t: encodeColumn(points, 't'),
    distanceM: encodeColumn(points, 'distanceM'),
    movingS: encodeColumn(points, 'movingS'),
  };
  for (const name of ['lat', 'lon', 'altM', 'accuracyM', 'hr'] as const) {
    if (points.some(point => point[name] !== null)) {
      encoded[name] = encodeColumn(points, name);
    }
  }
  return encoded;
}

/** Takes a value that passed the schema. Throws `MalformedRouteError`. */
export function decodeRoute(encoded: EncodedRoute): Route {
  const count = sum(encoded.stretches);
  if (count > MAX_ROUTE_POINTS) {
    throw new MalformedRouteError(
      `A route can have up to ${MAX_ROUTE_POINTS} points.`,
    );
  }
  const column = (name: keyof RoutePoint) => {
    const text = encoded[name];
    return text === undefined ? [] : decodeColumn(text, name, count);
  };
  const t = column('t');
  const lat = column('lat');
  const lon = column('lon');
  const altM = column('altM');
  const accuracyM = column('accuracyM');
  const hr = column('hr');
  const distanceM = column('distanceM');
  const movingS = column('movingS');

  const points = t.map((time, at) => ({
    t: time ?? 0,
    lat: lat[at] ?? null,
    lon: lon[at] ?? null,
    altM: altM[at] ?? null,
    accuracyM: accuracyM[at] ?? null,
    hr: hr[at] ?? null,
    distanceM: distanceM[at] ?? 0,
    movingS: movingS[at] ?? 0,
  }));
  if (points.some(point => (point.lat === null) !== (point.lon === null))) {
    throw new MalformedRouteError('The route has half of a position.');
  }

  let end = 0;
  return encoded.stretches.map(length => {
    end += length;
    return points.slice(end - length, end);
  });
}
