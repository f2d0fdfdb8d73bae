import {sum} from '@stridekin/core/numbers';
import {notAWorkout, plannedCourse} from '../Refusal';
import {
  blankSample,
  type Recording,
  type Sample,
  type StatedTotals,
} from './recording';
import type {XmlElement, XmlFormat} from './xml';
import {readNumber, type ReadTime} from './xmlValues';

// Keyed by parent and element, since laps and points use the same names.
const SAMPLE_FIELDS = new Map<string, Exclude<keyof Sample, 't'>>([
  ['position/latitudedegrees', 'lat'],
  ['position/longitudedegrees', 'lon'],
  ['trackpoint/altitudemeters', 'altM'],
  ['trackpoint/distancemeters', 'distanceM'],
  ['heartratebpm/value', 'hr'],
]);

const LAP_FIELDS = new Map<string, keyof StatedTotals>([
  ['lap/totaltimeseconds', 'timerS'],
  ['lap/distancemeters', 'distanceM'],
  ['averageheartratebpm/value', 'avgHr'],
  ['maximumheartratebpm/value', 'maxHr'],
]);

function addUp(laps: StatedTotals[]): StatedTotals {
  const timeOf = (lap: StatedTotals) => lap.timerS ?? 0;
  const withHr = laps.filter(lap => lap.avgHr);
  const beats = sum(withHr.map(lap => (lap.avgHr ?? 0) * timeOf(lap)));
  return {
    timerS: sum(laps.map(timeOf)),
    distanceM: sum(laps.map(lap => lap.distanceM ?? 0)),
    avgHr: beats / sum(withHr.map(timeOf)),
    maxHr: laps.reduce((most, lap) => Math.max(most, lap.maxHr ?? 0), 0),
  };
}

const newRecording = (): Recording => ({
  hints: [],
  totals: {},
  stretches: [[]],
});

export class Tcx implements XmlFormat {
  private readonly recordings: Recording[] = [];
  private recording = newRecording();
  private laps: StatedTotals[] = [];
  private lap: StatedTotals = {};
  private lapHasTrack = false;
  private sample = blankSample();
  private hasCourse = false;

  constructor(private readonly readTime: ReadTime) {}

  open(name: string, attributes: Record<string, string>): void {
    switch (name) {
      case 'trackpoint':
        this.sample = blankSample();
        this.recording.stretches.at(-1)?.push(this.sample);
        break;
      case 'track':
        // Each lap opens a track; a further one follows a pause.
        if (this.lapHasTrack) {
          this.recording.stretches.push([]);
        }
        this.lapHasTrack = true;
        break;
      case 'lap':
        this.lap = {};
        this.laps.push(this.lap);
        this.lapHasTrack = false;
        this.recording.startAt ??= this.readTime(attributes.StartTime ?? '');
        break;
      case 'activity':
        this.recording = newRecording();
        this.laps = [];
        // The schema knows only Running, Biking and Other.
        this.recording.sport = attributes.Sport?.replace(/^other$/i, '');
        break;
      case 'course':
        this.hasCourse = true;
    }
  }

  close({name, place}: XmlElement, text: string): void {
    const sampleField = SAMPLE_FIELDS.get(place);
    const lapField = LAP_FIELDS.get(place);
    if (sampleField) {
      this.sample[sampleField] = readNumber(text);
    } else if (lapField) {
      this.lap[lapField] = readNumber(text);
    } else if (place === 'trackpoint/time') {
      this.sample.t = this.readTime(text);
    } else if (place === 'activity/notes') {
      this.recording.notes = text;
      this.recording.hints.push(text);
    } else if (place === 'plan/name') {
      // Polar puts the name of its sport profile here.
      this.recording.hints.unshift(text);
    } else if (name === 'activity') {
      this.recordings.push({...this.recording, totals: addUp(this.laps)});
      this.recording = newRecording();
    }
  }

  finish(): Recording[] {
    if (this.recordings.length > 0) {
      return this.recordings;
    }
    throw this.hasCourse
      ? plannedCourse()
      : notAWorkout('This TCX file holds no recorded workout.');
  }
}
