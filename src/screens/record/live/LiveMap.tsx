import {StyleSheet, View} from 'react-native';
import {Inline} from '../../../components/Inline';
import {MapCard} from '../../../components/map/MapCard';
import {Pill} from '../../../components/Pill';
import {useAthlete} from '../../../contexts/AthleteContext';
import type {LiveRecording} from '../../../tasks/recording/types';
import {space} from '../../../theme';
import {pauseWords} from '../readings';
import {SignalPill} from '../SignalPill';
import {liveMarkers} from './liveMarkers';

export function LiveMap({recording}: {recording: LiveRecording}) {
  const {units} = useAthlete();
  const pause = pauseWords(recording);
  return (
    <View style={styles.frame}>
      <MapCard
        interactive
        label="Map of your route so far"
        lines={recording.lines}
        markers={liveMarkers(recording, units)}
        style={StyleSheet.absoluteFill}
      />
      <Inline aria-live="polite" style={styles.pills}>
        {!recording.paused && <SignalPill signal={recording.signal} />}
        {pause && <Pill icon="pause" color="amber" label={pause} />}
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flexGrow: 1, minHeight: 96},
  pills: {position: 'absolute', top: space.s, left: space.s},
});
