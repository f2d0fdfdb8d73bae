import {sum} from '@stridekin/core/numbers';
import type {GuidedStep, GuideProgress} from './types';

/** Follows a session's timed steps by the workout's timer. */
export class Guide {
  /** A skipped step lasts only until the skip. */
  private readonly lengthsS: number[];

  constructor(private readonly steps: GuidedStep[]) {
    this.lengthsS = steps.map(step => step.seconds);
  }

  progressAt(timerS: number): GuideProgress {
    let index = 0;
    let endS = 0;
    for (const lengthS of this.lengthsS) {
      endS += lengthS;
      if (timerS < endS) {
        break;
      }
      index += 1;
    }
    return {
      index,
      count: this.steps.length,
      step: this.steps[index],
      next: this.steps[index + 1],
      leftS: Math.max(0, endS - timerS),
      share: timerS < endS ? timerS / sum(this.lengthsS) : 1,
    };
  }

  skipAt(timerS: number): void {
    const {index, step} = this.progressAt(timerS);
    if (step) {
      const startS = sum(this.lengthsS.slice(0, index));
      this.lengthsS[index] = Math.floor(timerS - startS);
    }
  }

  /** The steps that are over, without those skipped in their first half. */
  playedBy(timerS: number): GuidedStep[] {
    return this.steps
      .slice(0, this.progressAt(timerS).index)
      .filter((step, index) => (this.lengthsS[index] ?? 0) >= step.seconds / 2);
  }
}
