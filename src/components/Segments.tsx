import {StyleSheet, View} from 'react-native';
import {colors, radius, space, TOUCH_SIZE} from '../theme';
import {AppText} from './AppText';
import type {IconName} from './Icon';
import {Tappable} from './Tappable';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

export interface ChoiceProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): unknown;
}

/** In-screen tabs, or with `isSetting` a choice among a few values. */
export function Segments<Value>({
  label,
  options,
  value,
  onChange,
  isSetting,
}: ChoiceProps<Value> & {isSetting?: boolean}) {
  return (
    <View
      role={isSetting ? 'radiogroup' : 'tablist'}
      aria-label={label}
      style={styles.track}>
      {options.map(option => {
        const isChosen = option.value === value;
        return (
          <Tappable
            key={String(option.value)}
            {...(isSetting
              ? {role: 'radio', 'aria-checked': isChosen}
              : {role: 'tab', 'aria-selected': isChosen})}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isChosen && styles.chosen]}>
            <AppText variant="label" color={isChosen ? 'white' : 'text'} center>
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.segmentTrack,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    paddingHorizontal: space.xs,
    justifyContent: 'center',
    borderRadius: radius.card - 2,
  },
  chosen: {backgroundColor: colors.navy},
});
