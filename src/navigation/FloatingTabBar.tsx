import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../components/AppText';
import {Icon} from '../components/Icon';
import {Tappable} from '../components/Tappable';
import {useIsTyping} from '../hooks/useIsTyping';
import {CircleStrips} from '../screens/circle/CircleStrips';
import {RecordingStrip} from '../screens/record/RecordingStrip';
import {SyncStrip} from '../screens/sync/SyncStrip';
import {colors, radius, shadow, space, TOUCH_SIZE} from '../theme';
import {TABS} from './tabs';

/** It takes its own room in the layout, so no content can hide behind it. */
export function FloatingTabBar({state, navigation}: BottomTabBarProps) {
  if (useIsTyping()) {
    return null;
  }
  return (
    <View style={styles.dock}>
      <CircleStrips />
      <SyncStrip />
      <RecordingStrip />
      <View role="tablist" aria-label="Main" style={styles.bar}>
        {TABS.map(({name, icon}, index) => {
          const isActive = index === state.index;
          return (
            <Tappable
              key={name}
              role="tab"
              aria-selected={isActive}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}>
              <View style={[styles.disc, isActive && styles.activeDisc]}>
                <Icon name={icon} color={isActive ? 'navy' : 'text'} />
              </View>
              <AppText
                variant="small"
                color="text"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.2}>
                {name}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {marginHorizontal: 10, marginBottom: 15, gap: space.xs},
  bar: {
    flexDirection: 'row',
    borderRadius: radius.card,
    backgroundColor: colors.tabBar,
    ...shadow,
  },
  // With large text on a small phone, a longer label needs more than a sixth.
  tab: {
    flexGrow: 1,
    minWidth: TOUCH_SIZE,
    alignItems: 'center',
    paddingVertical: 6,
    gap: 1,
  },
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 18,
  },
  activeDisc: {backgroundColor: colors.white},
});
