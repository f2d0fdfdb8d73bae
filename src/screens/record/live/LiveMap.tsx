import {Pill} from '../../../components/Pill';
import {useAthlete} from '../../../contexts/AthleteContext';
import type {LiveRecording} from '../../../tasks/recording/types';
import {pauseWords} from '../readings';
import {SignalMap} from '../SignalMap';
import {liveMarkers} from './liveMarkers';

export function LiveMap({recording}: {recording: LiveRecording}) {
  const {units} = useAthlete();
  const pause = pauseWords(recording);
  return (
    <SignalMap
      interactive
      label="Map of your route so far"
      lines={recording.lines}
      markers={liveMarkers(recording, units)}
      signal={recording.paused ? null : recording.signal}>
      {pause && <Pill icon="pause" color="amber" label={pause} />}
    </SignalMap>
  );
}
