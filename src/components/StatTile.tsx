import {StyleSheet} from 'react-native';
import {cardSurface, space, type ColorName} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Tappable} from './Tappable';

interface StatTileProps {
  icon: IconName;
  iconColor?: ColorName;
  value: string;
  label: string;
  onPress(): unknown;
}

/** One of a pair in an `Inline`. */
export function StatTile({
  icon,
  iconColor,
  value,
  label,
  onPress,
}: StatTileProps) {
  return (
    <Tappable onPress={onPress} style={styles.tile}>
      <Icon name={icon} size={20} color={iconColor} />
      <AppText variant="strong" center>
        {value}
      </AppText>
      <AppText variant="caption" center>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...cardSurface,
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingVertical: space.m,
    paddingHorizontal: space.s,
    gap: 2,
  },
});
