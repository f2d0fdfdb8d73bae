import {useEffect, useEffectEvent, type PropsWithChildren} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, space} from '../theme';
import {AppText} from './AppText';

interface SheetProps extends PropsWithChildren {
  title: string;
  message?: string;
  isOpen: boolean;
  onClose(): void;
  /** It has left the screen. iOS can show no picker or other sheet until then. */
  onGone?(): void;
}

const REPORTS_DISMISSAL = Platform.OS === 'ios';

/** A panel that rises over the screen, for a question or a short form. */
export function Sheet({
  title,
  message,
  isOpen,
  onClose,
  onGone,
  children,
}: SheetProps) {
  const insets = useSafeAreaInsets();
  const reportGone = useEffectEvent(() => onGone?.());
  useEffect(() => {
    if (isOpen && !REPORTS_DISMISSAL) {
      return () => reportGone();
    }
  }, [isOpen]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={isOpen}
      animationType={Platform.select({web: 'none', default: 'fade'})}
      onRequestClose={onClose}
      onDismiss={REPORTS_DISMISSAL ? onGone : undefined}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[styles.outside, {minHeight: insets.top + space.xl}]}
        />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.sheet}
          contentContainerStyle={[
            styles.content,
            {paddingBottom: insets.bottom + space.l},
          ]}>
          <AppText role="heading" variant="heading" center>
            {title}
          </AppText>
          {!!message && (
            <AppText color="muted" center>
              {message}
            </AppText>
          )}
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {flex: 1, backgroundColor: colors.scrim},
  outside: {flexGrow: 1},
  sheet: {
    flexGrow: 0,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: colors.row,
  },
  content: {padding: space.l, paddingTop: space.xl, gap: space.m},
});
