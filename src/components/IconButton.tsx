import {StyleSheet} from 'react-native';
import {colors, radius, shadow, TOUCH_SIZE, type ColorName} from '../theme';
import type {Action} from './Button';
import {Icon, type IconName} from './Icon';
import {Tappable} from './Tappable';

interface IconButtonProps extends Action {
  icon: IconName;
  color?: ColorName;
  /** Makes it a raised, round control in this colour. */
  disc?: ColorName;
  size?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  color,
  disc,
  size = TOUCH_SIZE,
  ...props
}: IconButtonProps) {
  return (
    <Tappable
      {...props}
      aria-label={label}
      style={[
        styles.button,
        {width: size, height: size},
        disc && [shadow, {backgroundColor: colors[disc]}],
      ]}>
      <Icon name={icon} size={Math.max(20, size * 0.36)} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
