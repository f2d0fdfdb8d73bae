import type {GpsActivity} from '../workout/activity';
import type {Engine, EngineOptions, EngineStatus} from './Engine';
import {metresBetween} from './geo';
import type {Advance} from './gps/advances';
import {Leg, type Ending} from './gps/Leg';
import {NoiseMeter} from './gps/NoiseMeter';
import {OutlierGate, type Believed} from './gps/OutlierGate';
import {RouteWriter, type Progress} from './RouteWriter';
import {
  isUsableFix,
  SIGNAL_LOST_AFTER_S,
  signalQuality,
  type SignalQuality,
} from './signal';
import type {RouteTotals} from './totals';
import type {Fix, HeartRateSample, LatLon} from './types';

const LONGEST_DRAWN_JUMP_M = 200;

export interface GpsOptions extends EngineOptions {
  activity: GpsActivity;
  /** When off, stops count as moving time. They still add no distance. */
  autoPause: boolean;
}

export interface GpsStatus extends EngineStatus {
  autoPaused: boolean;
  signal: SignalQuality;
  /** Where the route's line ends now; null while paused. */
  position: LatLon | null;
}

const known = (value: number | null) => (Number.isFinite(value) ? value : null);

/** Records a workout from fixes, with constant work and memory for each. */
export class GpsEngine implements Engine {
  private readonly noiseMeter = new NoiseMeter();
  private readonly writer: RouteWriter;
  private gate: OutlierGate;
  private leg: Leg | null = null;
  private newestFix: Fix | null = null;
  private shownDistanceM = 0;

  constructor(private readonly options: GpsOptions) {
    this.writer = new RouteWriter(options);
    this.gate = new OutlierGate(options.activity);
  }

  addFix({t, lat, lon, altM, accuracyM}: Fix) {
    const fix = {t, lat, lon, altM: known(altM), accuracyM: known(accuracyM)};
    this.newestFix = fix;
    if (
      !this.writer.paused &&
      isUsableFix(fix) &&
      fix.t >= this.writer.writtenT
    ) {
      this.follow(this.gate.add(fix, this.noiseMeter.noise.jitterM));
    }
  }

  addHeartRate(sample: HeartRateSample) {
    this.writer.heartRate.add(sample);
  }

  pause(t: number) {
    if (this.writer.paused) {
      return;
    }
    this.follow(this.gate.flush());
    const ending = this.endLeg();
    const wasMoving = !ending || (!ending.isStopped && this.isSignalLostBy(t));
    this.writeUnseen(t, wasMoving);
    this.writer.pause();
    this.gate = new OutlierGate(this.options.activity);
  }

  resume(t: number) {
    this.writer.resume(t);
  }

  finish(t: number): RouteTotals {
    this.pause(t);
    return this.writer.totals;
  }

  status(now: number): GpsStatus {
    const ending = this.leg?.ending();
    const last = ending?.last;
    const silenceS = last ? Math.max(0, now - last.t) / 1000 : 0;
    const unwritten = {
      distanceM: ending?.distanceM ?? 0,
      movingS:
        ending && this.options.autoPause
          ? ending.movingS + (ending.isStopped ? 0 : silenceS)
          : this.writer.unwrittenS(now),
    };
    const status = this.writer.status(now, unwritten);
    // The newest metres are provisional, but a distance must not count down.
    this.shownDistanceM = Math.max(this.shownDistanceM, status.distanceM);
    return {
      ...status,
      distanceM: status.paused ? status.distanceM : this.shownDistanceM,
      speedMps:
        ending && silenceS <= SIGNAL_LOST_AFTER_S ? ending.speedMps : null,
      autoPaused: this.options.autoPause && (ending?.isStopped ?? false),
      signal: signalQuality(this.newestFix, now),
      position: last ? {lat: last.lat, lon: last.lon} : null,
    };
  }

  private follow({fixes, jumped}: Believed) {
    const [first] = fixes;
    if (first && jumped) {
      this.bridgeJump(first);
    }
    for (const fix of fixes) {
      if (!this.leg) {
        this.writeUnseen(fix.t, this.isSignalLostBy(fix.t));
        this.leg = new Leg();
      }
      this.noiseMeter.add(fix);
      this.writeAdvances(this.leg.add(fix, this.noiseMeter.noise));
    }
  }

  /** The position leapt, but the athlete only kept their pace. */
  private bridgeJump(to: Fix) {
    if (!this.leg?.hasSetOff) {
      this.leg = null;
      return;
    }
    const ending = this.endLeg();
    const speedMps = this.isSignalLostBy(to.t) ? 0 : (ending?.speedMps ?? 0);
    this.writeUnseen(to.t, !ending?.isStopped, speedMps);
    if (metresBetween(ending?.last ?? to, to) > LONGEST_DRAWN_JUMP_M) {
      this.writer.pause();
      this.writer.resume(to.t);
    }
  }

  private endLeg(): Ending | undefined {
    const ending = this.leg?.ending();
    this.leg = null;
    this.writeAdvances(ending?.advances ?? []);
    return ending;
  }

  /**
   * Time without signal is moving time. A short wait for a fix is not, since
   * it would slow the pace with seconds that have no distance.
   */
  private isSignalLostBy(t: number): boolean {
    return this.writer.unwrittenS(t) > SIGNAL_LOST_AFTER_S;
  }

  private writeUnseen(t: number, wasMoving: boolean, speedMps = 0) {
    const seconds = this.writer.unwrittenS(t);
    if (seconds > 0) {
      this.write(
        {t},
        {distanceM: speedMps * seconds, movingS: wasMoving ? seconds : 0},
      );
    }
  }

  private writeAdvances(advances: Advance[]) {
    advances.forEach(advance => this.write(advance.fix, advance));
  }

  private write(moment: Fix | {t: number}, {distanceM, movingS}: Progress) {
    this.writer.write(moment, {
      distanceM,
      movingS: this.options.autoPause
        ? movingS
        : this.writer.unwrittenS(moment.t),
    });
  }
}
