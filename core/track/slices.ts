import {forEachPoint, pointBetween, secondsBetween} from './points';
import type {Route, RoutePoint} from './types';
import {WeightedMean} from './WeightedMean';

export interface Slice {
  /** From 1. */
  index: number;
  distanceM: number;
  movingS: number;
  avgHr: number | null;
  avgAltM: number | null;
  end: RoutePoint;
}

interface Slicing {
  along: 'distanceM' | 'movingS';
  length: number;
  /** The last of this many slices takes whatever is left. */
  count: number;
}

/** Cuts a route into equal slices as it arrives, between points too. */
export class Slicer {
  private index = 1;
  private start = {distanceM: 0, movingS: 0};
  private last: RoutePoint | null = null;
  private heartRate = new WeightedMean();
  private altitude = new WeightedMean();

  constructor(
    private readonly slicing: Slicing,
    private readonly onSlice: (slice: Slice) => void,
  ) {}

  add(point: RoutePoint, startsStretch: boolean) {
    const {along, length, count} = this.slicing;
    let from = this.last ?? {...point, ...this.start};
    if (startsStretch) {
      from = {...point, distanceM: from.distanceM, movingS: from.movingS};
    }
    while (this.index < count && point[along] >= this.index * length) {
      const toCut = this.index * length - from[along];
      const cut = pointBetween(
        from,
        point,
        toCut / (point[along] - from[along]),
      );
      this.cover(from, cut);
      this.cutAt(cut);
      from = cut;
    }
    this.cover(from, point);
    this.last = point;
  }

  finish() {
    if (this.last) {
      this.cutAt(this.last);
    }
  }

  private cover(from: RoutePoint, to: RoutePoint) {
    const seconds = secondsBetween(from, to);
    this.heartRate.add(to.hr, seconds);
    this.altitude.add(from.altM, seconds);
    this.altitude.add(to.altM, seconds);
  }

  private cutAt(end: RoutePoint) {
    this.onSlice({
      index: this.index,
      distanceM: end.distanceM - this.start.distanceM,
      movingS: end.movingS - this.start.movingS,
      avgHr: this.heartRate.rounded,
      avgAltM: this.altitude.value,
      end,
    });
    this.index += 1;
    this.start = {distanceM: end.distanceM, movingS: end.movingS};
    this.heartRate = new WeightedMean();
    this.altitude = new WeightedMean();
  }
}

export function sliceRoute(route: Route, slicing: Slicing): Slice[] {
  const slices: Slice[] = [];
  const slicer = new Slicer(slicing, slice => slices.push(slice));
  forEachPoint(route, (point, startsStretch) =>
    slicer.add(point, startsStretch),
  );
  slicer.finish();
  return slices;
}
