import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {useWatchDevice} from '../../../contexts/WatchDeviceContext';
import {useSize} from '../../../hooks/useSize';
import {ground} from '../../../theme';

/** Faces are laid out for the smallest round watch, and enlarged to fit. */
export const DIAL_SIZE = 192;

export function Dial({children}: PropsWithChildren) {
  const {Gradient} = useWatchDevice().views;
  const {width, height, onLayout} = useSize();
  const scale = (Math.min(width, height) || DIAL_SIZE) / DIAL_SIZE;
  return (
    <Gradient {...ground} style={styles.fill}>
      <View onLayout={onLayout} style={[styles.fill, styles.glass]}>
        <View style={[styles.dial, {transform: [{scale}]}]}>{children}</View>
      </View>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  glass: {alignItems: 'center', justifyContent: 'center'},
  dial: {width: DIAL_SIZE, height: DIAL_SIZE},
});
