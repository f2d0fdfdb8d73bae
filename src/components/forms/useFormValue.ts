import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';

/** A form's value as the props of a picker, a switch or a date field. */
export function useFormValue<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Parsed,
>(control: Control<Values, unknown, Parsed>, name: Name) {
  const {field, fieldState} = useController({control, name});
  return {
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error?.message,
  };
}
