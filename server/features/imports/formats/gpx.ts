import {MINUTE_MS} from '@stridekin/core/clock';
import {notAWorkout, routeWithoutTimes} from '../Refusal';
import {
  blankSample,
  type Recording,
  type Sample,
  type StatedTotals,
} from './recording';
import type {XmlElement, XmlFormat} from './xml';
import {readNumber, type ReadTime} from './xmlValues';

// GPX itself has only `ele`; the rest are makers' extensions and our own.
const SAMPLE_FIELDS = new Map<string, Exclude<keyof Sample, 't'>>([
  ['ele', 'altM'],
  ['hr', 'hr'],
  ['heartrate', 'hr'],
  ['bpm', 'hr'],
  ['distance', 'distanceM'],
  ['hacc', 'accuracyM'],
  ['accuracy', 'accuracyM'],
  ['accuracy_horizontal', 'accuracyM'],
  ['moving', 'movingS'],
]);

/** The totals in the `stridekin` extension of our own export. */
const SUMMARY_FIELDS = new Map<string, keyof StatedTotals>([
  ['elapsed', 'elapsedS'],
  ['moving', 'timerS'],
  ['distance', 'distanceM'],
  ['ascent', 'ascentM'],
  ['avghr', 'avgHr'],
  ['maxhr', 'maxHr'],
]);

/** Strava's older exports give the sport as a number. */
const STRAVA_SPORTS = new Map([
  ['1', 'cycling'],
  ['4', 'hiking'],
  ['9', 'running'],
  ['10', 'walking'],
]);

const LONGEST_BREAK_MS = 30 * MINUTE_MS;

const newRecording = (): Recording => ({hints: [], totals: {}, stretches: []});

/** Some apps begin a new track at each lap or pause. */
function continues(earlier: Recording, later: Recording): boolean {
  const breakMs =
    Number(later.stretches[0]?.[0]?.t) -
    Number(earlier.stretches.at(-1)?.at(-1)?.t);
  return (
    earlier.sport === later.sport && breakMs >= 0 && breakMs < LONGEST_BREAK_MS
  );
}

export class Gpx implements XmlFormat {
  private readonly recordings: Recording[] = [];
  private recording = newRecording();
  private sample: Sample | undefined;
  private documentName = '';
  private hasPlannedRoute = false;

  constructor(private readonly readTime: ReadTime) {}

  open(name: string, attributes: Record<string, string>): void {
    switch (name) {
      // A track point must have a position, so our export has `sample` too.
      case 'trkpt':
      case 'sample':
        this.sample = blankSample();
        this.sample.lat = readNumber(attributes.lat);
        this.sample.lon = readNumber(attributes.lon);
        this.recording.stretches.at(-1)?.push(this.sample);
        break;
      case 'trkseg':
        this.recording.stretches.push([]);
        break;
      case 'trk':
        this.recording = newRecording();
        break;
      case 'stridekin':
        this.recording.isOwnExport = true;
        break;
      case 'rte':
        this.hasPlannedRoute = true;
    }
  }

  close({name, parent, place}: XmlElement, text: string): void {
    if (this.sample) {
      this.closeInSample(this.sample, name, text);
    } else if (parent === 'stridekin') {
      this.closeInSummary(name, text);
    } else if (name === 'trk') {
      this.closeTrack();
    } else {
      this.closeDescription(place, text);
    }
  }

  finish(): Recording[] {
    if (this.recordings.length > 0) {
      return this.recordings;
    }
    throw this.hasPlannedRoute
      ? routeWithoutTimes()
      : notAWorkout('This GPX file holds no recorded track.');
  }

  private closeInSample(sample: Sample, name: string, text: string) {
    const field = SAMPLE_FIELDS.get(name);
    if (field) {
      sample[field] ??= readNumber(text);
    } else if (name === 'time') {
      sample.t = this.readTime(text);
    } else if (name === 'trkpt' || name === 'sample') {
      this.sample = undefined;
    }
  }

  private closeInSummary(name: string, text: string) {
    const field = SUMMARY_FIELDS.get(name);
    if (field) {
      this.recording.totals[field] = readNumber(text);
    } else if (name === 'start') {
      this.recording.startAt = this.readTime(text);
    } else if (name === 'timezone') {
      this.recording.timeZone = text;
    } else if (name === 'effort') {
      this.recording.effort = readNumber(text);
    }
  }

  private closeDescription(place: string, text: string) {
    switch (place) {
      case 'gpx/name':
      case 'metadata/name':
        this.documentName = text;
        break;
      case 'trk/name':
        this.recording.title = text;
        break;
      case 'trk/desc':
        this.recording.notes = text;
        break;
      case 'trk/type':
      case 'extensions/activity':
        this.recording.sport = STRAVA_SPORTS.get(text) ?? text;
    }
  }

  private closeTrack() {
    const track = this.recording;
    const previous = this.recordings.at(-1);
    if (previous && continues(previous, track)) {
      track.stretches.forEach(stretch => previous.stretches.push(stretch));
    } else {
      const title = track.title || this.documentName;
      this.recordings.push({...track, title, hints: [title]});
    }
  }
}
