import {StyleSheet, View, type ViewProps} from 'react-native';
import {space} from '../theme';

interface InlineProps extends ViewProps {
  gap?: keyof typeof space;
  wrap?: boolean;
}

/** Lays its children side by side. */
export function Inline({gap = 's', wrap, style, ...props}: InlineProps) {
  return (
    <View
      {...props}
      style={[styles.inline, {gap: space[gap]}, wrap && styles.wrap, style]}
    />
  );
}

const styles = StyleSheet.create({
  inline: {flexDirection: 'row', alignItems: 'center'},
  wrap: {flexWrap: 'wrap'},
});
