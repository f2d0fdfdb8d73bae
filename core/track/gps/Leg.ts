import {sum} from '../../numbers';
import type {Progress} from '../RouteWriter';
import type {Fix} from '../types';
import {distanceOf, type Advance} from './advances';
import type {Noise} from './NoiseMeter';
import {Odometer} from './Odometer';
import {PaceMeter} from './PaceMeter';
import {PathSmoother} from './PathSmoother';
import {NO_SWAY, swayOf} from './sway';

/** How a leg would end if no more fixes came. */
export interface Ending extends Progress {
  advances: Advance[];
  last: Fix | null;
  isStopped: boolean;
  speedMps: number | null;
}

/** Measures an unbroken chain of believed fixes. */
export class Leg {
  private readonly smoother = new PathSmoother();
  private readonly odometer = new Odometer();
  private readonly pace = new PaceMeter();
  private readonly held: Advance[] = [];
  private isUnderWay = false;
  private jitterM = 0;
  private sway = NO_SWAY;

  /** Until then its start is held back: a receiver may repeat a stale one. */
  get hasSetOff(): boolean {
    return this.isUnderWay;
  }

  /** Returns the advances that this fix has made final. */
  add(fix: Fix, noise: Noise): Advance[] {
    const settled = this.smoother.add(fix, noise.errorM);
    this.jitterM = noise.jitterM;
    this.sway = swayOf(noise, this.smoother.smoothingS);
    const advances: Advance[] = [];
    for (const next of settled) {
      advances.push(...this.odometer.add(next, this.sway));
    }
    advances.forEach(advance => this.pace.add(advance));
    this.held.push(...advances);
    this.isUnderWay ||= this.held.length > 1;
    return this.isUnderWay ? this.held.splice(0) : [];
  }

  ending(): Ending {
    const odometer = this.odometer.copy();
    const ahead = this.smoother.unsettled.flatMap(fix =>
      odometer.add(fix, this.sway),
    );
    const {advances: rest, isStopped} = odometer.finish();
    const advances = [...this.held, ...ahead, ...rest];
    const progress = {
      distanceM: distanceOf(advances),
      movingS: sum(advances.map(advance => advance.movingS)),
    };
    return {
      ...progress,
      advances,
      last: advances[advances.length - 1]?.fix ?? null,
      isStopped,
      speedMps: isStopped ? null : this.pace.speedMps(progress, this.jitterM),
    };
  }
}
