import type {Ref} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {colors, inputSurface, space, typography} from '../../theme';
import {Field, type FieldProps} from './Field';

interface TextBoxProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
}

/** An input whose label is only spoken, for a search or a chat. */
export function TextBox({label, style, ...props}: TextBoxProps) {
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.hint}
      {...props}
      style={[styles.input, props.multiline && styles.multiline, style]}
    />
  );
}

type TextFieldProps = TextBoxProps & FieldProps;

export function TextField({aside, hint, error, style, ...box}: TextFieldProps) {
  return (
    <Field label={box.label} aside={aside} hint={hint} error={error}>
      <TextBox {...box} style={[!!error && styles.invalid, style]} />
    </Field>
  );
}

interface FormTextProps<
  Values extends FieldValues,
  Parsed,
> extends TextFieldProps {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

/** A `TextField` that takes its value and error from a react-hook-form form. */
export function FormText<Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: FormTextProps<Values, Parsed>) {
  const {field, fieldState} = useController({control, name});
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

/** Spread onto a field that takes an email address. */
export const EMAIL_KEYBOARD = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  placeholder: 'name@example.com',
} as const;

const styles = StyleSheet.create({
  input: {
    ...inputSurface,
    minWidth: 0,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderWidth: 1,
    borderColor: colors.track,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
  multiline: {minHeight: 96, textAlignVertical: 'top'},
  invalid: {borderColor: colors.red},
});
