import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../components/AppText';
import {Icon} from '../components/Icon';
import {colors, radius, shadow, space} from '../theme';
import {useProvided} from './useProvided';

type Tone = 'done' | 'problem';
/** An empty message takes the present one down. */
type ShowNotice = (message: string, tone?: Tone) => void;

const SHOWN_MS: Record<Tone, number> = {done: 3500, problem: 8000};

/** The watch provides its own, to fit a round face. */
export const NoticeContext = createContext<ShowNotice | null>(null);

export function NoticeProvider({children}: PropsWithChildren) {
  const [notice, setNotice] = useState<{message: string; tone: Tone}>();
  const {top} = useSafeAreaInsets();

  const show = useCallback<ShowNotice>((message, tone = 'done') => {
    setNotice(message ? {message, tone} : undefined);
  }, []);

  // Reading takes real time, whatever the app's clock is doing.
  useEffect(() => {
    if (notice) {
      AccessibilityInfo.announceForAccessibility(notice.message);
      const hide = () => setNotice(undefined);
      const timer = setTimeout(hide, SHOWN_MS[notice.tone]);
      return () => clearTimeout(timer);
    }
  }, [notice]);

  return (
    <NoticeContext value={show}>
      {children}
      {notice && (
        <View role="alert" style={[styles.notice, styles[notice.tone], {top}]}>
          <Icon
            name={notice.tone === 'done' ? 'check' : 'exclamation-circle'}
            color="white"
          />
          <AppText variant="caption" color="white" fill>
            {notice.message}
          </AppText>
        </View>
      )}
    </NoticeContext>
  );
}

/** Shows a passing message at the top of the screen. */
export const useNotice = () => useProvided(NoticeContext);

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    left: space.l,
    right: space.l,
    marginTop: space.s,
    padding: space.l,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    borderRadius: radius.card,
    pointerEvents: 'none',
    ...shadow,
  },
  done: {backgroundColor: colors.navy},
  problem: {backgroundColor: colors.darkRed},
});
