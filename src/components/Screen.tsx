import type {PropsWithChildren, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {space} from '../theme';
import {Header, type HeaderProps} from './Header';
import {usePullToRefresh} from './usePullToRefresh';

type ScrollBodyProps = PropsWithChildren<{onRefresh?(): unknown}>;

/** A padded, scrolling column of cards and rows. */
export function ScrollBody({onRefresh, children}: ScrollBodyProps) {
  return (
    <ScrollView
      refreshControl={usePullToRefresh(onRefresh)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.body}
      tabIndex={0}>
      {children}
    </ScrollView>
  );
}

interface ScreenProps extends Partial<HeaderProps>, ScrollBodyProps {
  /** Stays under the header: in-screen tabs or a search field. */
  top?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** The children scroll by themselves, as a list or a `ScrollBody` does. */
  fixed?: boolean;
}

export function Screen({
  title,
  top,
  footer,
  fixed,
  onRefresh,
  children,
  ...header
}: ScreenProps) {
  return (
    <View style={styles.fill}>
      {title !== undefined && <Header title={title} {...header} />}
      {top && <View style={styles.top}>{top}</View>}
      {fixed ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <ScrollBody onRefresh={onRefresh}>{children}</ScrollBody>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  top: {paddingHorizontal: space.l, paddingBottom: space.s, gap: space.s},
  body: {flexGrow: 1, padding: space.l, paddingTop: space.xs, gap: space.m},
  footer: {paddingHorizontal: space.l, paddingVertical: space.m, gap: space.s},
});
