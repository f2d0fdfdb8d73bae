import {StyleSheet} from 'react-native';
import {colors, radius, space, type ColorName} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Inline} from './Inline';

interface PillProps {
  label: string;
  /** A light colour, since the label is dark. */
  color?: ColorName;
  icon?: IconName;
}

export function Pill({label, color = 'paleBlue', icon}: PillProps) {
  return (
    <Inline gap="xs" style={[styles.pill, {backgroundColor: colors[color]}]}>
      {icon && <Icon name={icon} size={12} color="text" />}
      <AppText variant="small" color="text" style={styles.label}>
        {label}
      </AppText>
    </Inline>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 26,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.round,
  },
  label: {fontWeight: '700', flexShrink: 1},
});
