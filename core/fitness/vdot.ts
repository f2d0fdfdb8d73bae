// The Daniels–Gilbert equations, which take metres a minute and minutes.
const COST = {base: -4.6, linear: 0.182258, square: 0.000104};

function oxygenCost(metresPerMin: number): number {
  return (
    COST.base + COST.linear * metresPerMin + COST.square * metresPerMin ** 2
  );
}

function sustainableShare(minutes: number): number {
  return (
    0.8 +
    0.1894393 * Math.exp(-0.012778 * minutes) +
    0.2989558 * Math.exp(-0.1932605 * minutes)
  );
}

/** The fitness that an all-out run of this distance and time shows. */
export function vdotOf(distanceM: number, elapsedS: number): number {
  const minutes = elapsedS / 60;
  return oxygenCost(distanceM / minutes) / sustainableShare(minutes);
}

/** The speed, in metres a second, that uses `share` (0 to 1) of a VDOT. */
export function speedAt(vdot: number, share: number): number {
  const {base, linear, square} = COST;
  const root = Math.sqrt(linear ** 2 + 4 * square * (vdot * share - base));
  return (root - linear) / (2 * square) / 60;
}

/** The seconds that a runner of this VDOT needs for an all-out distance. */
export function raceTimeAt(vdot: number, distanceM: number): number {
  // The share depends only weakly on the time, so a few rounds settle it.
  let seconds = distanceM / speedAt(vdot, 1);
  for (let round = 0; round < 10; round++) {
    seconds = distanceM / speedAt(vdot, sustainableShare(seconds / 60));
  }
  return seconds;
}

/** From a stroll to just past the world records. */
const HUMAN_VDOT = {lowest: 8, highest: 87};

/** Why this cannot be a time on foot; undefined when it can. */
export function raceTimeProblem(distanceM: number, elapsedS: number) {
  if (elapsedS <= 0) {
    return 'Enter your finish time.';
  }
  const vdot = vdotOf(distanceM, elapsedS);
  if (vdot > HUMAN_VDOT.highest) {
    return 'That would be a world record. Check the distance and the time.';
  }
  return vdot < HUMAN_VDOT.lowest
    ? 'That is slower than a walk. Check the distance and the time.'
    : undefined;
}
