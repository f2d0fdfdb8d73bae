import {colors, SVG_FONT, typography, type ColorName} from '../../theme';

export const chartTheme = (color: ColorName) => ({
  background: colors.white,
  plotBackground: colors.white,
  grid: colors.track,
  axis: colors.outline,
  text: colors.text,
  mutedText: colors.muted,
  series: [colors[color]],
  typography: {fontFamily: SVG_FONT, axisLabelSize: typography.small.fontSize},
});
