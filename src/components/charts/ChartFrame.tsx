import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSize} from '../../hooks/useSize';

const HEIGHT = 180;

interface ChartFrameProps {
  children(size: {width: number; height: number}): ReactNode;
}

/** Holds a chart's place, and tells it its size in pixels. */
export function ChartFrame({children}: ChartFrameProps) {
  const {width, onLayout} = useSize();
  return (
    <View onLayout={onLayout} style={styles.frame}>
      {width > 0 && children({width, height: HEIGHT})}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {height: HEIGHT},
});
