import type {Activity} from '@stridekin/core/workout/activity';
import type {Recording} from '../formats/recording';

// The first match wins, so "indoor running" is a treadmill before it is a run.
const SPORT_WORDS: [Activity, RegExp][] = [
  ['treadmill', /\btreadmill|\b(indoor|virtual)\b.* (run|walk)/],
  ['trek', /\b(hik(e|ing)|trek|mountaineering|ruck|backpacking|snowshoe)/],
  ['run', /\b(run|running|jog|jogging|marathon|orienteering)\b/],
  ['walk', /\bwalk(ing)?\b/],
  ['cycle', /\b((bi)?cycl(e|ing)|e?bik(e|ing)|ride|mtb|spin|spinning)\b/],
  ['yoga', /\b(yoga|pilates)\b/],
  ['strength', /\b(strength|weight|gym|hiit|mobility|flexibility|crossfit)/],
  ['strength', /^(cardio )?training$/],
];

/** Where the word for the sport is the athlete's own, only these rule it out. */
const OTHER_SPORTS =
  /\b(swim|ski|snowboard|row|paddl|kayak|canoe|sail|surf|skat|golf|climb|horse|motor|driv|fly|transition)/;

const INDOORS = /\b(treadmill|indoor|virtual|spin)/;

const SPEEDS_MPS: Record<Activity, [least: number, most: number]> = {
  walk: [0, 2.8],
  trek: [0, 2.8],
  run: [1, 7],
  treadmill: [0, 7],
  cycle: [2, Infinity],
  strength: [0, 0.5],
  yoga: [0, 0.5],
};

const FASTEST_WALK_MPS = 1.9;
const FASTEST_RUN_MPS = 5;
/** 21 minutes a kilometre. */
const SLOWEST_RUN_MPS = 0.8;

export interface Evidence {
  distanceM: number;
  movingS: number;
  /** True when the device took samples, and none has a position. */
  withoutGps: boolean;
}

/** "TrailRun" and "trail_run" both become "trail run". */
function toWords(text = ''): string {
  return text
    .slice(0, 200)
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/\P{L}+/gu, ' ')
    .toLowerCase()
    .trim();
}

export function activityNamed(text: string | undefined): Activity | undefined {
  const words = toWords(text);
  return SPORT_WORDS.find(([, pattern]) => pattern.test(words))?.[0];
}

/** The recording's sport in plain words, if it is none of ours. */
export function otherSportOf({sport, isListedSport}: Recording) {
  const words = toWords(sport);
  const isOther = isListedSport ? words !== '' : OTHER_SPORTS.test(words);
  return isOther && !activityNamed(sport) ? words : undefined;
}

/** Games such as Zwift write the positions of a world of their own. */
export const isIndoors = ({sport}: Recording) => INDOORS.test(toWords(sport));

function guessBySpeed(speedMps: number): Activity {
  if (speedMps === 0) {
    return 'strength';
  }
  if (speedMps <= FASTEST_WALK_MPS) {
    return 'walk';
  }
  return speedMps <= FASTEST_RUN_MPS ? 'run' : 'cycle';
}

/** The stated sport, else one that a name gives away, else a guess by speed. */
export function activityOf(recording: Recording, evidence: Evidence): Activity {
  const speedMps = evidence.distanceM / evidence.movingS || 0;
  const hinted = recording.hints.map(activityNamed).find(activity => {
    const [least, most] = activity ? SPEEDS_MPS[activity] : [NaN, NaN];
    return speedMps <= most && (speedMps === 0 || speedMps >= least);
  });
  const activity =
    activityNamed(recording.sport) ?? hinted ?? guessBySpeed(speedMps);

  if (recording.isOwnExport) {
    return activity;
  }
  // TCX and older watches have no word for a treadmill or a hike.
  if (activity === 'run' && evidence.withoutGps) {
    return 'treadmill';
  }
  const isTooSlowToRun =
    toWords(recording.sport) === 'running' &&
    evidence.distanceM > 1000 &&
    speedMps < SLOWEST_RUN_MPS;
  const isHike = isTooSlowToRun || (activity === 'walk' && hinted === 'trek');
  return isHike ? 'trek' : activity;
}
