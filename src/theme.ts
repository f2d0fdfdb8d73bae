import type {TextStyle} from 'react-native';

export const colors = {
  navy: '#133E87',
  aqua: '#B1F0F7',
  white: '#FFFFFF',
  text: '#14171A',
  muted: '#4A555C',
  hint: '#6B757B',
  row: '#EAF8FF',
  tabBar: '#A1C6D0',
  segmentTrack: '#B8E0E7',
  track: '#E2E6E9',
  faint: '#F4F6F7',
  mapGrid: '#D3E9F3',
  outline: '#7A8890',
  sky: '#76AAFF',
  amber: '#F0A500',
  orange: '#FF8C00',
  /** Orange that is dark enough for text. */
  rust: '#9A4A00',
  green: '#27722B',
  brightGreen: '#4CAF50',
  teal: '#00796B',
  /** Kept for SOS, deleting and errors. */
  red: '#C62E2E',
  /** Red that is dark enough for text on the aqua ground. */
  darkRed: '#A82020',
  paleAmber: '#FFE0B2',
  paleGreen: '#C8E6C9',
  paleRed: '#FDE3E1',
  paleBlue: '#D6E4FF',
  gold: '#FFD700',
  silver: '#C0C0C0',
  bronze: '#CD7F32',
  scrim: 'rgba(10, 25, 50, 0.5)',
} as const;

export const ground = {
  colors: [colors.white, colors.aqua],
  start: {x: 0, y: 0},
  end: {x: 1, y: 1},
};

/** The month grid's shades, from no activity to the most. */
export const heatColors = [
  colors.track,
  '#AAC6FF',
  colors.sky,
  '#428BFF',
  '#0043B8',
] as const;

export const zoneColors = [
  heatColors[1],
  heatColors[3],
  colors.brightGreen,
  colors.amber,
  colors.red,
] as const;

export const avatarColors = [
  colors.navy,
  colors.teal,
  '#6A3FA0',
  colors.rust,
  '#0B6394',
] as const;

export const space = {xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32} as const;

export const radius = {small: 6, card: 10, input: 15, round: 999} as const;

export const shadow = {boxShadow: '0 2px 5px rgba(0, 0, 0, 0.14)'} as const;

export const cardSurface = {
  backgroundColor: colors.white,
  borderRadius: radius.card,
  ...shadow,
} as const;

export const rowSurface = {
  ...cardSurface,
  backgroundColor: colors.row,
} as const;

export const inputSurface = {
  ...cardSurface,
  minHeight: 52,
  borderRadius: radius.input,
} as const;

/** The smallest side of anything that can be tapped. */
export const TOUCH_SIZE = 44;

/** SVG text falls back to a serif unless it is given a family. */
export const SVG_FONT = 'sans-serif';

export const typography = {
  hero: {fontSize: 52, fontWeight: '700', fontVariant: ['tabular-nums']},
  figure: {fontSize: 24, fontWeight: '700', fontVariant: ['tabular-nums']},
  title: {fontSize: 24, fontWeight: '500'},
  heading: {fontSize: 20, fontWeight: '700'},
  strong: {fontSize: 16, fontWeight: '700'},
  body: {fontSize: 16, lineHeight: 22},
  label: {fontSize: 14, fontWeight: '700'},
  caption: {fontSize: 14, lineHeight: 19},
  small: {fontSize: 12},
} satisfies Record<string, TextStyle>;

export type ColorName = keyof typeof colors;
