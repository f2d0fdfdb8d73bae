import {StyleSheet} from 'react-native';
import {AppText, type AppTextProps} from '../../../components/AppText';

const LARGEST_TEXT_SCALE = 1.2;

interface FaceTextProps extends Omit<AppTextProps, 'variant' | 'style'> {
  kind?: keyof typeof styles;
}

export function FaceText({kind = 'note', ...props}: FaceTextProps) {
  const mayGrow = kind === 'note' || kind === 'title';
  return (
    <AppText
      variant={kind === 'note' ? 'small' : 'figure'}
      role={kind === 'title' || kind === 'crown' ? 'heading' : undefined}
      maxFontSizeMultiplier={mayGrow ? LARGEST_TEXT_SCALE : 1}
      center
      style={styles[kind]}
      {...props}
    />
  );
}

// The widths are those of the circle where each kind of text is put.
const styles = StyleSheet.create({
  hero: {fontSize: 40, lineHeight: 42},
  code: {fontSize: 30, lineHeight: 40},
  figure: {fontSize: 20, lineHeight: 22},
  title: {fontSize: 15, lineHeight: 18, maxWidth: 130},
  /** A title at the very top, where the circle is narrowest. */
  crown: {fontSize: 13, lineHeight: 15, marginTop: 3},
  note: {lineHeight: 15, maxWidth: 152},
});
