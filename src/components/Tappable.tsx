import type {ReactNode} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useAction} from '../hooks/useAction';

export interface TappableProps extends Omit<
  PressableProps,
  'onPress' | 'style' | 'children'
> {
  /** May return a promise: further taps wait for it, and a failure is shown. */
  onPress(): unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode | ((isBusy: boolean) => ReactNode);
}

/** The base of every control: a role, a pressed look and a safe handler. */
export function Tappable({onPress, style, children, ...props}: TappableProps) {
  const {run, isBusy} = useAction(onPress);
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      {...props}
      onPress={() => run()}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}>
      {typeof children === 'function' ? children(isBusy) : children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.7},
  disabled: {opacity: 0.45},
});
