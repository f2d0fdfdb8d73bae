import {clamp} from '@stridekin/core/numbers';
import {StyleSheet, View} from 'react-native';
import {colors, radius, type ColorName} from '../theme';

interface MeterProps {
  label: string;
  /** From 0 to 1. */
  share: number;
  color?: ColorName;
}

export function Meter({label, share, color = 'navy'}: MeterProps) {
  const percent = Math.round(clamp(share, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View
        style={[
          styles.track,
          {width: `${percent}%`, backgroundColor: colors[color]},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 10,
    borderRadius: radius.round,
    backgroundColor: colors.track,
  },
});
