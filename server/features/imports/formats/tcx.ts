import {sum} from '@stridekin/core/numbers';
import {notAWorkout, plannedCourse} from '../Refusal';
import {
  blankSample,
  type Recording,
  type Sample,
  type StatedTotals,
} from './recording';
import type {ElementReader, XmlFormat} from './xml';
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
  /** Polar's name for the sport. */
  private profile = '';
  private hasCourse = false;

  constructor(private readonly readTime: ReadTime) {}

  readerOf([name, parent]: string[]): ElementReader | undefined {
    const place = `${parent}/${name}`;
    const sampleField = SAMPLE_FIELDS.get(place);
    if (sampleField) {
      return {close: text => (this.sample[sampleField] = readNumber(text))};
    }
    const lapField = LAP_FIELDS.get(place);
    if (lapField) {
      return {close: text => (this.lap[lapField] = readNumber(text))};
    }
    switch (name === 'activity' || name === 'course' ? name : place) {
      case 'activity':
        return {
          open: ({Sport}) => this.openActivity(Sport),
          close: () => this.closeActivity(),
        };
      case 'activity/lap':
        return {open: ({StartTime}) => this.openLap(StartTime)};
      case 'lap/track':
        return {open: () => this.openTrack()};
      case 'track/trackpoint':
        return {open: () => this.openSample()};
      case 'trackpoint/time':
        return {close: text => (this.sample.t = this.readTime(text))};
      case 'activity/notes':
        return {close: text => (this.recording.notes = text)};
      case 'plan/name':
        return {close: text => (this.profile = text)};
      case 'course':
        return {open: () => (this.hasCourse = true)};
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

  private openActivity(sport = '') {
    // The schema knows only Running, Biking and Other.
    this.recording = {...newRecording(), sport: sport.replace(/^other$/i, '')};
    this.laps = [];
    this.profile = '';
  }

  private openLap(startTime = '') {
    this.lap = {};
    this.laps.push(this.lap);
    this.lapHasTrack = false;
    this.recording.startAt ??= this.readTime(startTime);
  }

  /** Each lap opens a track; a further one follows a pause. */
  private openTrack() {
    if (this.lapHasTrack) {
      this.recording.stretches.push([]);
    }
    this.lapHasTrack = true;
  }

  private openSample() {
    this.sample = blankSample();
    this.recording.stretches.at(-1)?.push(this.sample);
  }

  private closeActivity() {
    const {sport, notes = ''} = this.recording;
    this.recordings.push({
      ...this.recording,
      sport: sport || this.profile,
      hints: [this.profile, notes],
      totals: addUp(this.laps),
    });
    this.recording = newRecording();
  }
}
