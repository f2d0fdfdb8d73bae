import type {Activity} from '@stridekin/core/workout/activity';
import type {Recording} from '../formats/recording';
import {roughSpeedOf} from './roughSpeed';
import {hasGps} from './samples';
import type {Timing} from './timing';

// The first match wins, so "indoor running" is a treadmill before it is a run.
const SPORT_WORDS: [Activity, RegExp][] = [
  ['treadmill', /\btreadmill|\b(indoor|virtual)\b.* (run|walk)/],
  ['trek', /\b(hik(e|ing)|trek|mountaineering|ruck|backpacking|snowshoe)/],
  ['run', /\b(run|running|jog|jogging|marathon|orienteering)\b/],
  ['walk', /\bwalk(ing)?\b/],
  ['cycle', /(\bcycl|bicycl|bik)(e|ing)\b|\b(ride|mtb|spin|spinning)\b/],
  ['yoga', /\b(yoga|pilates)\b/],
  ['strength', /\b(strength|weight|gym|hiit|mobility|flexibility|crossfit)/],
  ['strength', /^(cardio )?training$/],
];

/** Where the word for the sport is the athlete's own, only these rule it out. */
const OTHER_SPORTS =
  /\b(swim|ski|snowboard|row|paddl|kayak|canoe|sail|surf|skat|golf|climb|driv|fly|tennis|soccer|football|elliptical)/;

/** As in "run to bike transition", "motorbike" and "horse ride". */
const ONLY_SOUNDS_LIKE_OURS = /\b(transition|motor|horse)/;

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
  return ONLY_SOUNDS_LIKE_OURS.test(words)
    ? undefined
    : SPORT_WORDS.find(([, pattern]) => pattern.test(words))?.[0];
}

/** The recording's sport in plain words, if it is none of ours. */
export function otherSportOf({sport, isListedSport}: Recording) {
  const words = toWords(sport);
  const isOther =
    isListedSport ||
    OTHER_SPORTS.test(words) ||
    ONLY_SOUNDS_LIKE_OURS.test(words);
  return isOther && !activityNamed(sport) ? words : undefined;
}

/** Games such as Zwift write the positions of a world of their own. */
export const isIndoors = ({sport}: Recording) => INDOORS.test(toWords(sport));

function guess(hinted: Activity[], speedMps: number): Activity {
  const fitting = hinted.find(activity => {
    const [least, most] = SPEEDS_MPS[activity];
    return speedMps <= most && (speedMps === 0 || speedMps >= least);
  });
  if (fitting || speedMps === 0) {
    return fitting ?? 'strength';
  }
  if (speedMps <= FASTEST_WALK_MPS) {
    return 'walk';
  }
  return speedMps <= FASTEST_RUN_MPS ? 'run' : 'cycle';
}

/** The stated sport, else one that a name gives away, else a guess by speed. */
export function activityOf(recording: Recording, timing: Timing): Activity {
  const stated = activityNamed(recording.sport);
  const hinted = recording.hints.flatMap(hint => activityNamed(hint) ?? []);
  if (!stated) {
    return guess(hinted, roughSpeedOf(recording, timing));
  }
  if (recording.isOwnExport) {
    return stated;
  }
  const {stretches} = timing;
  if (stated === 'run' && stretches.length > 0 && !hasGps(stretches)) {
    // FIT has a word for a treadmill, and TCX has none.
    const meansRun = recording.isListedSport && !hinted.includes('treadmill');
    return meansRun ? 'run' : 'treadmill';
  }
  return stated === 'walk' && hinted.includes('trek') ? 'trek' : stated;
}
