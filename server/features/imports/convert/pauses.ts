import {median, sum} from '@stridekin/core/numbers';
import {metresBetween} from '@stridekin/core/track/geo';
import {secondsBetween} from '@stridekin/core/track/points';
import {hasPosition, type Sample} from '../formats/recording';
import {splitWhere} from './samples';

const SHORTEST_PAUSE_S = 10;
/** With no timer to confirm it, a silence must be longer to count. */
const SHORTEST_UNCONFIRMED_PAUSE_S = 60;

interface Step {
  from: Sample;
  to: Sample;
  seconds: number;
}

function stepsOf(stretch: Sample[]): Step[] {
  return stretch.slice(1).map((to, index) => {
    const from = stretch[index] ?? to;
    return {from, to, seconds: secondsBetween(from, to)};
  });
}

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
function silencesOffTheTimer(steps: Step[], timerS: number): Step[] {
  const seconds = steps.map(step => step.seconds);
  let uncountedS = sum(seconds) - timerS;
  if (uncountedS < SHORTEST_PAUSE_S) {
    return [];
  }
  const shortestS = Math.max(SHORTEST_PAUSE_S, 3 * median(seconds));
  return silencesIn(steps, shortestS)
    .sort((a, b) => b.seconds - a.seconds)
    .filter(silence => {
      const fits = silence.seconds / 2 < uncountedS;
      uncountedS -= fits ? silence.seconds : 0;
      return fits;
    });
}

function splitAt(stretches: Sample[][], pauses: Step[]): Sample[][] {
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
  const steps = stretches.flatMap(stepsOf);
  if (timerS) {
    return splitAt(stretches, silencesOffTheTimer(steps, timerS));
  }
  const usualS = median(steps.map(step => step.seconds)) || Infinity;
  const marked = new Set(stretches.map(([first]) => first));
  const joined = splitWhere(
    stretches.flat(),
    (from, to) => marked.has(to) && secondsBetween(from, to) > 2 * usualS,
  );
  const shortestS = Math.max(SHORTEST_UNCONFIRMED_PAUSE_S, 5 * usualS);
  return splitAt(joined, silencesIn(steps, shortestS));
}
