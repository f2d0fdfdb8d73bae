import {StyleSheet} from 'react-native';
import type {Action} from '../../../components/Button';
import {Pill} from '../../../components/Pill';
import {Tappable} from '../../../components/Tappable';
import {TOUCH_SIZE, type ColorName} from '../../../theme';

/** Small enough for the foot of the circle, with room around it for a thumb. */
export function PillButton({
  label,
  color = 'white',
  onPress,
}: Action & {color?: ColorName}) {
  return (
    <Tappable onPress={onPress} style={styles.button}>
      <Pill label={label} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {minHeight: TOUCH_SIZE, justifyContent: 'center'},
});
