import {SECOND_MS} from '../clock';
import {sum} from '../numbers';
import {endsOf, secondsBetween} from '../track/points';
import type {Route} from '../track/types';

/** A recording's own clock, which stands still in a manual pause. */
export function timerOf(route: Route) {
  const stretches = route.flatMap(stretch => endsOf([stretch]) ?? []);
  return {
    totalS: sum(stretches.map(({first, last}) => secondsBetween(first, last))),

    /** The moment at which it showed these seconds; at most its last. */
    momentAt(seconds: number): number {
      let leftS = seconds;
      for (const {first, last} of stretches) {
        if (leftS <= secondsBetween(first, last)) {
          return Math.round(first.t + leftS * SECOND_MS);
        }
        leftS -= secondsBetween(first, last);
      }
      return endsOf(route)?.last.t ?? 0;
    },
  };
}
