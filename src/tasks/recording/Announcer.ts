import type {Cancel} from '@stridekin/core/clock';
import type {Units} from '@stridekin/core/units';
import type {Speech, Vibration} from '../../device/cues';
import type {Session, Task} from '../Session';
import {cuesBetween} from './cues';
import {createRecorder, type Recorder} from './Recorder';
import type {LiveRecording} from './types';

/** An output is left out when the athlete has turned it off. */
interface CueSettings {
  units: Units;
  speech?: Speech;
  vibration?: Vibration;
}

/** Speaks and buzzes as the recording goes on, with or without a screen. */
export class Announcer implements Task {
  readonly stop: Cancel;
  private settings: CueSettings = {units: 'km'};
  private last: LiveRecording | null | undefined;

  constructor({live}: Recorder) {
    this.last = live.get();
    this.stop = live.subscribe(recording => this.follow(recording));
  }

  configure(settings: CueSettings): void {
    if (!settings.speech) {
      this.settings.speech?.silence();
    }
    this.settings = settings;
  }

  private follow(after: LiveRecording | null | undefined): void {
    const {units, speech, vibration} = this.settings;
    const before = this.last;
    this.last = after;
    // Words about a step or a workout that is over would only delay the next.
    if (before && (!after || before.guide?.index !== after.guide?.index)) {
      speech?.silence();
    }
    const cues = cuesBetween(before, after, units);
    cues.forEach(cue => speech?.say(cue.sentence));
    const buzzes = Math.max(0, ...cues.map(cue => cue.buzzes));
    if (buzzes > 0) {
      vibration?.buzz(buzzes);
    }
  }
}

export const createAnnouncer = (session: Session) =>
  new Announcer(session.task(createRecorder));
