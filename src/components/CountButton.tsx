import {StyleSheet, View} from 'react-native';
import {colors, radius, space} from '../theme';
import {AppText} from './AppText';
import type {Action} from './Button';
import type {IconName} from './Icon';
import {IconButton} from './IconButton';

const LARGEST_SHOWN = 9;

interface CountButtonProps extends Action {
  icon: IconName;
  count: number;
}

/** An icon button that shows how much waits behind it. `label` must say so too. */
export function CountButton({count, ...button}: CountButtonProps) {
  return (
    <View>
      <IconButton {...button} />
      {count > 0 && (
        <View aria-hidden style={styles.count}>
          <AppText
            variant="small"
            color="text"
            allowFontScaling={false}
            style={styles.figure}>
            {count > LARGEST_SHOWN ? `${LARGEST_SHOWN}+` : count}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    top: 2,
    right: 2,
    minWidth: 18,
    height: 18,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.amber,
    pointerEvents: 'none',
  },
  figure: {fontWeight: '700'},
});
