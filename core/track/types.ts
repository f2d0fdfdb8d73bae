export interface LatLon {
  lat: number;
  lon: number;
}

/** A position as the receiver reports it, before any filtering. */
export interface Fix extends LatLon {
  /** Milliseconds since the epoch. */
  t: number;
  altM: number | null;
  accuracyM: number | null;
}

/** Acceleration in m/s², gravity included. */
export interface MotionSample {
  t: number;
  x: number;
  y: number;
  z: number;
}

export interface HeartRateSample {
  t: number;
  bpm: number;
}

/**
 * One moment of a workout. Running totals travel with each point, so splits,
 * charts and trims agree with what the recorder or the watch measured.
 * Indoors there is no position.
 */
export interface RoutePoint {
  t: number;
  lat: number | null;
  lon: number | null;
  altM: number | null;
  accuracyM: number | null;
  hr: number | null;
  distanceM: number;
  movingS: number;
}

/** Stretches of points in time order, parted by manual pauses and GPS jumps. */
export type Route = RoutePoint[][];

/** Takes a route's points one at a time, in order. */
export type PointListener = (point: RoutePoint, startsStretch: boolean) => void;
