import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {MARK} from '../assets/mark';

export function BrandMark({size}: {size: number}) {
  const {viewBox, tile, route, dots} = MARK;
  return (
    <Svg width={size} height={size} viewBox={viewBox} aria-hidden>
      <Rect
        width={tile.side}
        height={tile.side}
        rx={tile.cornerRadius}
        fill={tile.color}
      />
      <Path
        d={route.path}
        stroke={route.color}
        strokeWidth={route.width}
        strokeLinecap="round"
        fill="none"
      />
      {dots.map(({x, y, radius, color}) => (
        <Circle key={color} cx={x} cy={y} r={radius} fill={color} />
      ))}
    </Svg>
  );
}
