import {
  distanceFigure,
  formatStopwatch,
  type Units,
} from '@stridekin/core/units';
import {usesGps} from '@stridekin/core/workout/activity';
import {speedOf, tempoOf} from '@stridekin/core/workout/figures';
import type {Figure} from '../../components/Figures';
import type {LiveRecording} from '../../tasks/recording/types';
import {pauseWords, shownSeconds, SIGNAL_WORDS} from '../record/readings';

const pulseOf = (bpm: number | null): Figure => ({
  value: bpm ? String(Math.round(bpm)) : '––',
  label: 'bpm',
});

export function readoutsOf(recording: LiveRecording, units: Units) {
  const {activity, distanceM, speedMps} = recording;
  const {figure, unit} = tempoOf(activity, units);
  return {
    distance: {value: distanceFigure(distanceM, units), label: units},
    distanceNote: usesGps(activity) ? units : `${units}, estimated`,
    time: {value: formatStopwatch(shownSeconds(recording)), label: 'time'},
    tempo: {value: figure(speedMps), label: unit},
    averageTempo: {value: figure(speedOf(recording)), label: unit},
    pulse: pulseOf(recording.hr),
    averagePulse: pulseOf(recording.avgHr),
  };
}

/** The one thing that the athlete should know now, in two or three words. */
export function warningOf(
  recording: LiveRecording,
  isBackgroundRefused: boolean,
): string | null {
  const {activity, signal} = recording;
  if (recording.isDiskFull) {
    return 'Storage full';
  }
  if (usesGps(activity) && signal !== 'good' && signal !== 'fair') {
    return SIGNAL_WORDS[signal];
  }
  return pauseWords(recording) ?? (isBackgroundRefused ? 'Keep open' : null);
}
