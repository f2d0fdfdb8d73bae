import type {GpsActivity} from '../../workout/activity';
import {metresBetween} from '../geo';
import {secondsBetween, speedBetween} from '../points';
import {SIGNAL_LOST_AFTER_S} from '../signal';
import type {Fix} from '../types';

/** What may be assumed out of sight. Faster travel counts when it is seen. */
const TOP_SPEED_MPS: Record<GpsActivity, number> = {
  run: 8,
  walk: 5,
  trek: 5,
  cycle: 25,
};

const IMPOSSIBLE_MPS = 45;
const TOP_ACCELERATION_MPS2 = 3;
const SPEED_MEMORY_S = 5;
const LEEWAY_M = 10;
const LEEWAY_JITTERS = 8;

const FIXES_TO_BELIEVE = 3;
const FIXES_TO_BELIEVE_A_JUMP = 10;

export interface Believed {
  fixes: Fix[];
  /** Nobody could have got to these fixes from the ones before. */
  jumped: boolean;
}

const NONE: Believed = {fixes: [], jumped: false};

/**
 * Holds back fixes that the athlete could not have reached, and the first ones
 * after a silence. Enough of them that agree with each other are believed, so
 * one bad fix can never lock the good ones out.
 */
export class OutlierGate {
  private trusted: Fix | null = null;
  /** The first fix at the trusted place: receivers freeze, then catch up. */
  private arrival: Fix | null = null;
  private doubted: Fix[] = [];
  private speedMps = 0;
  private leewayM = LEEWAY_M;

  constructor(private readonly activity: GpsActivity) {}

  add(fix: Fix, jitterM: number): Believed {
    if (this.trusted && fix.t <= this.trusted.t) {
      return NONE;
    }
    this.leewayM = LEEWAY_M + LEEWAY_JITTERS * jitterM;
    if (this.trusted && this.follows(this.trusted, fix)) {
      const weight = Math.min(
        1,
        secondsBetween(this.trusted, fix) / SPEED_MEMORY_S,
      );
      this.speedMps +=
        (speedBetween(this.trusted, fix) - this.speedMps) * weight;
      return this.believe([fix], false);
    }
    this.doubted = [...this.doubted.filter(({t}) => t < fix.t), fix];
    return this.judgeDoubted(FIXES_TO_BELIEVE, FIXES_TO_BELIEVE_A_JUMP);
  }

  /** No more fixes will come, so less evidence has to do. */
  flush(): Believed {
    return this.judgeDoubted(1, FIXES_TO_BELIEVE);
  }

  private follows(trusted: Fix, fix: Fix): boolean {
    const rival = this.doubted[this.doubted.length - 1];
    const followsRival =
      rival &&
      rival.t <= fix.t &&
      metresBetween(rival, fix) < metresBetween(trusted, fix);
    return (
      !followsRival &&
      secondsBetween(trusted, fix) <= SIGNAL_LOST_AFTER_S &&
      this.canReach(trusted, fix, this.speedMps)
    );
  }

  private canReach(from: Fix, to: Fix, speedMps: number): boolean {
    const seconds = secondsBetween(from, to);
    const fastestMps = Math.min(
      speedMps + TOP_ACCELERATION_MPS2 * seconds,
      Math.max(TOP_SPEED_MPS[this.activity], 2 * speedMps),
      IMPOSSIBLE_MPS,
    );
    return metresBetween(from, to) <= fastestMps * seconds + this.leewayM;
  }

  private judgeDoubted(needed: number, neededForJump: number): Believed {
    const [first, ...later] = this.doubted;
    if (!first) {
      return NONE;
    }
    const hops = later.map((to, at) => ({from: later[at - 1] ?? first, to}));
    // The two sides of a spike are equally fast, but lead nowhere.
    const speedMps = Math.min(
      ...hops.map(({from, to}) => speedBetween(from, to)),
      ...later.map(fix => speedBetween(first, fix)),
    );
    if (!hops.every(({from, to}) => this.canReach(from, to, speedMps))) {
      this.doubted = later;
      return this.judgeDoubted(needed, neededForJump);
    }
    const jumped =
      this.arrival !== null &&
      !this.canReach(this.arrival, first, this.speedMps);
    if (this.doubted.length < (jumped ? neededForJump : needed)) {
      return NONE;
    }
    this.speedMps = speedMps;
    return this.believe(this.doubted, jumped);
  }

  private believe(fixes: Fix[], jumped: boolean): Believed {
    for (const fix of fixes) {
      if (fix.lat !== this.arrival?.lat || fix.lon !== this.arrival.lon) {
        this.arrival = fix;
      }
      this.trusted = fix;
    }
    this.doubted = [];
    return {fixes, jumped};
  }
}
