import {formatStopwatch} from '@stridekin/core/units';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {LineDrawing} from '../../../components/LineDrawing';
import {Ring} from '../../../components/Ring';
import type {LiveRecording} from '../../../tasks/recording/types';
import {pauseWords, shownSeconds} from '../readings';

interface TimerRingProps {
  recording: LiveRecording;
  size: number;
}

/** Goes round once in a guided session, and once a minute in a free one. */
export function TimerRing({recording, size}: TimerRingProps) {
  const {guide, paused} = recording;
  const drawing = guide?.step?.drawing;
  const seconds = Math.round(shownSeconds(recording));
  return (
    <View accessible role="timer" style={styles.frame}>
      {size > 0 && (
        <Ring
          size={size}
          share={guide?.share ?? (seconds % 60) / 60}
          color={paused ? 'amber' : 'navy'}>
          {drawing && <LineDrawing drawing={drawing} size={size * 0.55} />}
          <AppText
            variant="hero"
            allowFontScaling={false}
            style={{fontSize: size / (drawing ? 11 : 5.5)}}>
            {formatStopwatch(seconds)}
          </AppText>
          {(paused || !drawing) && (
            <AppText variant="caption">
              {pauseWords(recording) ?? 'Time'}
            </AppText>
          )}
        </Ring>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
});
