import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../theme';
import {AppText} from '../AppText';
import {Inline} from '../Inline';

export interface FieldProps {
  label: string;
  /** To the right of the label: a counter or the chosen value. */
  aside?: string;
  hint?: string;
  error?: string;
}

/** A label above an input, and its hint or error below. */
export function Field({
  label,
  aside,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>) {
  return (
    <View style={styles.field}>
      <Inline>
        <AppText variant="label" fill>
          {label}
        </AppText>
        {!!aside && <AppText variant="label">{aside}</AppText>}
      </Inline>
      {children}
      {!!error && (
        <AppText
          role="alert"
          aria-live="polite"
          variant="caption"
          color="darkRed">
          {error}
        </AppText>
      )}
      {!error && !!hint && <AppText variant="caption">{hint}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: space.xs + 2},
});
