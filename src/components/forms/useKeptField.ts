import {useEffect, useState} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {useDraft} from '../../hooks/useDraft';

/** Brings a field's text back after a kill. The returned function forgets it. */
export function useKeptField<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: FieldPath<Values>,
  key: string,
): () => void {
  const [kept, keep] = useDraft<string>(key);
  const [leftOver] = useState(kept);
  const {field, fieldState} = useController({control, name});
  const {onChange} = field;
  const typed = fieldState.isDirty ? field.value : undefined;

  useEffect(() => keep(typed), [keep, typed]);
  useEffect(() => {
    if (leftOver !== undefined) {
      onChange(leftOver);
    }
  }, [leftOver, onChange]);

  return () => keep(undefined);
}
