import {SECOND_MS} from '@stridekin/core/clock';
import {median, sum} from '@stridekin/core/numbers';
import {metresBetween} from '@stridekin/core/track/geo';
import {pointsOf, secondsBetween} from '@stridekin/core/track/points';
import {hasPosition, type Sample} from '../formats/recording';
import {endOf, splitWhere, startOf} from './samples';

const SHORTEST_PAUSE_S = 10;
/** With no timer to confirm it, a silence must be longer to count. */
const SHORTEST_UNCONFIRMED_PAUSE_S = 60;

interface Step {
  from: Sample;
  to: Sample;
  seconds: number;
}

function stepsWithin(stretch: Sample[]): Step[] {
  return stretch.slice(1).map((to, index) => {
    const from = stretch[index] ?? to;
    return {from, to, seconds: secondsBetween(from, to)};
  });
}

const stepsOf = (stretches: Sample[][]) => pointsOf(stretches.map(stepsWithin));

const usualSeconds = (steps: Step[]) =>
  median(steps.map(step => step.seconds)) || Infinity;

function speedOf({from, to, seconds}: Step): number {
  if (from.distanceM && to.distanceM) {
    return (to.distanceM - from.distanceM) / seconds;
  }
  const isPlaced = hasPosition(from) && hasPosition(to);
  return isPlaced ? metresBetween(from, to) / seconds : 0;
}

/** Long silences, less those crossed at the usual pace, as in a tunnel. */
function silencesIn(steps: Step[], longerThanS: number): Step[] {
  const silences = steps.filter(step => step.seconds > longerThanS);
  if (silences.length === 0) {
    return [];
  }
  const usual = median(steps.map(speedOf));
  const isUsual = (speed: number) => speed > usual / 2.5 && speed < usual * 2.5;
  return silences.filter(step => !isUsual(speedOf(step)));
}

/** The longest silences that fit into the time that the timer did not count. */
function silencesOffTheTimer(stretches: Sample[][], timerS: number): Step[] {
  const sampledMs = sum(stretches.map(each => endOf(each) - startOf(each)));
  let uncountedS = sampledMs / SECOND_MS - timerS;
  if (uncountedS < SHORTEST_PAUSE_S) {
    return [];
  }
  const steps = stepsOf(stretches);
  const shortestS = Math.max(SHORTEST_PAUSE_S, 3 * usualSeconds(steps));
  return silencesIn(steps, shortestS)
    .sort((a, b) => b.seconds - a.seconds)
    .filter(silence => {
      const fits = silence.seconds / 2 < uncountedS;
      uncountedS -= fits ? silence.seconds : 0;
      return fits;
    });
}

function splitAt(stretches: Sample[][], pauses: Step[]): Sample[][] {
  if (pauses.length === 0) {
    return stretches;
  }
  const resumptions = new Set(pauses.map(pause => pause.to));
  return stretches.flatMap(stretch =>
    splitWhere(stretch, (_, sample) => resumptions.has(sample)),
  );
}

/**
 * Many files show a pause only as a silence between two samples, and some mark
 * a break at each lap, where the athlete never stopped.
 */
export function settlePauses(
  stretches: Sample[][],
  timerS: number | undefined,
): Sample[][] {
  if (timerS) {
    return splitAt(stretches, silencesOffTheTimer(stretches, timerS));
  }
  const steps = stepsOf(stretches);
  const usualS = usualSeconds(steps);
  const marked = new Set(stretches.map(([first]) => first));
  const rejoined = splitWhere(
    pointsOf(stretches),
    (from, to) => marked.has(to) && secondsBetween(from, to) > 2 * usualS,
  );
  const shortestS = Math.max(SHORTEST_UNCONFIRMED_PAUSE_S, 5 * usualS);
  return splitAt(rejoined, silencesIn(steps, shortestS));
}
