import {distanceFigure, formatStopwatch} from '@stridekin/core/units';
import {speedOf, tempoOf} from '@stridekin/core/workout/figures';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Figures} from '../../../components/Figures';
import {useAthlete} from '../../../contexts/AthleteContext';
import type {LiveRecording} from '../../../tasks/recording/types';
import {colors} from '../../../theme';
import {pauseWords, shownSeconds} from '../readings';

export function OutdoorFigures({recording}: {recording: LiveRecording}) {
  const {units} = useAthlete();
  const {name, unit, figure} = tempoOf(recording.activity, units);
  return (
    <Card style={!!pauseWords(recording) && styles.paused}>
      <View accessible>
        <AppText variant="hero" center>
          {distanceFigure(recording.distanceM, units)}
        </AppText>
        <AppText variant="caption" center>
          Distance ({units})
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
  paused: {backgroundColor: colors.paleAmber},
});
