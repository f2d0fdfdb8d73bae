import type {LiveRecording} from './types';

type PaceVerdict = 'fast' | 'slow' | 'right';

/** The current pace trails a change of effort by about this long. */
const SETTLING_S = 30;
const REMINDER_EVERY_S = 300;
/** The current pace is no more exact than this share. */
const TOLERANCE = 0.04;

function settledSeconds({guide}: LiveRecording): number {
  return guide?.step ? guide.step.seconds - guide.leftS - SETTLING_S : -1;
}

/** How the pace compares with the step's target; null when it cannot be told. */
export function paceVerdict(recording: LiveRecording): PaceVerdict | null {
  const {guide, speedMps, signal, paused, autoPaused} = recording;
  const step = guide?.step;
  const isMeasured = signal === 'good' && !paused && !autoPaused;
  if (
    !step?.speeds ||
    !speedMps ||
    !isMeasured ||
    settledSeconds(recording) < 0
  ) {
    return null;
  }
  if (speedMps > step.speeds.fastMps * (1 + TOLERANCE)) {
    return 'fast';
  }
  if (speedMps >= step.speeds.slowMps * (1 - TOLERANCE)) {
    return 'right';
  }
  // Easy running cannot be too slow.
  return step.isWork ? 'slow' : null;
}

/** True once the pace has settled in a step, and then every few minutes. */
export function isPaceCheckDue(before: LiveRecording, after: LiveRecording) {
  const checksBy = (recording: LiveRecording) =>
    Math.floor(settledSeconds(recording) / REMINDER_EVERY_S);
  return (
    before.guide?.index === after.guide?.index &&
    checksBy(after) > checksBy(before)
  );
}
