import {useNavigation, useRoute} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space, TOUCH_SIZE} from '../theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Icon buttons or pills on the right. */
  actions?: ReactNode;
  /** Sets the title on the left, as Home and the recorder do. */
  alignLeft?: boolean;
}

export function Header({title, subtitle, actions, alignLeft}: HeaderProps) {
  const navigation = useNavigation();
  const route = useRoute();
  const state = navigation.getState();
  const hasBack = state?.type === 'stack' && state.routes[0]?.key !== route.key;
  const isTabTitle = !hasBack && !alignLeft;
  return (
    <View style={styles.header}>
      <View style={alignLeft && !hasBack ? styles.margin : styles.side}>
        {hasBack && (
          <IconButton
            icon="arrow-left"
            label="Back"
            color="text"
            onPress={navigation.goBack}
          />
        )}
      </View>
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant={isTabTitle ? 'title' : 'heading'}
          center={!alignLeft}
          numberOfLines={2}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="caption" center={!alignLeft}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.side}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    padding: space.s,
    flexDirection: 'row',
    alignItems: 'center',
  },
  side: {minWidth: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center'},
  margin: {width: space.s},
  titles: {flex: 1},
});
