import {colors} from '../theme';

/** A route in the shape of an S, joining the athlete to someone at home. */
export const MARK = {
  viewBox: '0 0 100 100',
  tile: {side: 100, cornerRadius: 22, color: colors.navy},
  route: {
    path: 'M60 28H47C32 28 28 50 43 50H57C72 50 68 72 53 72H40',
    width: 11,
    color: colors.aqua,
  },
  dots: [
    {x: 76, y: 28, radius: 7, color: colors.orange},
    {x: 24, y: 72, radius: 7, color: colors.white},
  ],
};
