import {distanceFigure, formatStopwatch} from '@stridekin/core/units';
import {speedOf, tempoOf} from '@stridekin/core/workout/figures';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Figures} from '../../../components/Figures';
import {useAthlete} from '../../../contexts/AthleteContext';
import type {LiveRecording} from '../../../tasks/recording/types';
import {colors, space} from '../../../theme';
import {pauseWords, shownSeconds} from '../readings';

interface OutdoorFiguresProps {
  recording: LiveRecording;
  /** Sets the unit beside the distance, to save a line. */
  isCompact: boolean;
}

export function OutdoorFigures({recording, isCompact}: OutdoorFiguresProps) {
  const {units} = useAthlete();
  const {name, unit, figure} = tempoOf(recording.activity, units);
  const pause = pauseWords(recording);
  return (
    <Card style={[isCompact && styles.tight, !!pause && styles.paused]}>
      <View accessible style={isCompact && styles.oneLine}>
        <AppText variant="hero" center>
          {distanceFigure(recording.distanceM, units)}
        </AppText>
        <AppText variant="caption" center>
          {isCompact ? units : `Distance (${units})`}
        </AppText>
      </View>
      <Figures
        figures={[
          {label: 'Time', value: formatStopwatch(shownSeconds(recording))},
          {label: `${name} ${unit}`, value: figure(recording.speedMps)},
          {label: `Average ${unit}`, value: figure(speedOf(recording))},
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  tight: {paddingTop: 0, paddingBottom: space.s, gap: 0},
  oneLine: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'center',
    gap: space.s,
  },
  paused: {backgroundColor: colors.paleAmber},
});
