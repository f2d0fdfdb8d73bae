import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {colors, radius, space} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Tappable} from './Tappable';

export interface Action {
  label: string;
  /** While a returned promise is under way, the button shows it. */
  onPress(): unknown;
}

interface ButtonProps extends Action {
  kind?: 'primary' | 'outline' | 'quiet' | 'danger';
  icon?: IconName;
  disabled?: boolean;
  /** Shares a row's width with its neighbours. */
  fill?: boolean;
  /** Says more than `label` to a screen reader, as in "Accept Ben's invite". */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  kind = 'primary',
  icon,
  fill,
  spokenLabel = label,
  style,
  ...props
}: ButtonProps) {
  const ink = kind === 'primary' || kind === 'danger' ? 'white' : 'navy';
  return (
    <Tappable
      {...props}
      aria-label={spokenLabel}
      style={[styles.button, styles[kind], fill && styles.fill, style]}>
      {isBusy => (
        <>
          {isBusy && <ActivityIndicator aria-hidden color={colors[ink]} />}
          {icon && !isBusy && <Icon name={icon} size={16} color={ink} />}
          <AppText variant="strong" color={ink} center style={styles.label}>
            {label}
          </AppText>
        </>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    borderRadius: radius.card,
  },
  primary: {backgroundColor: colors.navy},
  danger: {backgroundColor: colors.red},
  outline: {
    backgroundColor: colors.white,
    borderWidth: 1,
    borderColor: colors.navy,
  },
  quiet: {backgroundColor: 'transparent'},
  fill: {flexGrow: 1, flexShrink: 1},
  label: {flexShrink: 1},
});
