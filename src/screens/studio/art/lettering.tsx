import {sum} from '@stridekin/core/numbers';
import type {CardStat} from '@stridekin/core/workout/shareCard';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {BrandMark} from '../../../components/BrandMark';
import {colors, type ColorName} from '../../../theme';
import {useCanvas} from './canvas';
import {INNER_WIDTH_PX, Stack} from './layout';

const UNIT_SCALE = 0.42;
const STAT_GAP_PX = 56;

/** In font sizes, and generous, since each platform has its own typeface. */
function widthOf({figure, unit}: CardStat): number {
  const digits = figure.replace(/\D/g, '').length;
  const marks = figure.length - digits;
  const unitLetters = unit ? unit.length + 1 : 0;
  return 0.68 * digits + 0.32 * marks + 0.6 * UNIT_SCALE * unitLetters;
}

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

function Caps({children, ...props}: WordsProps & {children: string}) {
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

interface StatProps extends Inks {
  stat?: CardStat;
  size: number;
  /** The figure shrinks to fit this width. */
  within?: number;
  center?: boolean;
}

export function Stat({
  stat,
  size,
  within = INNER_WIDTH_PX,
  center,
  ink,
  accent,
}: StatProps) {
  const {px} = useCanvas();
  if (!stat) {
    return null;
  }
  const fitted = Math.min(size, within / widthOf(stat));
  // Digits leave the top and bottom of their line empty.
  const snug = {marginVertical: px(8 - fitted / 8)};
  return (
    <Stack center={center}>
      <Caps size={Math.min(28, fitted * 0.44)} color={accent}>
        {stat.label}
      </Caps>
      <Words size={fitted} color={ink} style={[styles.figure, snug]}>
        {stat.figure}
        {!!stat.unit && (
          <Text
            style={{fontSize: px(fitted * UNIT_SCALE), color: colors[accent]}}>
            {`\u00a0${stat.unit}`}
          </Text>
        )}
      </Words>
    </Stack>
  );
}

type StatRowProps = Omit<StatProps, 'stat'> & {stats: CardStat[]};

/** Stats side by side, all at the largest size at which they fit. */
export function StatRow({
  stats,
  size,
  within = INNER_WIDTH_PX,
  ...look
}: StatRowProps) {
  if (stats.length === 0) {
    return null;
  }
  const room = within - STAT_GAP_PX * (stats.length - 1);
  const widths = stats.map(stat =>
    Math.max(widthOf(stat), stat.label.length * 0.36),
  );
  const fitted = Math.min(size, room / sum(widths));
  return (
    <Stack row gap={STAT_GAP_PX} center={look.center}>
      {stats.map(stat => (
        <Stat key={stat.id} stat={stat} size={fitted} {...look} />
      ))}
    </Stack>
  );
}

export function Brand({ink}: Pick<Inks, 'ink'>) {
  const {px} = useCanvas();
  return (
    <Stack row center gap={14}>
      <BrandMark size={px(56)} />
      <Words size={34} color={ink}>
        Stridekin
      </Words>
    </Stack>
  );
}

/** The title and date on the left, and our mark on the right. */
export function Masthead({ink, accent}: Inks) {
  const {title, date} = useCanvas();
  return (
    <Stack row center gap={32}>
      <Stack fill gap={6}>
        {!!title && (
          <Words
            size={title.length > 22 ? 38 : 50}
            color={ink}
            numberOfLines={2}>
            {title}
          </Words>
        )}
        {!!date && (
          <Caps size={26} color={accent}>
            {date}
          </Caps>
        )}
      </Stack>
      <Brand ink={ink} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  words: {fontWeight: '700'},
  figure: {fontWeight: '900', fontStyle: 'italic'},
});
