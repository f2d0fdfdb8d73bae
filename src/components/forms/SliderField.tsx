import Slider from '@react-native-community/slider';
import {clamp} from '@stridekin/core/numbers';
import {useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useAction} from '../../hooks/useAction';
import {colors, TOUCH_SIZE} from '../../theme';
import {IconButton} from '../IconButton';
import {Inline} from '../Inline';
import {Field, type FieldProps} from './Field';

interface SliderFieldProps extends Omit<FieldProps, 'aside'> {
  value: number;
  min?: number;
  max: number;
  step?: number;
  /** The value in words, shown beside the label and spoken. */
  describe(value: number): string;
  /** Called when the thumb is let go, not while it is dragged. */
  onChange(value: number): unknown;
}

/** A slider between two buttons that move it by one step. */
export function SliderField({
  value,
  min = 0,
  max,
  step = 1,
  describe,
  onChange,
  ...field
}: SliderFieldProps) {
  const [unsaved, setUnsaved] = useState<number>();
  const isDragged = useRef(false);
  const shown = unsaved ?? value;

  const {run: choose} = useAction(
    async (wanted: number) => {
      isDragged.current = false;
      try {
        await (wanted !== value && onChange(clamp(wanted, min, max)));
      } finally {
        setUnsaved(undefined);
      }
    },
    {overlap: true},
  );

  return (
    <Field {...field} aside={describe(shown)}>
      <Inline gap="xs">
        <IconButton
          icon="minus-circle"
          label={`Less: ${field.label}`}
          disabled={value <= min}
          onPress={() => choose(value - step)}
        />
        <Slider
          aria-label={field.label}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={shown}
          aria-valuetext={describe(shown)}
          accessibilityLabel={field.label}
          value={shown}
          minimumValue={min}
          maximumValue={max}
          step={step}
          tapToSeek
          onSlidingStart={() => (isDragged.current = true)}
          // A screen reader changes the value without any drag.
          onValueChange={next =>
            (isDragged.current ? setUnsaved : choose)(next)
          }
          onSlidingComplete={choose}
          minimumTrackTintColor={colors.navy}
          maximumTrackTintColor={colors.tabBar}
          thumbTintColor={colors.navy}
          style={styles.slider}
        />
        <IconButton
          icon="plus-circle"
          label={`More: ${field.label}`}
          disabled={value >= max}
          onPress={() => choose(value + step)}
        />
      </Inline>
    </Field>
  );
}

const styles = StyleSheet.create({
  slider: {flex: 1, height: TOUCH_SIZE},
});
