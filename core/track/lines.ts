import {metresBetween} from './geo';
import {positionOf} from './points';
import {simplifyLines} from './simplify';
import type {LatLon, Route} from './types';

const HIDDEN_RADIUS_M = 200;
const DEFAULT_MAX_POINTS = 1000;

function positionsOf(route: Route): LatLon[][] {
  return route.map(stretch =>
    stretch.flatMap(point => positionOf(point) ?? []),
  );
}

function drawable(lines: LatLon[][], maxPoints: number): LatLon[][] {
  const longEnough = lines.filter(line => line.length > 1);
  return simplifyLines(longEnough, maxPoints);
}

/** One simplified line for each stretch that has positions. */
export function routeLines(
  route: Route,
  maxPoints = DEFAULT_MAX_POINTS,
): LatLon[][] {
  return drawable(positionsOf(route), maxPoints);
}

/**
 * Lines for other people's eyes: without any point within 200 m plus the
 * margin of the start or the end, also where the route passes them midway.
 */
export function linesWithEndsHidden(
  route: Route,
  marginM: number,
  maxPoints = DEFAULT_MAX_POINTS,
): LatLon[][] {
  const stretches = positionsOf(route);
  const places = stretches.flat();
  const ends = [...places.slice(0, 1), ...places.slice(-1)];
  const isHidden = (place: LatLon) =>
    ends.some(end => metresBetween(end, place) <= HIDDEN_RADIUS_M + marginM);

  const lines: LatLon[][] = [];
  for (const stretch of stretches) {
    let line: LatLon[] | null = null;
    for (const place of stretch) {
      if (isHidden(place)) {
        line = null;
      } else if (line) {
        line.push(place);
      } else {
        line = [place];
        lines.push(line);
      }
    }
  }
  return drawable(lines, maxPoints);
}
