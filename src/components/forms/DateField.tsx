import {StyleSheet, View} from 'react-native';
import {useDevice} from '../../contexts/DeviceContext';
import type {DatePickerProps, TimePickerProps} from '../../device/views';
import {inputSurface, space} from '../../theme';
import {Field, type FieldProps} from './Field';

export function DateField({
  hint,
  error,
  ...picker
}: DatePickerProps & FieldProps) {
  const {DatePicker} = useDevice().views;
  return (
    <Field label={picker.label} hint={hint} error={error}>
      <View style={styles.box}>
        <DatePicker {...picker} />
      </View>
    </Field>
  );
}

export function TimeField({
  hint,
  error,
  ...picker
}: TimePickerProps & FieldProps) {
  const {TimePicker} = useDevice().views;
  return (
    <Field label={picker.label} hint={hint} error={error}>
      <View style={styles.box}>
        <TimePicker {...picker} />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {...inputSurface, paddingHorizontal: space.l, justifyContent: 'center'},
});
