import {formatStopwatch} from '@stridekin/core/units';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {LineDrawing} from '../../../components/LineDrawing';
import {Ring} from '../../../components/Ring';
import {useSize} from '../../../hooks/useSize';
import type {LiveRecording} from '../../../tasks/recording/types';
import {pauseWords, shownSeconds} from '../readings';

const LARGEST_SIZE = 260;

/** Goes round once in a guided session, and once a minute in a free one. */
export function TimerRing({recording}: {recording: LiveRecording}) {
  const {width, onLayout} = useSize();
  const size = Math.min(LARGEST_SIZE, Math.round(width * 0.62));
  const {guide, paused} = recording;
  const drawing = guide?.step?.drawing;
  const seconds = Math.round(shownSeconds(recording));
  return (
    <View accessible role="timer" onLayout={onLayout} style={styles.frame}>
      {size > 0 && (
        <Ring
          size={size}
          share={guide?.share ?? (seconds % 60) / 60}
          color={paused ? 'amber' : 'navy'}>
          {drawing && <LineDrawing drawing={drawing} size={size * 0.55} />}
          <AppText
            variant="hero"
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
  frame: {alignItems: 'center'},
});
