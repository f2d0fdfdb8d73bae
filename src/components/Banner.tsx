import {StyleSheet, View} from 'react-native';
import {cardSurface, colors, space, type ColorName} from '../theme';
import {AppText} from './AppText';
import {Button, type Action} from './Button';
import {Icon, type IconName} from './Icon';
import {Inline} from './Inline';

const TONES = {
  info: {ground: 'row', ink: 'navy', icon: 'info-circle'},
  good: {ground: 'paleGreen', ink: 'green', icon: 'check-circle'},
  warning: {ground: 'paleAmber', ink: 'rust', icon: 'exclamation-triangle'},
  problem: {ground: 'paleRed', ink: 'red', icon: 'exclamation-circle'},
} satisfies Record<string, {ground: ColorName; ink: ColorName; icon: IconName}>;

export type BannerTone = keyof typeof TONES;

interface BannerProps {
  title?: string;
  message: string;
  tone?: BannerTone;
  icon?: IconName;
  action?: Action;
}

/** A message that stays in the page for as long as it is true. */
export function Banner({
  title,
  message,
  tone = 'info',
  icon = TONES[tone].icon,
  action,
}: BannerProps) {
  const {ground, ink} = TONES[tone];
  return (
    <View
      aria-live="polite"
      style={[styles.banner, {backgroundColor: colors[ground]}]}>
      <Inline gap="m">
        <Icon name={icon} color={ink} />
        <View style={styles.text}>
          {!!title && <AppText variant="strong">{title}</AppText>}
          <AppText variant="caption" color="text">
            {message}
          </AppText>
        </View>
      </Inline>
      {action && <Button kind="outline" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {...cardSurface, padding: space.m, gap: space.s},
  text: {flex: 1, gap: 2},
});
