import {StyleSheet, View} from 'react-native';
import type {MapMarker} from '../../device/views';
import {colors, radius} from '../../theme';
import {AppText} from '../AppText';

export const PIN_SIZE = 36;

const DOT_COLORS = {
  start: colors.green,
  finish: colors.navy,
  position: colors.orange,
  stalePosition: colors.outline,
  alert: colors.red,
};

/** A marker, drawn centred in a square of `PIN_SIZE`. */
export function MapPin({kind, label}: Pick<MapMarker, 'kind' | 'label'>) {
  if (kind === 'split') {
    return (
      <View style={styles.pin}>
        <View style={styles.split}>
          <AppText
            variant="small"
            color="navy"
            allowFontScaling={false}
            style={styles.number}>
            {label}
          </AppText>
        </View>
      </View>
    );
  }
  const color = DOT_COLORS[kind];
  const hasHalo = kind !== 'start' && kind !== 'finish';
  return (
    <View style={[styles.pin, hasHalo && {backgroundColor: `${color}44`}]}>
      <View style={[styles.dot, {backgroundColor: color}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    width: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  dot: {
    width: 18,
    height: 18,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.white,
  },
  split: {
    minWidth: 22,
    height: 22,
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.navy,
    backgroundColor: colors.white,
  },
  number: {fontWeight: '700', textAlign: 'center'},
});
