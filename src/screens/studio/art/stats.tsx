import {clamp, sum} from '@stridekin/core/numbers';
import type {CardStat} from '@stridekin/core/workout/shareCard';
import {StyleSheet} from 'react-native';
import {useCanvas} from './canvas';
import {INNER_WIDTH_PX, Strip} from './layout';
import {Caps, Words, type Inks} from './lettering';

const UNIT_SCALE = 0.42;
const GAP_PX = 48;
const SMALLEST_FIGURE_PX = 48;

/** In font sizes, and generous, since each platform has its own typeface. */
function widthOf({figure, unit}: CardStat): number {
  const digits = figure.replace(/\D/g, '').length;
  const marks = figure.length - digits;
  const unitLetters = unit ? unit.length + 1 : 0;
  return 0.68 * digits + 0.32 * marks + 0.6 * UNIT_SCALE * unitLetters;
}

interface Look extends Inks {
  size: number;
  /** Figures shrink to fit this width. */
  within?: number;
  center?: boolean;
}

interface StatProps extends Look {
  stat: CardStat;
  bare?: boolean;
}

function Stat({stat, size, bare, center, ink, accent}: StatProps) {
  const {px} = useCanvas();
  // Digits leave the top and bottom of their line empty, and lean out of its end.
  const snug = {marginVertical: px(8 - size / 8)};
  const leaning = [styles.figure, {paddingRight: px(size / 10)}];
  return (
    <Strip center={center}>
      {!bare && (
        <Caps size={Math.min(28, size * 0.44)} color={accent}>
          {stat.label}
        </Caps>
      )}
      <Strip row style={[styles.reading, snug]}>
        <Words size={size} color={ink} style={leaning}>
          {stat.figure}
        </Words>
        {!!stat.unit && (
          <Words size={size * UNIT_SCALE} color={accent} style={leaning}>
            {stat.unit}
          </Words>
        )}
      </Strip>
    </Strip>
  );
}

/** The first of the chosen stats, set large. */
export function LeadStat({size, within = INNER_WIDTH_PX, ...look}: Look) {
  const [stat] = useCanvas().stats;
  if (!stat) {
    return null;
  }
  const fitted = Math.min(size, within / widthOf(stat));
  return <Stat {...look} stat={stat} size={fitted} bare={stat.isObvious} />;
}

/** The stats side by side at one size. They wrap rather than grow tiny. */
export function StatRow({
  afterLead,
  size,
  within = INNER_WIDTH_PX,
  ...look
}: Look & {afterLead?: boolean}) {
  const {stats: all, px} = useCanvas();
  const stats = afterLead ? all.slice(1) : all;
  if (stats.length === 0) {
    return null;
  }
  const room = within - GAP_PX * (stats.length - 1);
  const widths = stats.map(stat =>
    Math.max(widthOf(stat), stat.label.length * 0.36),
  );
  const fitted = clamp(room / sum(widths), SMALLEST_FIGURE_PX, size);
  return (
    <Strip
      row
      gap={GAP_PX}
      center={look.center}
      style={[styles.row, {rowGap: px(16)}]}>
      {stats.map(stat => (
        <Stat key={stat.id} {...look} stat={stat} size={fitted} />
      ))}
    </Strip>
  );
}

const styles = StyleSheet.create({
  row: {flexWrap: 'wrap'},
  reading: {alignItems: 'baseline'},
  figure: {fontWeight: '900', fontStyle: 'italic'},
});
