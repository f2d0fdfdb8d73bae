import {IMPORT_LIMITS} from '@stridekin/core/api/imports';
import {SECOND_MS} from '@stridekin/core/clock';
import {getFitSportName, getFitSubSportName} from 'fit-file-parser/profile';
import {MEGABYTE} from '../../../http/files';
import {
  notAWorkout,
  plannedCourse,
  tooLarge,
  tooManyWorkouts,
} from '../Refusal';
import {fitFilesIn, type FitFile} from './FitFile';
import {momentOf, type FitMessage} from './FitMessage';
import {
  blankSample,
  type Recording,
  type Sample,
  type StatedTotals,
} from './recording';

// The messages and fields that we read, by their numbers in the FIT profile.
const FILE_ID = {kind: 0, type: 0};
const SPORT = {kind: 12, sport: 0, subSport: 1, profile: 3};
const SESSION = {
  kind: 18,
  start: 2,
  sport: 5,
  subSport: 6,
  elapsed: 7,
  timer: 8,
  distance: 9,
  avgHr: 16,
  maxHr: 17,
  ascent: 22,
  profile: 110,
  effort: 193,
};
const RECORD = {
  kind: 20,
  lat: 0,
  lon: 1,
  altitude: 2,
  hr: 3,
  distance: 5,
  enhancedAltitude: 78,
};
const EVENT = {kind: 21, subject: 0, type: 1};
const ACTIVITY = {kind: 34, localTime: 5};

const FILE_TYPES = {activity: 4, course: 6};
const TIMER = {subject: 0, start: 0, stops: [1, 4, 8, 9]};
const SEMICIRCLES_PER_DEGREE = 2 ** 31 / 180;
const LOWEST_ALTITUDE_M = -500;
const UNSPECIFIC_SPORTS = ['generic', 'all', 'navigate', 'track_me'];

function toSample(record: FitMessage): Sample {
  const sample = blankSample(momentOf(record.timestamp));
  const heightM =
    record.number(RECORD.enhancedAltitude, 5) ??
    record.number(RECORD.altitude, 5);
  sample.lat = record.number(RECORD.lat, SEMICIRCLES_PER_DEGREE);
  sample.lon = record.number(RECORD.lon, SEMICIRCLES_PER_DEGREE);
  sample.altM = heightM ? LOWEST_ALTITUDE_M + heightM : undefined;
  sample.hr = record.number(RECORD.hr);
  sample.distanceM = record.number(RECORD.distance, 100);
  return sample;
}

interface Pause {
  from: number;
  to: number;
}

/** From each stop of the timer to its next start. */
function pausesOf(file: FitFile): Pause[] {
  const pauses: Pause[] = [];
  for (const event of file.all(EVENT)) {
    const t = momentOf(event.timestamp);
    if (event.number(EVENT.subject) !== TIMER.subject || !t) {
      continue;
    }
    const type = event.number(EVENT.type) ?? NaN;
    const last = pauses.at(-1);
    const isStopped = last?.to === Infinity;
    if (isStopped && type === TIMER.start) {
      last.to = t;
    } else if (!isStopped && TIMER.stops.includes(type)) {
      pauses.push({from: t, to: Infinity});
    }
  }
  return pauses.filter(({from, to}) => from < to && to < Infinity);
}

/** Some devices go on sampling while paused; those samples are left out. */
function splitAtPauses(samples: Sample[], pauses: Pause[]): Sample[][] {
  const pausesAhead = [...pauses].reverse();
  let pause = pausesAhead.pop();
  let stretch: Sample[] = [];
  const stretches = [stretch];
  for (const sample of samples) {
    while (pause && sample.t >= pause.to) {
      stretch = [];
      stretches.push(stretch);
      pause = pausesAhead.pop();
    }
    if (!pause || sample.t <= pause.from) {
      stretch.push(sample);
    }
  }
  return stretches;
}

/** Such as "trail running", "lap_swimming" or "treadmill". */
function sportIn(message: FitMessage | undefined, fields: typeof SPORT) {
  const [sport = '', subSport = ''] = [
    getFitSportName(message?.number(fields.sport)),
    getFitSubSportName(message?.number(fields.subSport)),
  ].map(name => (name && !UNSPECIFIC_SPORTS.includes(name) ? name : ''));
  const saysItAll = sport === 'fitness_equipment' || subSport.endsWith(sport);
  return subSport && saysItAll ? subSport : `${subSport} ${sport}`.trim();
}

function totalsOf(session: FitMessage): StatedTotals {
  return {
    elapsedS: session.number(SESSION.elapsed, 1000),
    timerS: session.number(SESSION.timer, 1000),
    distanceM: session.number(SESSION.distance, 100),
    ascentM: session.number(SESSION.ascent),
    avgHr: session.number(SESSION.avgHr),
    maxHr: session.number(SESSION.maxHr),
  };
}

/** Devices that know no local time write UTC there, so 0 says nothing. */
function utcOffsetOf(file: FitFile): number | undefined {
  const [activity] = file.all(ACTIVITY);
  const offsetS =
    Number(activity?.number(ACTIVITY.localTime)) - Number(activity?.timestamp);
  return offsetS * SECOND_MS || undefined;
}

const startOf = (session?: FitMessage) =>
  momentOf(session?.number(SESSION.start));

function recordingsOf(file: FitFile): Recording[] {
  const samples = file.all(RECORD).map(toSample);
  const pauses = pausesOf(file);
  const written = file
    .all(SESSION)
    .sort((a, b) => Number(startOf(a)) - Number(startOf(b)));
  if (written.length > IMPORT_LIMITS.fileWorkouts) {
    throw tooManyWorkouts();
  }
  // A watch whose battery died has written no session.
  const sessions = written.length || !samples.length ? written : [undefined];
  const starts = sessions.map(startOf);

  return sessions.map((session, index) => {
    const from = index === 0 ? -Infinity : (starts[index] ?? Infinity);
    const until = starts[index + 1] ?? Infinity;
    const own = samples.filter(({t}) => t >= from && t < until);
    const setting = file.all(SPORT)[index];
    const sport = sportIn(session, SESSION) || sportIn(setting, SPORT);
    const profile =
      session?.text(SESSION.profile) || setting?.text(SPORT.profile) || '';
    return {
      sport: sport || profile,
      isListedSport: sport !== '',
      hints: [profile],
      effort: session?.number(SESSION.effort, 10),
      startAt: starts[index],
      utcOffsetMs: utcOffsetOf(file),
      totals: session ? totalsOf(session) : {},
      stretches: splitAtPauses(own, pauses),
    };
  });
}

const typeOf = (file: FitFile) =>
  file.all(FILE_ID)[0]?.number(FILE_ID.type) ?? FILE_TYPES.activity;

export function readFit(bytes: Buffer): Recording[] {
  if (bytes.length > IMPORT_LIMITS.fitMb * MEGABYTE) {
    throw tooLarge('The FIT file', IMPORT_LIMITS.fitMb);
  }
  const files = [...fitFilesIn(bytes)];
  const recordings = files
    .filter(file => typeOf(file) === FILE_TYPES.activity)
    .flatMap(recordingsOf);
  if (recordings.length > 0) {
    return recordings;
  }
  throw files.some(file => typeOf(file) === FILE_TYPES.course)
    ? plannedCourse()
    : notAWorkout(
        'This FIT file holds no recorded workout. Watches keep settings, plans and daily health data in such files too.',
      );
}
