import {Picker} from '@react-native-picker/picker';
import {StyleSheet, View} from 'react-native';
import {useAction} from '../../hooks/useAction';
import {colors, inputSurface, space, typography} from '../../theme';
import type {ChoiceProps} from '../Segments';
import {Field, type FieldProps} from './Field';

export function SelectField<Value extends string | number>({
  options,
  value,
  onChange,
  ...field
}: ChoiceProps<Value> & FieldProps) {
  // By position, because a browser hands every value back as text.
  const {run: choose} = useAction(
    (index: number) => {
      const option = options[index];
      return option && onChange(option.value);
    },
    {overlap: true},
  );
  return (
    <Field {...field}>
      <View style={styles.box}>
        <Picker
          accessibilityLabel={field.label}
          aria-label={field.label}
          selectedValue={value}
          onValueChange={(_, index) => choose(index)}
          dropdownIconColor={colors.navy}
          style={styles.picker}
          itemStyle={styles.wheel}>
          {options.map(option => (
            <Picker.Item
              key={option.value}
              value={option.value}
              label={option.label}
            />
          ))}
        </Picker>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {...inputSurface, paddingHorizontal: space.m},
  picker: {
    minHeight: inputSurface.minHeight,
    borderWidth: 0,
    backgroundColor: colors.white,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
  wheel: {height: 132, color: colors.text, fontSize: 18},
});
