import {StyleSheet, Text, type TextProps} from 'react-native';
import {colors, typography, type ColorName} from '../theme';

type Variant = keyof typeof typography;

export interface AppTextProps extends TextProps {
  variant?: Variant;
  /** Captions and small print are muted unless told otherwise. */
  color?: ColorName;
  center?: boolean;
  /** Takes the rest of a row, and wraps there. */
  fill?: boolean;
}

const QUIET: Variant[] = ['caption', 'small'];
const ALREADY_LARGE: Variant[] = ['hero', 'figure', 'title'];

export function AppText({
  variant = 'body',
  color = QUIET.includes(variant) ? 'muted' : 'text',
  center,
  fill,
  style,
  ...props
}: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={ALREADY_LARGE.includes(variant) ? 1.3 : 2}
      {...props}
      style={[
        typography[variant],
        {color: colors[color]},
        center && styles.center,
        fill && styles.fill,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  center: {textAlign: 'center'},
  fill: {flex: 1},
});
