import {clamp} from '@stridekin/core/numbers';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {BrandMark} from '../../../components/BrandMark';
import {colors, type ColorName} from '../../../theme';
import {useCanvas} from './canvas';
import {Strip} from './layout';

interface WordsProps extends TextProps {
  size: number;
  color: ColorName;
}

export function Words({size, color, style, ...props}: WordsProps) {
  const {px} = useCanvas();
  const look = {
    color: colors[color],
    fontSize: px(size),
    lineHeight: px(size * 1.2),
  };
  return (
    <Text
      allowFontScaling={false}
      {...props}
      style={[styles.words, look, style]}
    />
  );
}

export function Caps({children, ...props}: WordsProps & {children: string}) {
  const {px} = useCanvas();
  return (
    <Words {...props} style={{letterSpacing: px(props.size / 8)}}>
      {children.toUpperCase()}
    </Words>
  );
}

export interface Inks {
  ink: ColorName;
  /** For labels and units. */
  accent: ColorName;
}

export function Brand({ink}: Pick<Inks, 'ink'>) {
  const {px} = useCanvas();
  return (
    <Strip row center gap={14}>
      <BrandMark size={px(56)} />
      <Words size={34} color={ink}>
        Stridekin
      </Words>
    </Strip>
  );
}

/** The title and date on the left, and our mark on the right. */
export function Masthead({ink, accent}: Inks) {
  const {title, date} = useCanvas();
  return (
    <Strip row center gap={32}>
      <Strip fill gap={6}>
        {!!title && (
          <Words
            size={clamp(60 - title.length / 2, 28, 50)}
            color={ink}
            numberOfLines={3}>
            {title}
          </Words>
        )}
        {!!date && (
          <Caps size={26} color={accent}>
            {date}
          </Caps>
        )}
      </Strip>
      <Brand ink={ink} />
    </Strip>
  );
}

const styles = StyleSheet.create({
  words: {fontWeight: '700'},
});
