import {StyleSheet} from 'react-native';
import {colors, radius, space, TOUCH_SIZE, type ColorName} from '../theme';
import {AppText} from './AppText';
import type {Action} from './Button';
import {Icon, type IconName} from './Icon';
import {Tappable} from './Tappable';

interface StatusStripProps extends Action {
  icon: IconName;
  /** A dark colour, since the label is white. */
  color?: ColorName;
}

/** A line above the tab bar for something under way, leading back to it. */
export function StatusStrip({
  icon,
  label,
  color = 'navy',
  onPress,
}: StatusStripProps) {
  return (
    <Tappable
      onPress={onPress}
      style={[styles.strip, {backgroundColor: colors[color]}]}>
      <Icon name={icon} size={14} color="white" />
      <AppText variant="label" color="white" numberOfLines={3} fill>
        {label}
      </AppText>
      <Icon name="chevron-right" size={12} color="white" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    borderRadius: radius.card,
  },
});
