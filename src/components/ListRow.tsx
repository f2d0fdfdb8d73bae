import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {rowSurface, space, type ColorName} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Inline} from './Inline';
import {Tappable} from './Tappable';

export interface ListRowProps {
  title: string;
  /** A name that does not fit is cut short, since it must not be split. */
  isName?: boolean;
  detail?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** In place of an icon: an avatar or a date. */
  leading?: ReactNode;
  /** A pill or a figure. Without one, a row that can be tapped has a chevron. */
  trailing?: ReactNode;
  /** Buttons of the row's own, kept outside its tappable part. */
  controls?: ReactNode;
  onPress?(): unknown;
  style?: StyleProp<ViewStyle>;
}

export function ListRow(props: ListRowProps) {
  const {title, detail, icon, trailing, controls, onPress} = props;
  const content = (
    <>
      {props.leading}
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} color={props.iconColor} />
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="strong" numberOfLines={props.isName ? 1 : undefined}>
          {title}
        </AppText>
        {!!detail && <AppText variant="caption">{detail}</AppText>}
      </View>
      {trailing}
      {onPress && !trailing && !controls && (
        <Icon name="chevron-right" size={12} color="muted" />
      )}
    </>
  );
  return (
    <View style={[styles.row, props.style]}>
      {onPress ? (
        <Tappable onPress={onPress} style={styles.main}>
          {content}
        </Tappable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {controls && <Inline style={styles.controls}>{controls}</Inline>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {...rowSurface, flexDirection: 'row'},
  main: {
    flex: 1,
    minHeight: 56,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
  },
  icon: {width: 26, alignItems: 'center'},
  text: {flex: 1, gap: 2},
  controls: {paddingRight: space.s},
});
