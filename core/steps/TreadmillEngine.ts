import type {Engine, EngineOptions, EngineStatus} from '../track/Engine';
import {RouteWriter, type Progress} from '../track/RouteWriter';
import type {RouteTotals} from '../track/totals';
import type {HeartRateSample} from '../track/types';
import type {StepReport} from './Pedometer';
import {
  distanceOfSteps,
  type StepLengths,
  type StepsByGait,
} from './stepLengths';

const POINT_SPACING_MS = 3000;
const STILL_AFTER_MS = 4000;

export interface TreadmillOptions extends EngineOptions {
  stepLengths: StepLengths;
}

export interface TreadmillStatus extends EngineStatus {
  steps: number;
  /** What `learnStepLengths` takes, with the console's distance. */
  stepsByGait: StepsByGait;
  /** Steps a minute; null while none are sensed. */
  cadence: number | null;
}

/**
 * Estimates distance from a `Pedometer`'s reports. All time outside manual pauses is moving
 * time, because a phone that lies on the console senses nothing.
 */
export class TreadmillEngine implements Engine {
  private readonly writer: RouteWriter;
  private readonly stepLengths: StepLengths;
  private readonly steps: StepsByGait = {walk: 0, run: 0};
  private latest: StepReport | null = null;

  constructor(options: TreadmillOptions) {
    this.writer = new RouteWriter(options);
    this.stepLengths = options.stepLengths;
  }

  addSteps(report: StepReport) {
    if (this.writer.paused) {
      return;
    }
    this.steps[report.gait] += report.steps;
    this.latest = report;
    if (report.t - this.writer.writtenT >= POINT_SPACING_MS) {
      this.writer.write({t: report.t}, this.unwritten(report.t));
    }
  }

  addHeartRate(sample: HeartRateSample) {
    this.writer.heartRate.add(sample);
  }

  pause(t: number) {
    if (!this.writer.paused) {
      this.writer.write({t}, this.unwritten(t));
      this.writer.pause();
      this.latest = null;
    }
  }

  resume(t: number) {
    this.writer.resume(t);
  }

  finish(t: number): RouteTotals {
    this.pause(t);
    return this.writer.totals;
  }

  status(now: number): TreadmillStatus {
    const {steps, latest} = this;
    const rhythm = latest && now - latest.t <= STILL_AFTER_MS ? latest : null;
    return {
      ...this.writer.status(now, this.unwritten(now)),
      speedMps:
        rhythm && (rhythm.cadence / 60) * this.stepLengths[rhythm.gait].metres,
      steps: steps.walk + steps.run,
      stepsByGait: {...steps},
      cadence: rhythm && rhythm.cadence,
    };
  }

  private unwritten(now: number): Progress {
    const distanceM = distanceOfSteps(this.steps, this.stepLengths);
    return {
      distanceM: Math.max(0, distanceM - this.writer.totals.distanceM),
      movingS: this.writer.unwrittenS(now),
    };
  }
}
