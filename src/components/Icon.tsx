import {
  FontAwesome5,
  type FontAwesome5SolidIconName,
} from '@react-native-vector-icons/fontawesome5/static';
import type {Activity} from '@stridekin/core/workout/activity';
import {colors, type ColorName} from '../theme';

export type IconName = FontAwesome5SolidIconName;

export const ACTIVITY_ICONS: Record<Activity, IconName> = {
  run: 'running',
  walk: 'walking',
  cycle: 'biking',
  trek: 'hiking',
  treadmill: 'shoe-prints',
  strength: 'dumbbell',
  yoga: 'spa',
};

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the text or control beside it carries the meaning. */
export function Icon({name, size = 18, color = 'navy'}: IconProps) {
  return (
    <FontAwesome5
      aria-hidden
      iconStyle="solid"
      name={name}
      size={size}
      color={colors[color]}
    />
  );
}
