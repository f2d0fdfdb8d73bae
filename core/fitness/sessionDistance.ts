import {sum} from '../numbers';
import {stepsOf} from '../plan/steps';
import type {PlannedSession} from '../plan/types';
import {speedsFor} from '../plan/wording';
import {toUnits, type Units} from '../units';
import type {Paces, SpeedRange} from './paces';

const middleOf = ({slowMps, fastMps}: SpeedRange) => (slowMps + fastMps) / 2;

/** How far the runs among these sessions go at the athlete's paces. */
function expectedMetres(sessions: PlannedSession[], paces: Paces): number {
  const steps = sessions.filter(({type}) => type === 'run').flatMap(stepsOf);
  return sum(
    steps.map(({effort, seconds}) => {
      const speeds = speedsFor(effort, paces);
      return seconds * (speeds ? middleOf(speeds) : paces.easy.slowMps);
    }),
  );
}

/** "about 7.5 mi". Walk breaks make any figure a guess, so they get none. */
export function describeExpectedDistance(
  sessions: PlannedSession[],
  paces: Paces | null,
  units: Units,
): string | undefined {
  if (!paces || sessions.some(({kind}) => kind === 'run_walk')) {
    return undefined;
  }
  const exact = toUnits(expectedMetres(sessions, paces), units);
  const rounded = exact < 10 ? Math.round(exact * 2) / 2 : Math.round(exact);
  return rounded > 0 ? `about ${rounded} ${units}` : undefined;
}
