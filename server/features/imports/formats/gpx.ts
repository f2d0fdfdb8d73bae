import {notAWorkout, routeWithoutTimes} from '../Refusal';
import {continues, outingsIn} from './gpxOutings';
import {
  blankSample,
  type Recording,
  type Sample,
  type StatedTotals,
} from './recording';
import type {ElementReader, XmlFormat} from './xml';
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

const sportNamed = (type: string) => STRAVA_SPORTS.get(type) ?? type;

/** A track point must have a position, so our export has `sample` too. */
const isPoint = (name: string) => name === 'trkpt' || name === 'sample';

const newRecording = (): Recording => ({hints: [], totals: {}, stretches: []});

export class Gpx implements XmlFormat {
  private readonly recordings: Recording[] = [];
  private recording = newRecording();
  private sample = blankSample();
  private documentName = '';
  private hasPlannedRoute = false;

  constructor(private readonly readTime: ReadTime) {}

  readerOf([name = '', ...ancestors]: string[]): ElementReader | undefined {
    const [parent] = ancestors;
    if (ancestors.some(isPoint)) {
      return this.readerInSample(name);
    }
    if (isPoint(name)) {
      return {open: ({lat, lon}) => this.openSample(lat, lon)};
    }
    return parent === 'stridekin'
      ? this.readerInSummary(name)
      : this.readerInOutline(`${parent}/${name}`);
  }

  finish(): Recording[] {
    if (this.recordings.length > 0) {
      return this.recordings;
    }
    throw this.hasPlannedRoute
      ? routeWithoutTimes()
      : notAWorkout('This GPX file holds no recorded track.');
  }

  private readerInSample(name: string): ElementReader | undefined {
    if (name === 'time') {
      return {close: text => (this.sample.t = this.readTime(text))};
    }
    const field = SAMPLE_FIELDS.get(name);
    return field && {close: text => (this.sample[field] ??= readNumber(text))};
  }

  private readerInSummary(name: string): ElementReader | undefined {
    const field = SUMMARY_FIELDS.get(name);
    if (field) {
      return {close: text => (this.recording.totals[field] = readNumber(text))};
    }
    switch (name) {
      case 'start':
        return {close: text => (this.recording.startAt = this.readTime(text))};
      case 'timezone':
        return {close: text => (this.recording.timeZone = text)};
      case 'effort':
        return {close: text => (this.recording.effort = readNumber(text))};
    }
  }

  private readerInOutline(place: string): ElementReader | undefined {
    switch (place) {
      case 'gpx/name':
      case 'metadata/name':
        return {close: text => (this.documentName = text)};
      case 'gpx/rte':
        return {open: () => (this.hasPlannedRoute = true)};
      case 'gpx/trk':
        return {
          open: () => (this.recording = newRecording()),
          close: () => this.closeTrack(),
        };
      case 'trk/name':
        return {close: text => (this.recording.title = text)};
      case 'trk/desc':
        return {close: text => (this.recording.notes = text)};
      case 'trk/type':
      case 'extensions/activity':
        return {close: text => (this.recording.sport = sportNamed(text))};
      case 'trk/trkseg':
        return {open: () => this.recording.stretches.push([])};
      case 'extensions/stridekin':
        return {open: () => (this.recording.isOwnExport = true)};
    }
  }

  private openSample(lat?: string, lon?: string) {
    this.sample = blankSample();
    this.sample.lat = readNumber(lat);
    this.sample.lon = readNumber(lon);
    this.recording.stretches.at(-1)?.push(this.sample);
  }

  private closeTrack() {
    const title = this.recording.title || this.documentName;
    for (const stretches of outingsIn(this.recording)) {
      const outing = {...this.recording, title, hints: [title], stretches};
      const previous = this.recordings.at(-1);
      if (previous && continues(previous, outing)) {
        stretches.forEach(stretch => previous.stretches.push(stretch));
      } else {
        this.recordings.push(outing);
      }
    }
  }
}
