import {colors} from '../../../theme';

/** The cards' own colours, beyond those of the app. */
export const paints = {
  nightSky: ['#1B4FA8', '#0C2656', '#050F26'],
  dawnSky: ['#2A1B66', '#8E2F7F', '#F0585B', '#FFB347', '#FFD98A'],
  sun: '#FFF1C9',
  hills: ['#B03A78', '#5B2374', '#1B1247'],
  tartan: ['#F2622E', '#C8321E'],
  paper: [colors.white, colors.aqua],
  shadeBelow: ['#050F2666', '#050F2600', '#050F2644', '#050F26CC'],
  shadeAll: ['#0A1A6640', '#050F2688'],
};
