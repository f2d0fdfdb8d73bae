import {ScrollView, StyleSheet} from 'react-native';
import {colors, radius, space, TOUCH_SIZE} from '../theme';
import {AppText} from './AppText';
import type {Action} from './Button';
import {Icon, type IconName} from './Icon';
import {Inline} from './Inline';
import type {ChoiceProps} from './Segments';
import {Tappable} from './Tappable';

interface ChipProps extends Action {
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  isChosen?: boolean;
  disabled?: boolean;
}

export function Chip({label, icon, isChosen, ...props}: ChipProps) {
  return (
    <Tappable
      {...props}
      aria-checked={isChosen}
      style={[styles.chip, isChosen && styles.chosen]}>
      {icon && (
        <Icon name={icon} size={14} color={isChosen ? 'white' : 'navy'} />
      )}
      <AppText variant="label" color={isChosen ? 'white' : 'text'}>
        {label}
      </AppText>
    </Tappable>
  );
}

/** One choice among many. The chips wrap, or with `scroll` stay on one line. */
export function Chips<Value>({
  label,
  options,
  value,
  onChange,
  scroll,
}: ChoiceProps<Value> & {scroll?: boolean}) {
  const chips = (
    <Inline role="radiogroup" aria-label={label} wrap={!scroll}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          isChosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Inline>
  );
  if (!scroll) {
    return chips;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.line}
      contentContainerStyle={styles.lineContent}>
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    paddingHorizontal: space.m + 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.segmentTrack,
    backgroundColor: colors.white,
  },
  chosen: {backgroundColor: colors.navy, borderColor: colors.navy},
  line: {flexGrow: 0, flexShrink: 0, marginHorizontal: -space.l},
  lineContent: {paddingHorizontal: space.l},
});
