import {sum} from '../numbers';
import {METRES_PER_UNIT, type Units} from '../units';
import {positionOf} from './points';
import {simplifyLines} from './simplify';
import {Slicer} from './slices';
import {toSplit, type Split} from './splits';
import type {LatLon, RoutePoint} from './types';

export const MAX_TRACE_POINTS = 400;
const POINTS_AFTER_SIMPLIFYING = 250;

/** Each line keeps its two ends, so the oldest go when there are more. */
const MAX_LINES = 150;

/**
 * The route so far, for the live map. It stays small by giving up its
 * gentlest bends whenever it fills.
 */
export class LiveTrace {
  /** Each whole kilometre or mile so far. A new array when one is added. */
  splits: Split[] = [];

  private readonly slicer: Slicer;
  private kept: LatLon[][] = [];
  private count = 0;
  private isLineOpen = false;

  constructor(units: Units) {
    this.slicer = new Slicer(
      {along: 'distanceM', length: METRES_PER_UNIT[units], count: Infinity},
      slice => {
        this.splits = [...this.splits, toSplit(slice)];
      },
    );
  }

  add(point: RoutePoint, startsStretch: boolean) {
    this.slicer.add(point, startsStretch);
    if (startsStretch) {
      this.isLineOpen = false;
    }
    const place = positionOf(point);
    if (place) {
      this.extend(place);
    }
  }

  /**
   * A line for each stretch. Points become final some seconds late, so give
   * the engine's current position as `tip`, unless it is paused.
   */
  lines(tip: LatLon | null = null): LatLon[][] {
    const lines = this.kept.map(line => [...line]);
    if (tip && this.isLineOpen) {
      lines[lines.length - 1]?.push(tip);
    }
    return lines;
  }

  private extend(place: LatLon) {
    if (!this.isLineOpen) {
      this.kept.push([]);
      this.isLineOpen = true;
    }
    this.kept[this.kept.length - 1]?.push(place);
    this.count += 1;
    if (this.count >= MAX_TRACE_POINTS) {
      const newest = this.kept.slice(-MAX_LINES);
      this.kept = simplifyLines(newest, POINTS_AFTER_SIMPLIFYING);
      this.count = sum(this.kept.map(line => line.length));
    }
  }
}
