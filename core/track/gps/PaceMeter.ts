import type {Progress} from '../RouteWriter';

const SPAN = {shortestS: 2, cleanS: 10, perJitterS: 12, longestS: 30};

/** Speed over the last seconds of moving time: more of them in more noise. */
export class PaceMeter {
  /** Newest first. */
  private readonly gains: Progress[] = [];

  add(gained: Progress) {
    if (gained.movingS > 0) {
      this.gains.unshift(gained);
      this.gains.splice(SPAN.longestS);
    }
  }

  /** `unsettled` is the progress since the last gain that was added. */
  speedMps(unsettled: Progress, jitterM: number): number | null {
    const spanS = Math.min(
      SPAN.cleanS + SPAN.perJitterS * jitterM,
      SPAN.longestS,
    );
    let {distanceM, movingS} = unsettled;
    for (const gained of this.gains) {
      if (movingS < spanS) {
        distanceM += gained.distanceM;
        movingS += gained.movingS;
      }
    }
    return movingS < SPAN.shortestS ? null : distanceM / movingS;
  }
}
