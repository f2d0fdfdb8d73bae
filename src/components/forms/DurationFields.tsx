import type {Control, FieldPath} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {Inline} from '../Inline';
import {FormText} from './TextField';

const PARTS = [
  {name: 'hours', label: 'Hours'},
  {name: 'minutes', label: 'Minutes'},
  {name: 'seconds', label: 'Seconds'},
] as const;

type TypedDuration = Record<(typeof PARTS)[number]['name'], string>;

/** The hours, minutes and seconds of a form, side by side. */
export function DurationFields<Values extends TypedDuration, Parsed>({
  control,
}: {
  control: Control<Values, unknown, Parsed>;
}) {
  return (
    <Inline style={styles.parts}>
      {PARTS.map(({name, label}) => (
        <View key={name} style={styles.part}>
          <FormText
            control={control}
            name={name as FieldPath<Values>}
            label={label}
            placeholder="0"
            inputMode="numeric"
          />
        </View>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  parts: {alignItems: 'flex-start'},
  part: {flex: 1},
});
