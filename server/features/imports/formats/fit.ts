import {IMPORT_LIMITS} from '@stridekin/core/api/imports';
import FitParser, {type ParsedFit} from 'fit-file-parser';
import {MEGABYTE} from '../../../http/files';
import {
  damaged,
  notAWorkout,
  plannedCourse,
  Refusal,
  tooLarge,
} from '../Refusal';
import {blankSample, type Recording, type Sample} from './recording';
import {slimFit} from './slimFit';

type Session = NonNullable<ParsedFit['sessions']>[number];

const UNSPECIFIC_SPORTS = ['generic', 'all', 'navigate', 'track_me'];

function samplesOf({records = []}: ParsedFit): Sample[] {
  return records.map(record => {
    const sample = blankSample(record.timestamp?.getTime());
    sample.lat = record.position_lat;
    sample.lon = record.position_long;
    sample.altM = record.enhanced_altitude ?? record.altitude;
    sample.hr = record.heart_rate;
    sample.distanceM = record.distance;
    return sample;
  });
}

/** From each stop of the timer to its next start. */
function pausesOf({events = []}: ParsedFit) {
  const pauses: {from: number; to: number}[] = [];
  for (const {event, event_type: kind, timestamp} of events) {
    if (event !== 'timer' || !timestamp) {
      continue;
    }
    const last = pauses.at(-1);
    const isStopped = last?.to === Infinity;
    if (isStopped && kind === 'start') {
      last.to = timestamp.getTime();
    } else if (!isStopped && `${kind}`.startsWith('stop')) {
      pauses.push({from: timestamp.getTime(), to: Infinity});
    }
  }
  return pauses.filter(({from, to}) => from < to && to < Infinity);
}

/** Some devices go on sampling while paused; those samples are left out. */
function splitAtPauses(samples: Sample[], file: ParsedFit): Sample[][] {
  const pausesAhead = pausesOf(file).reverse();
  let pause = pausesAhead.pop();
  const stretches: Sample[][] = [[]];
  for (const sample of samples) {
    while (pause && sample.t >= pause.to) {
      stretches.push([]);
      pause = pausesAhead.pop();
    }
    if (!pause || sample.t <= pause.from) {
      stretches.at(-1)?.push(sample);
    }
  }
  return stretches;
}

/** Such as "trail running", "lap_swimming" or "treadmill". */
function sportOf(session: Session): string {
  const [sport = '', subSport = ''] = [session.sport, session.sub_sport].map(
    name =>
      typeof name === 'string' && !UNSPECIFIC_SPORTS.includes(name) ? name : '',
  );
  const saysItAll = sport === 'fitness_equipment' || subSport.endsWith(sport);
  return subSport && saysItAll ? subSport : `${subSport} ${sport}`;
}

/** Devices that know no local time write UTC there, so 0 says nothing. */
function utcOffsetOf({activity}: ParsedFit): number | undefined {
  const offset =
    Number(activity?.local_timestamp) - Number(activity?.timestamp);
  return offset || undefined;
}

function recordingsOf(file: ParsedFit): Recording[] {
  const samples = samplesOf(file);
  // A watch whose battery died has written no session.
  const sessions: Session[] = file.sessions?.length
    ? file.sessions
    : [
        {
          sport: file.sports?.[0]?.sport,
          sub_sport: file.sports?.[0]?.sub_sport,
        },
      ];
  const startOf = (index: number) => sessions[index]?.start_time?.getTime();

  return sessions.map((session, index) => {
    const from = index === 0 ? -Infinity : (startOf(index) ?? Infinity);
    const until = startOf(index + 1) ?? Infinity;
    const own = samples.filter(({t}) => t >= from && t < until);
    return {
      sport: sportOf(session),
      isListedSport: true,
      hints: [session.sport_profile_name ?? file.sports?.[index]?.name ?? ''],
      // Garmin stores the athlete's 1 to 10 rating times ten.
      effort: session.workout_rpe && session.workout_rpe / 10,
      startAt: startOf(index),
      utcOffsetMs: utcOffsetOf(file),
      totals: {
        elapsedS: session.total_elapsed_time,
        timerS: session.total_timer_time,
        distanceM: session.total_distance,
        ascentM: session.total_ascent,
        avgHr: session.avg_heart_rate,
        maxHr: session.max_heart_rate,
      },
      stretches: splitAtPauses(own, file),
    };
  });
}

async function decode(bytes: Buffer): Promise<ParsedFit[]> {
  try {
    return await new FitParser().parseFilesAsync(slimFit(bytes));
  } catch (error) {
    throw error instanceof Refusal
      ? error
      : damaged('is damaged: its FIT records cannot be read');
  }
}

const kindOf = (file: ParsedFit) => file.file_ids?.[0]?.type ?? 'activity';

export async function readFit(bytes: Buffer): Promise<Recording[]> {
  if (bytes.length > IMPORT_LIMITS.fitMb * MEGABYTE) {
    throw tooLarge('The FIT file', IMPORT_LIMITS.fitMb);
  }
  const files = await decode(bytes);
  const activities = files.filter(
    file =>
      kindOf(file) === 'activity' &&
      (file.sessions?.length || file.records?.length),
  );
  if (activities.length > 0) {
    return activities.flatMap(recordingsOf);
  }
  throw files.some(file => kindOf(file) === 'course')
    ? plannedCourse()
    : notAWorkout(
        'This FIT file holds no recorded workout. Watches keep settings, plans and daily health data in such files too.',
      );
}
